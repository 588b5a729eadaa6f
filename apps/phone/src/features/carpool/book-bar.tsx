import type { Trip } from '@carpool/contract/carpool/schemas';
import type { ReactNode } from 'react';
import { isOnline } from '../../api/online';
import { errorText } from '../../i18n/errors';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/button';
import { ErrorText } from '../../ui/field';
import { Stepper } from '../../ui/stepper';
import { toast } from '../../ui/toast';
import { offerPush } from '../notifications/queries';
import { ensureSignedIn } from '../sign-in/parts';
import { useBook } from './passenger-queries';
import { toBookingInput, type Ride } from './ride';
import { useT } from './words';

interface BookBarProps {
  trip: Trip;
  ride: Ride;
  onChange: (changes: Partial<Ride>) => void;
  onBooked: () => void;
}

export function BookBar({ trip, ride, onChange, onBooked }: BookBarProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const book = useBook(trip.id);

  function booked(): void {
    onBooked();
    toast.done(t('requestSent'));
    offerPush();
  }
  function submit(): void {
    // Offline, a guest is told so at once, and not sent to a sign-in that cannot work.
    if (isOnline() && !ensureSignedIn()) return;
    // Success takes this bar off the screen, and with it any callback given to `mutate`.
    book.mutateAsync(toBookingInput(trip, ride)).then(booked, () => undefined);
  }

  return (
    <>
      <Stepper
        label={t('seats')}
        detail={format.money(ride.seats * trip.priceXof)}
        value={ride.seats}
        min={1}
        max={trip.seatsLeft}
        onChange={(seats) => onChange({ seats })}
      />
      <ErrorText>{book.error && errorText(book.error)}</ErrorText>
      <Button label={t('book')} busy={book.isPending} onPress={submit} />
    </>
  );
}
