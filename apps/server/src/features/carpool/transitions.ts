import type { TripNotice } from '@carpool/contract/notifications/schemas';
import {
  seatsHeld,
  type BookingReason,
  type BookingStatus,
  type Party,
} from '@carpool/rules/carpool/booking';
import { statusForSeats } from '@carpool/rules/carpool/trip';
import type { Tx } from '../../platform/store';
import { alertWaitingPassengers } from './alerts';
import { announceBooking, announceTrips, tell } from './announce';
import { activeBookings, anyOf, idsOf, type BookingRow, type TripRow } from './rows';

// Every function here expects the trip's lock to be held.

type Outcome = 'accepted' | 'completed' | BookingReason;

/** Each way that a booking can go: the status it takes, and who is told what. */
const OUTCOMES: Record<Outcome, [BookingStatus, Party, TripNotice['kind']]> = {
  accepted: ['accepted', 'passenger', 'booking_accepted'],
  completed: ['completed', 'passenger', 'rate_trip'],
  by_driver: ['declined', 'passenger', 'booking_declined'],
  full: ['declined', 'passenger', 'booking_full'],
  by_passenger: ['cancelled', 'driver', 'booking_cancelled'],
  expired: ['cancelled', 'passenger', 'booking_expired'],
  trip_cancelled: ['cancelled', 'passenger', 'trip_cancelled'],
  trip_changed: ['cancelled', 'passenger', 'trip_changed'],
};

/** Gives bookings their outcome, with one notice each. The caller keeps the trip's seats right. */
export async function conclude(
  tx: Tx,
  trip: TripRow,
  bookings: BookingRow[],
  outcome: Outcome,
): Promise<void> {
  if (bookings.length === 0) return;
  const [status, told, kind] = OUTCOMES[outcome];
  const reason = outcome === 'accepted' || outcome === 'completed' ? null : outcome;
  await tx.db
    .updateTable('bookings')
    .set({ status, reason })
    .where('id', '=', anyOf(idsOf(bookings)))
    .execute();
  for (const booking of bookings) {
    announceBooking(tx, trip, { ...booking, status });
    await tell(tx, told, kind, trip, booking);
  }
}

export async function declineWhatNoLongerFits(tx: Tx, trip: TripRow): Promise<void> {
  const unfit = await tx.db
    .selectFrom('bookings')
    .selectAll()
    .where((eb) => eb.and({ tripId: trip.id, status: 'pending' }))
    .where('seats', '>', trip.seatsLeft)
    .execute();
  await conclude(tx, trip, unfit, 'full');
}

/** Gives one booking its outcome, and takes or returns its seats. */
export async function moveBooking(
  tx: Tx,
  trip: TripRow,
  booking: BookingRow,
  outcome: Outcome,
): Promise<void> {
  await conclude(tx, trip, [booking], outcome);
  const [status] = OUTCOMES[outcome];
  const seatsLeft = trip.seatsLeft + seatsHeld(booking) - seatsHeld({ ...booking, status });
  if (seatsLeft === trip.seatsLeft) return;

  const seats = { seatsLeft, status: statusForSeats(seatsLeft) };
  await tx.db.updateTable('trips').set(seats).where('id', '=', trip.id).execute();
  const saved = { ...trip, ...seats };
  announceTrips(tx, [saved]);
  if (seatsLeft < trip.seatsLeft) await declineWhatNoLongerFits(tx, saved);
  if (trip.status === 'full') await alertWaitingPassengers(tx, [saved]);
}

export async function cancelTrips(tx: Tx, trips: TripRow[]): Promise<void> {
  const cancelled = await tx.db
    .updateTable('trips')
    .set((eb) => ({ status: 'cancelled', seatsLeft: eb.ref('seatsTotal'), dueAt: null }))
    .where('id', '=', anyOf(idsOf(trips)))
    .returningAll()
    .execute();
  announceTrips(tx, cancelled);
  const activeOn = await activeBookings(tx.db, trips);
  for (const trip of trips) await conclude(tx, trip, activeOn(trip), 'trip_cancelled');
}
