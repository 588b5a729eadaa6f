import type { Trip } from '@carpool/contract/carpool/schemas';
import { ApiError } from '@carpool/contract/errors';
import type { ReactNode } from 'react';
import { errorText } from '../../i18n/errors';
import { useFormat } from '../../i18n/format';
import { ErrorText } from '../../ui/field';
import { Section } from '../../ui/section';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { PlaceField } from './place-field';
import { WORTH_TELLING_M, type Passing, type Ride } from './ride';
import { timeAt, timedPointsOf } from './trip-points';
import { useT } from './words';

interface RideFieldsProps {
  trip: Trip;
  ride: Ride;
  /** Of the pick-up. Undefined if the trip does not serve the ride. */
  estimate: Passing | undefined;
  onChange: (changes: Partial<Ride>) => void;
}

/** Where the passenger asks to get on and off, anywhere along the way. */
export function RideFields({ trip, ride, estimate, onChange }: RideFieldsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { pickup, dropoff } = ride;
  const points = timedPointsOf(trip);
  return (
    <Section title={t('yourRide')}>
      <PlaceField
        icon="locate"
        label={t('getOn')}
        value={pickup}
        near={pickup}
        suggestions={points.slice(0, -1)}
        onChange={(point) => onChange({ pickup: point })}
      />
      <PlaceField
        icon="flag"
        label={t('getOff')}
        value={dropoff}
        near={dropoff}
        suggestions={points.slice(1)}
        onChange={(point) => onChange({ dropoff: point })}
      />
      {estimate ? (
        <Stack gap="none" aria-live="polite">
          <Text variant="label">{t('pickupAbout', { time: timeAt(estimate, trip, format) })}</Text>
          {estimate.gapM >= WORTH_TELLING_M && (
            <Text variant="caption" color="textMuted">
              {t('detour', { distance: format.distance(estimate.gapM) })}
            </Text>
          )}
        </Stack>
      ) : (
        <ErrorText>{errorText(new ApiError('off_route'))}</ErrorText>
      )}
    </Section>
  );
}
