import type { Vehicle } from '@carpool/contract/drivers/schemas';
import { suggestedPriceXof } from '@carpool/rules/carpool/planning';
import { passengerSeats, PRICE_XOF } from '@carpool/rules/carpool/trip';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useFormat } from '../../i18n/format';
import { Chip } from '../../ui/chip';
import { FormField } from '../../ui/form';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Stepper } from '../../ui/stepper';
import { useDriverTripWords } from './driver-trip-words';
import { vehicleName } from './standing';
import type { DraftForm } from './trip-draft';
import { useT } from './words';

interface OfferFieldsProps {
  form: DraftForm;
  vehicles: Vehicle[];
  distanceM: number | undefined;
  /** Seats that are already booked. Any locks the price. */
  taken: number;
}

export function OfferFields({ form, vehicles, distanceM, taken }: OfferFieldsProps): ReactNode {
  const t = useDriverTripWords();
  const area = useT();
  const format = useFormat();
  const { control, getValues, setValue } = form;
  const vehicleId = useController({ control, name: 'vehicleId' }).field;
  const seats = useController({ control, name: 'seatsTotal' }).field;
  const vehicle = vehicles.find(({ id }) => id === vehicleId.value);

  // The price follows the route until the driver types one of their own.
  const suggestion = distanceM ? suggestedPriceXof(distanceM / 1000) : undefined;
  const suggested = useRef<number>(undefined);
  useEffect(() => {
    if (!suggestion) return;
    if (getValues('priceXof') === suggested.current) {
      setValue('priceXof', suggestion, { shouldValidate: true });
      suggested.current = suggestion;
    }
  }, [suggestion, getValues, setValue]);

  return (
    <Section title={t('seatsAndPrice')}>
      {vehicles.length > 1 && (
        <Stack row wrap gap="sm" role="radiogroup" aria-label={area('vehicle')}>
          {vehicles.map((each) => (
            <Chip
              key={each.id}
              role="radio"
              icon="car"
              label={`${vehicleName(each)} · ${each.plate}`}
              selected={each === vehicle}
              disabled={passengerSeats(each.seats) < taken}
              onPress={() => {
                vehicleId.onChange(each.id);
                seats.onChange(Math.min(seats.value, passengerSeats(each.seats)));
              }}
            />
          ))}
        </Stack>
      )}
      <Stepper
        label={t('seatsOffered')}
        detail={vehicle && vehicleName(vehicle)}
        value={seats.value}
        min={Math.max(1, taken)}
        max={vehicle ? passengerSeats(vehicle.seats) : seats.value}
        onChange={seats.onChange}
      />
      <FormField
        numeric
        control={control}
        name="priceXof"
        label={t('price')}
        icon={taken ? 'lock' : 'cash'}
        readOnly={taken > 0}
        hint={suggestion ? t('suggested', { price: format.money(suggestion) }) : undefined}
        invalid={t('priceRange', {
          min: format.number(PRICE_XOF.min),
          max: format.money(PRICE_XOF.max),
        })}
      />
    </Section>
  );
}
