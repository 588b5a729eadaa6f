import type { TripAlertInput } from '@carpool/contract/carpool/inputs';
import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import type { TripAlert } from '@carpool/contract/carpool/schemas';
import { journeyBetween, matchCourse } from '@carpool/rules/carpool/match';
import { isSamePlace, MAX_DAYS_AHEAD } from '@carpool/rules/carpool/trip';
import { isWithin, windowOf } from '@carpool/rules/carpool/window';
import { DAY_MS, MINUTE_MS, toIso } from '@carpool/rules/time';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { notify } from '../notifications/service';
import { rideOf } from './announce';
import { cellAt, cellsInReach } from './grid';
import { refuse } from './refuse';
import { lockUser, type TripRow } from './rows';
import { loadCourses, locate } from './trip-routes';

const isWaiting = sql<boolean>`cardinality(told_trip_ids) < ${CARPOOL_LIMITS.noticesPerAlert}`;

export async function listAlerts(db: Db, userId: string, nowMs: number): Promise<TripAlert[]> {
  const rows = await db
    .selectFrom('tripAlerts')
    .select(['id', 'wish'])
    .where('userId', '=', userId)
    .where('endAt', '>', toIso(nowMs))
    .where(isWaiting)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return rows.map(({ id, wish }) => ({ id, ...wish }));
}

export async function addAlert(tx: Tx, userId: string, input: TripAlertInput): Promise<TripAlert> {
  const { date, timeFrom = null, timeTo = null } = input;
  const wish = { from: locate(input.from), to: locate(input.to), date, timeFrom, timeTo };
  const { startMs, endMs } = windowOf(wish, wish.from.country);
  if (isSamePlace(wish.from, wish.to)) refuse('same_place');
  if (endMs <= tx.nowMs) refuse('day_has_passed');
  if (startMs > tx.nowMs + MAX_DAYS_AHEAD * DAY_MS) refuse('departure_too_far');

  await lockUser(tx, userId);
  const alerts = await listAlerts(tx.db, userId, tx.nowMs);
  const same = alerts.find((alert) => isDeepStrictEqual(alert, { ...wish, id: alert.id }));
  if (same) return same;
  if (alerts.length >= CARPOOL_LIMITS.alertsPerUser) refuse('too_many_alerts');
  const { id } = await tx.db
    .insertInto('tripAlerts')
    .values({
      userId,
      wish,
      fromCell: cellAt(wish.from),
      toCell: cellAt(wish.to),
      startAt: toIso(startMs),
      endAt: toIso(endMs),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, ...wish };
}

/** Tells those who wait for such a trip, once for each trip. The trips share a route and a driver. */
export async function alertWaitingPassengers(tx: Tx, trips: TripRow[]): Promise<void> {
  const [first] = trips;
  const course = first && (await loadCourses(tx.db, [first.routeId])).get(first.routeId);
  if (!first || !course) return;
  const cells = [...cellsInReach(course)];
  const departures = trips.map(({ departAt }) => Date.parse(departAt));
  const lastArrivalMs = Math.max(...departures) + first.durationMin * MINUTE_MS;
  const alerts = await tx.db
    .selectFrom('tripAlerts')
    .selectAll()
    .where(sql<boolean>`from_cell = any(${cells}) and to_cell = any(${cells})`)
    .where('endAt', '>', toIso(Math.min(...departures)))
    // A window lasts a day at most.
    .where('endAt', '<=', toIso(lastArrivalMs + DAY_MS))
    .where('userId', '!=', first.driverId)
    .where(isWaiting)
    .orderBy('id')
    .execute();

  const told = new Set<string>();
  for (const { id, userId, wish } of alerts) {
    const match = matchCourse(course, journeyBetween(wish.from, wish.to));
    if (!match) continue;
    for (const trip of trips) {
      const pickupMs = Date.parse(trip.departAt) + match.pickupDelayMs;
      if (!isWithin(windowOf(wish, wish.from.country), pickupMs)) continue;
      const { numUpdatedRows } = await tx.db
        .updateTable('tripAlerts')
        .set({ toldTripIds: sql`told_trip_ids || ${trip.id}::uuid` })
        .where('id', '=', id)
        .where(sql<boolean>`${trip.id} <> all(told_trip_ids) and ${isWaiting}`)
        .executeTakeFirstOrThrow();
      // Two of one person's alerts may overlap.
      if (numUpdatedRows === 0n || told.has(userId + trip.id)) continue;
      told.add(userId + trip.id);
      const pickup = { ...wish.from, at: toIso(pickupMs) };
      const dropoff = { ...wish.to, at: toIso(Date.parse(trip.departAt) + match.dropoffDelayMs) };
      const ride = rideOf(trip, { pickup, dropoff });
      await notify(tx, userId, { kind: 'trip_alert', role: 'passenger', ...ride });
    }
  }
}
