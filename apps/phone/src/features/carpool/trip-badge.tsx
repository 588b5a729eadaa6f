import type { TripSummary } from '@carpool/contract/carpool/schemas';
import { closedProblem } from '@carpool/rules/carpool/trip';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { useServerNow } from '../../ui/use-server-now';
import { useTripWords } from './shared-words';

/** The seats that are left, or why there are none to take. */
export function TripBadge({ trip }: { trip: TripSummary }): ReactNode {
  const t = useTripWords();
  const closed = closedProblem(trip, useServerNow());
  if (closed === 'trip_cancelled') return <Badge tone="alarm" label={t('tripCancelled')} />;
  if (closed) return <Badge label={t(trip.status === 'done' ? 'done' : 'departed')} />;
  if (trip.status === 'full') return <Badge tone="accent" label={t('full')} />;
  return <Badge tone="success" icon="seat" label={t('seatsLeft', { count: trip.seatsLeft })} />;
}
