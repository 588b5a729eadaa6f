import { DONE_AFTER_MS } from '@carpool/rules/carpool/trip';
import { HOUR_MS, SECOND_MS, toIso } from '@carpool/rules/time';
import type { Job } from '../../platform/jobs';
import type { Store, Tx } from '../../platform/store';
import { announceTrips, tell } from './announce';
import { activeBookings, type BookingRow, type TripRow } from './rows';
import { conclude } from './transitions';

const REMINDER_BEFORE_MS = HOUR_MS;
const TRIPS_PER_TRANSACTION = 50;

export function scheduleFor(departAt: string): Pick<TripRow, 'departAt' | 'dueAt'> {
  const departMs = Date.parse(departAt);
  return { departAt: toIso(departMs), dueAt: toIso(departMs - REMINDER_BEFORE_MS) };
}

/**
 * Brings a trip up to the present, whatever was missed: a reminder before the departure, expiry
 * after it, and completion 12 hours on. Returns when to look again, or null once it is done.
 */
async function advance(tx: Tx, trip: TripRow, active: BookingRow[]): Promise<string | null> {
  const departMs = Date.parse(trip.departAt);
  const accepted = active.filter(({ status }) => status === 'accepted');
  if (tx.nowMs <= departMs) {
    if (active.length > 0) await tell(tx, 'driver', 'trip_reminder', trip);
    for (const booking of accepted) await tell(tx, 'passenger', 'trip_reminder', trip, booking);
    return toIso(departMs + 1);
  }
  const unanswered = active.filter(({ status }) => status === 'pending');
  await conclude(tx, trip, unanswered, 'expired');
  if (tx.nowMs < departMs + DONE_AFTER_MS) return toIso(departMs + DONE_AFTER_MS);
  await conclude(tx, trip, accepted, 'completed');
  return null;
}

/** A step and the next due time are saved together under the trip's lock, so it happens once. */
async function advanceSome(tx: Tx): Promise<boolean> {
  const trips = await tx.db
    .selectFrom('trips')
    .selectAll()
    .where('dueAt', '<=', toIso(tx.nowMs))
    .orderBy('dueAt')
    .limit(TRIPS_PER_TRANSACTION)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (trips.length === 0) return false;

  const activeOn = await activeBookings(tx.db, trips);
  const done: TripRow[] = [];
  for (const trip of trips) {
    const dueAt = await advance(tx, trip, activeOn(trip));
    const status = dueAt ? trip.status : 'done';
    await tx.db.updateTable('trips').set({ dueAt, status }).where('id', '=', trip.id).execute();
    if (!dueAt) done.push({ ...trip, status });
  }
  announceTrips(tx, done);
  return true;
}

export const timelineJob = (store: Store): Job => ({
  name: 'remind, expire and complete trips',
  everyMs: 10 * SECOND_MS,
  async run() {
    while (await store.transact(advanceSome));
  },
});
