import type { BookingInput } from '@carpool/contract/carpool/inputs';
import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import { ApiError } from '@carpool/contract/errors';
import {
  ACTIVE_STATUSES,
  actionProblem,
  BOOKING_ACTIONS,
  bookingProblem,
  type BookingAction,
  type Party,
} from '@carpool/rules/carpool/booking';
import { journeyBetween, matchCourse } from '@carpool/rules/carpool/match';
import { itineraryOf } from '@carpool/rules/carpool/planning';
import { isSamePlace } from '@carpool/rules/carpool/trip';
import { toIso } from '@carpool/rules/time';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { announceBooking, tell } from './announce';
import { notFound, refuse } from './refuse';
import { findBooking, lockTrip, type BookingRow, type TripRow } from './rows';
import { moveBooking } from './transitions';
import { loadCourses, locate } from './trip-routes';

/** Where and when the passenger gets on and off, by the same rule that search applies. */
async function rideOn(
  db: Db,
  trip: TripRow,
  { pickup, dropoff }: BookingInput,
): Promise<Pick<BookingRow, 'pickup' | 'dropoff'>> {
  if (!pickup && !dropoff) return { pickup: null, dropoff: null };
  const ends = itineraryOf(trip);
  const [from, to] = [locate(pickup ?? ends.from), locate(dropoff ?? ends.to)];
  const course = (await loadCourses(db, [trip.routeId])).get(trip.routeId);
  const match = course && !isSamePlace(from, to) && matchCourse(course, journeyBetween(from, to));
  if (!match) throw new ApiError('off_route');
  const after = (delayMs: number): string => toIso(Date.parse(trip.departAt) + delayMs);
  return {
    pickup: pickup ? { ...from, at: after(match.pickupDelayMs) } : null,
    dropoff: dropoff ? { ...to, at: after(match.dropoffDelayMs) } : null,
  };
}

/** Expects the passenger's lock. Returns the new booking's id. */
export async function requestSeats(
  tx: Tx,
  { passengerId, tripId }: { passengerId: string; tripId: string },
  input: BookingInput,
): Promise<string> {
  const trip = await lockTrip(tx, tripId);
  const counts = await tx.db
    .selectFrom('bookings')
    .select(({ fn, eb }) => {
      const [mine, here] = [eb('passengerId', '=', passengerId), eb('tripId', '=', tripId)];
      const active = eb('status', 'in', ACTIVE_STATUSES);
      const count = fn.countAll<number>();
      return [
        count.filterWhere(here).as('here'),
        count.filterWhere(mine.and(here)).as('mineHere'),
        count.filterWhere(mine.and(active)).as('mineActive'),
        count.filterWhere(mine.and(active).and(here)).as('mineActiveHere'),
      ];
    })
    .where((eb) => eb('passengerId', '=', passengerId).or('tripId', '=', tripId))
    .executeTakeFirstOrThrow();

  const { seats } = input;
  const hasActiveBooking = counts.mineActiveHere > 0;
  refuse(bookingProblem(trip, { passengerId, seats, hasActiveBooking }, tx.nowMs));
  if (
    counts.here >= CARPOOL_LIMITS.requestsPerTrip ||
    counts.mineHere >= CARPOOL_LIMITS.requestsPerPassengerAndTrip ||
    counts.mineActive >= CARPOOL_LIMITS.activeBookingsPerPassenger
  ) {
    refuse('too_many_bookings');
  }

  const ride = await rideOn(tx.db, trip, input);
  const booking = await tx.db
    .insertInto('bookings')
    .values({ ...ride, tripId, passengerId, seats, status: 'pending', createdAt: toIso(tx.nowMs) })
    .returningAll()
    .executeTakeFirstOrThrow();
  announceBooking(tx, trip, booking);
  await tell(tx, 'driver', 'booking_requested', trip, booking);
  return booking.id;
}

/** A user's part in a booking. To anyone else, the booking does not exist. */
export function partyOf(userId: string, booking: BookingRow, trip: TripRow): Party {
  if (userId === booking.passengerId) return 'passenger';
  if (userId === trip.driverId) return 'driver';
  throw notFound();
}

/** Accepts, declines or cancels. Doing it again changes nothing, so a retry is harmless. */
export async function actOnBooking(
  tx: Tx,
  action: BookingAction,
  { userId, id }: { userId: string; id: string },
): Promise<void> {
  const { by, status, reason } = BOOKING_ACTIONS[action];
  const trip = await lockTrip(tx, (await findBooking(tx.db, id)).tripId);
  // Read again: it may have changed while this waited for the lock.
  const booking = await findBooking(tx.db, id);
  if (partyOf(userId, booking, trip) !== by) refuse('forbidden');
  if (booking.status === status) return;
  refuse(actionProblem(action, booking, trip, tx.nowMs));
  await moveBooking(tx, trip, booking, reason ?? 'accepted');
}
