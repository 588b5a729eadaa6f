import type { Booking, TripBooking } from '@carpool/contract/carpool/schemas';
import {
  actionProblem,
  canReportNoShow,
  contactIsVisible,
  isActive,
  isAgreed,
} from '@carpool/rules/carpool/booking';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { useFormat } from '../../i18n/format';
import { Board } from '../../ui/board';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useNavigation } from '../../ui/navigation';
import { Rule, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useServerNow } from '../../ui/use-server-now';
import { BookingBadge } from './booking-badge';
import { Contact } from './contact';
import { DayLine } from './day-line';
import { Fact } from './fact';
import { Person } from './person';
import { useTripChange } from './queries';
import { ReportLink } from './report-link';
import { useTripWords } from './shared-words';
import { StarPicker, Stars } from './stars';
import { Timeline } from './timeline';
import { describeVehicle, endsOf } from './trip-points';
import { useT } from './words';

interface BookingProps {
  booking: TripBooking;
  trip: Booking['trip'];
}

function CancelLink({ booking, trip }: BookingProps): ReactNode {
  const t = useT();
  const cancel = useTripChange(trip.id, () => api.cancelBooking({ params: { id: booking.id } }));
  if (actionProblem('cancel', booking, trip, useServerNow())) return null;
  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: t('cancelTitle'),
      body: t('cancelBody'),
      confirmLabel: t('cancelBooking'),
      cancelLabel: t('keepBooking'),
      destructive: true,
    });
    if (confirmed)
      await cancel.mutateAsync().then(() => toast.done(t('bookingCancelled')), toast.error);
  }
  return (
    <Button
      variant="dangerLink"
      style={{ flexShrink: 1 }}
      label={t('cancelBooking')}
      busy={cancel.isPending}
      onPress={() => void ask()}
    />
  );
}

function Rating({ booking }: Pick<BookingProps, 'booking'>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  if (booking.rating) {
    return (
      <Stack row wrap gap="sm">
        <Text variant="label">{t('yourRating')}</Text>
        <Stars count={booking.rating.stars} />
      </Stack>
    );
  }
  return (
    <Stack gap="none">
      <Text variant="label" center>
        {t('howWasIt')}
      </Text>
      <StarPicker
        onChange={(stars) =>
          navigation.navigate('RateTrip', { bookingId: booking.id, stars: `${stars}` })
        }
      />
    </Stack>
  );
}

/** All that a passenger needs on the day: where, when, with whom, in which car, for how much. */
export function BookingCard({
  booking,
  trip,
  onOpen,
}: BookingProps & { onOpen?: () => void }): ReactNode {
  const t = useT();
  const shared = useTripWords();
  const format = useFormat();
  const { status, reason, seats } = booking;
  // The driver's note is about the origin, which a passenger on the way never sees.
  const spot = (!booking.pickup && trip.meetingPoint) || t('agreeSpot');
  const nowMs = useServerNow();
  const disclosed = contactIsVisible(status, trip.departAt, nowMs) ? booking : undefined;
  const plate = disclosed?.plate;
  const reportable = !onOpen || canReportNoShow(status, trip.departAt, nowMs);
  const ends = endsOf(trip, booking);
  // On the trip's own screen, only a seat that is agreed is worth saying twice.
  const brief = !onOpen && !isAgreed(status);
  const note = reason ?? (status === 'pending' && (trip.sample ? 'waitingForSample' : 'waiting'));
  const cost = `${shared('seats', { count: seats })} · ${format.money(seats * trip.priceXof)}`;
  return (
    <Board role="group" aria-label={t('yourBooking')}>
      {brief ? (
        <Stack row wrap gap="sm" justify="space-between">
          <Text variant="title">{t('yourBooking')}</Text>
          <BookingBadge status={status} />
        </Stack>
      ) : (
        <DayLine start={ends[0]} badge={<BookingBadge status={status} />} />
      )}
      {(!brief || booking.pickup || booking.dropoff) && <Timeline trip={trip} points={ends} />}
      {note && (
        <Text variant="caption" aria-live="polite">
          {t(note)}
        </Text>
      )}
      <Rule />
      {!brief && (
        <Person name={disclosed?.contact?.name ?? trip.driver.firstName} rating={trip.driver} />
      )}
      <Contact trip={trip} booking={booking} />
      {status === 'accepted' && <Fact icon="pin" label={shared('meetingPoint')} text={spot} />}
      {!!plate && <Fact icon="car" label={describeVehicle(trip)} text={t('plate', { plate })} />}
      {isActive(status) && <Fact icon="cash" label={t('cash')} text={cost} />}
      {status === 'completed' && trip.driverId && <Rating booking={booking} />}
      <Stack row wrap gap="none" justify="space-between">
        {onOpen && <Button variant="link" label={t('seeTrip')} onPress={onOpen} />}
        <CancelLink booking={booking} trip={trip} />
        {trip.driverId && reportable && <ReportLink trip={trip} booking={booking} />}
      </Stack>
    </Board>
  );
}
