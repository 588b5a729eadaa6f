import type { Topic } from '@carpool/contract/live';
import type { TripNotice } from '@carpool/contract/notifications/schemas';
import type { Party } from '@carpool/rules/carpool/booking';
import { channel } from '../../platform/bus';
import type { Tx } from '../../platform/store';
import { notify } from '../notifications/service';
import { idsOf, type BookingRow, type TripRow } from './rows';

export const tripsChanged = channel<string[]>('trips-changed');
/** Keeps an event well under PostgreSQL's 8 kB. */
const IDS_PER_EVENT = 150;

const topicsOf = (...userIds: (string | null)[]): Topic[] =>
  userIds.flatMap((id) => (id ? [`user:${id}` as const] : []));

/** Tells every process's search index to read these trips again. */
export function reindex(tx: Tx, tripIds: string[]): void {
  for (let first = 0; first < tripIds.length; first += IDS_PER_EVENT) {
    tx.publish(tripsChanged, tripIds.slice(first, first + IDS_PER_EVENT));
  }
}

/** The index hears first, so that a screen which refetches finds it up to date. */
export function announceTrips(tx: Tx, trips: TripRow[]): void {
  reindex(tx, idsOf(trips));
  for (const { id: tripId, driverId, status, seatsLeft } of trips) {
    const topics: Topic[] = [`trip:${tripId}`, ...topicsOf(driverId)];
    tx.live(topics, { type: 'trip_changed', tripId, status, seatsLeft });
  }
}

export function announceBooking(tx: Tx, trip: TripRow, booking: BookingRow): void {
  const { id: bookingId, tripId, status, passengerId } = booking;
  const topics = topicsOf(passengerId, trip.driverId);
  tx.live(topics, { type: 'booking_changed', bookingId, tripId, status });
}

/** How a notice describes a ride: by the passenger's own ends, or else by the trip's. */
export function rideOf(
  trip: TripRow,
  ride?: Pick<BookingRow, 'pickup' | 'dropoff'>,
): Omit<TripNotice, 'kind' | 'role'> {
  const country = ride?.pickup?.country ?? trip.fromCountry;
  return {
    tripId: trip.id,
    fromLabel: ride?.pickup?.label ?? trip.fromLabel,
    toLabel: ride?.dropoff?.label ?? trip.toLabel,
    at: ride?.pickup?.at ?? trip.departAt,
    country,
    crossesBorder: country !== trip.fromCountry || country !== trip.toCountry,
  };
}

/** Notifies one party of a booking, or without one, the trip's driver. */
export async function tell(
  tx: Tx,
  party: Party,
  kind: TripNotice['kind'],
  trip: TripRow,
  booking?: BookingRow,
): Promise<void> {
  const userId = party === 'driver' ? trip.driverId : booking?.passengerId;
  const notice = { kind, role: party, ...rideOf(trip, booking) };
  await notify(tx, userId ?? [], { ...notice, bookingId: booking?.id, seats: booking?.seats });
}
