import { ACTIVE_STATUSES } from '@carpool/rules/carpool/booking';
import { sql } from 'kysely';
import type { Tx } from '../../platform/store';
import { amendNotices } from '../notifications/service';
import { reindex, rideOf } from './announce';
import { activeBookings, anyOf, findTrip, idsOf, isUpcoming, lockTrips } from './rows';
import { cancelTrips, moveBooking } from './transitions';
import { forgetRoutes } from './trip-routes';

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

async function eraseAsDriver(tx: Tx, userId: string): Promise<void> {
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
  const blank = { plate: null, meetingPoint: null };
  await db.updateTable('trips').set(blank).where('driverId', '=', userId).execute();
  await db.updateTable('ratings').set({ comment: null }).where('driverId', '=', userId).execute();
}

/** A pick-up may be someone's door, and the driver's notifications quote it. */
async function eraseAsPassenger(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  const bookings = await db
    .updateTable('bookings')
    .set({ pickup: null, dropoff: null })
    .where('passengerId', '=', userId)
    .returning(['id', 'tripId'])
    .execute();
  for (const { id: bookingId, tripId } of bookings) {
    const trip = await findTrip(db, tripId);
    if (!trip.driverId) continue;
    await amendNotices(tx, { userId: trip.driverId, bookingId }, rideOf(trip));
  }
  const theirs = anyOf(idsOf(bookings));
  await db.updateTable('ratings').set({ comment: null }).where('bookingId', '=', theirs).execute();
}

/**
 * Withdraws a user and erases what was written by or about them. What is also someone else's
 * history stays, and loses its link to the account when the user's row goes.
 */
export async function eraseCarpooler(tx: Tx, userId: string): Promise<void> {
  await withdrawUser(tx, userId);
  await eraseAsDriver(tx, userId);
  await eraseAsPassenger(tx, userId);
}
