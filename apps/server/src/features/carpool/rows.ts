import { ApiError } from '@carpool/contract/errors';
import { ACTIVE_STATUSES } from '@carpool/rules/carpool/booking';
import { toIso } from '@carpool/rules/time';
import { sql, type Expression, type Selectable, type SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Tx } from '../../platform/store';
import { notFound } from './refuse';

export type TripRow = Selectable<Tables['trips']>;
export type BookingRow = Selectable<Tables['bookings']>;

/** For `where(column, '=', anyOf(ids))`, which unlike `in` takes an empty list. */
export const anyOf = (ids: readonly string[]): Expression<string> => sql`any(${ids})`;

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Trips that are not cancelled and have not left. */
export const isUpcoming = (nowMs: number): Expression<SqlBool> =>
  sql`trips.status in ('open', 'full') and trips.depart_at >= ${toIso(nowMs)}`;

// Locks are taken in one order: the driver's papers, the user's row, then trips by id.
// A trip's lock covers its bookings.

/** Makes one user's changes happen in turn, so that limits, keys and suspension hold in a race. */
export async function lockUser({ db }: Tx, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}

export function lockTrips({ db }: Tx, ...conditions: Expression<SqlBool>[]): Promise<TripRow[]> {
  return db
    .selectFrom('trips')
    .selectAll()
    .where((eb) => eb.and(conditions))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockTrip(tx: Tx, id: string): Promise<TripRow> {
  const [trip] = await lockTrips(tx, sql`id = ${id}`);
  if (!trip) throw notFound();
  return trip;
}

export const findTrip = (db: Db, id: string): Promise<TripRow> =>
  db.selectFrom('trips').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const findBooking = (db: Db, id: string): Promise<BookingRow> =>
  db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** The pending and accepted bookings of some trips, as a look-up by trip. */
export async function activeBookings(
  db: Db,
  trips: TripRow[],
): Promise<(trip: TripRow) => BookingRow[]> {
  const rows = await db
    .selectFrom('bookings')
    .selectAll()
    .where('tripId', '=', anyOf(idsOf(trips)))
    .where('status', 'in', ACTIVE_STATUSES)
    .orderBy('position')
    .execute();
  return byTrip(rows);
}

export function byTrip<Row extends { tripId: string }>(
  rows: Row[],
): (trip: { id: string }) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) if (!groups.get(row.tripId)?.push(row)) groups.set(row.tripId, [row]);
  return ({ id }) => groups.get(id) ?? [];
}
