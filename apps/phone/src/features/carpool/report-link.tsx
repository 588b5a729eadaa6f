import type { TripBooking, TripSummary } from '@carpool/contract/carpool/schemas';
import { canReportNoShow } from '@carpool/rules/carpool/booking';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useNavigation } from '../../ui/navigation';
import { useServerNow } from '../../ui/use-server-now';
import { useTripWords } from './shared-words';

interface ReportLinkProps {
  trip: TripSummary;
  booking?: TripBooking | null;
}

export function ReportLink({ trip, booking }: ReportLinkProps): ReactNode {
  const t = useTripWords();
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const due = booking && canReportNoShow(booking.status, trip.departAt, nowMs);
  const subject = { tripId: trip.id, ...(booking && { bookingId: booking.id }) };
  return (
    <Button
      variant="link"
      icon="flag"
      style={{ flexShrink: 1 }}
      label={t(due ? 'reportNoShow' : 'report')}
      onPress={() =>
        navigation.navigate('Report', due ? { ...subject, noShow: 'possible' } : subject)
      }
    />
  );
}
