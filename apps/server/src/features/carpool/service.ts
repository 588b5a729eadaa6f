import { ACTIVE_STATUSES } from '@carpool/rules/carpool/booking';
import { sql } from 'kysely';
import type { Tx } from '../../platform/store';
import type { TripHooks } from '../drivers/service';
import { reindex, tell } from './announce';
import { activeBookings, anyOf, idsOf, isUpcoming, lockTrips } from './rows';
import { cancelTrips, moveBooking } from './transitions';
import { forgetRoutes } from './trip-routes';
import { vehicleChanging } from './vehicle-changes';

export { CARPOOL_RETENTION_DAYS } from './retention';

export const tripHooks: TripHooks = {
  vehicleChanging,
  async licenceRevoked(tx, driverId) {
    const trips = await lockTrips(tx, sql`driver_id = ${driverId}`, isUpcoming(tx.nowMs));
    await cancelTrips(tx, trips);
    for (const trip of trips) await tell(tx, 'driver', 'trip_withdrawn', trip);
  },
};

/** Cancels a user's upcoming trips and bookings, frees the seats and tells the other parties. */
export async function withdrawUser(tx: Tx, userId: string): Promise<void> {
  // Whatever they are publishing or booking at this moment finishes first.
  await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const theirs = tx.db
    .selectFrom('bookings')
    .select('tripId')
    .where('passengerId', '=', userId)
    .where('status', 'in', ACTIVE_STATUSES)
    .union(tx.db.selectFrom('trips').select('id as tripId').where('driverId', '=', userId));
  const trips = await lockTrips(tx, sql`id in ${theirs}`, isUpcoming(tx.nowMs));
  await cancelTrips(
    tx,
    trips.filter(({ driverId }) => driverId === userId),
  );
  const activeOn = await activeBookings(tx.db, trips);
  for (const trip of trips) {
    const booking = activeOn(trip).find(({ passengerId }) => passengerId === userId);
    if (booking) await moveBooking(tx, trip, booking, 'by_passenger');
  }
}

/**
 * Withdraws a user and erases what they wrote. What is also someone else's history stays, and
 * loses its link to the account when the user's row goes.
 */
export async function eraseCarpooler(tx: Tx, userId: string): Promise<void> {
  await withdrawUser(tx, userId);
  const { db } = tx;
  const unshared = await db
    .deleteFrom('trips')
    .where('driverId', '=', userId)
    .where(sql<boolean>`not exists (select from bookings where trip_id = trips.id)`)
    .where(sql<boolean>`not exists (select from reports where trip_id = trips.id)`)
    .returning(['id', 'routeId'])
    .execute();
  reindex(tx, idsOf(unshared));
  await forgetRoutes(tx, [...new Set(unshared.map(({ routeId }) => routeId))]);
  await db
    .updateTable('trips')
    .set({ plate: null, meetingPoint: null })
    .where('driverId', '=', userId)
    .execute();

  const bookings = await db
    .updateTable('bookings')
    .set({ pickup: null, dropoff: null })
    .where('passengerId', '=', userId)
    .returning('id')
    .execute();
  await db
    .updateTable('ratings')
    .set({ comment: null })
    .where((eb) => eb('bookingId', '=', anyOf(idsOf(bookings))).or('driverId', '=', userId))
    .execute();
}
