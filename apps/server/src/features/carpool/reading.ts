import type { HistoryQuery } from '@carpool/contract/carpool/inputs';
import type { Booking, DriverTrip, Trip } from '@carpool/contract/carpool/schemas';
import { id as uuid, timestamp, type List } from '@carpool/contract/shapes';
import { DONE_AFTER_MS } from '@carpool/rules/carpool/trip';
import { toIso } from '@carpool/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import { notFound } from './refuse';
import { anyOf, byTrip, idsOf } from './rows';
import {
  readBookings,
  readTrips,
  toSummary,
  toTripBooking,
  type TripWithDriver,
  type Viewer,
} from './views';

const withNote = (trip: TripWithDriver): Booking['trip'] => ({
  ...toSummary(trip),
  meetingPoint: trip.meetingPoint,
});

export async function getTrip(db: Db, id: string, viewer: Viewer): Promise<Trip> {
  const [trip] = await readTrips(db, sql`trips.id = ${id}`);
  if (!trip) throw notFound();
  const { polyline } = await db
    .selectFrom('tripRoutes')
    .innerJoin('trips', 'trips.routeId', 'tripRoutes.id')
    .select('polyline')
    .where('trips.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const drives = viewer.id === trip.driverId;
  const visible = sql<SqlBool>`trip_id = ${id} and (${drives} or passenger_id = ${viewer.id})`;
  const rows = viewer.id ? await readBookings(db, visible) : [];
  const bookings = rows.map((row) => toTripBooking(row, trip, viewer));
  return {
    ...withNote(trip),
    polyline,
    requests: drives ? bookings : [],
    myBooking: drives ? null : (bookings.at(-1) ?? null),
  };
}

/** Those of the bookings that the viewer is a party to, in the order of `ids`. */
async function getBookings(db: Db, ids: string[], viewer: Viewer): Promise<Booking[]> {
  const rows = await readBookings(db, sql`bookings.id = ${anyOf(ids)}`);
  const trips = await readTrips(db, sql`trips.id = ${anyOf(rows.map((row) => row.tripId))}`);
  const bookingsOf = byTrip(rows);
  return trips
    .flatMap((trip) =>
      bookingsOf(trip)
        .filter((row) => viewer.id === row.passengerId || viewer.id === trip.driverId)
        .map((row) => ({ ...toTripBooking(row, trip, viewer), trip: withNote(trip) })),
    )
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function getBooking(db: Db, id: string, viewer: Viewer): Promise<Booking> {
  const [booking] = await getBookings(db, [id], viewer);
  if (!booking) throw notFound();
  return booking;
}

/** One page of a list by departure: the soonest first if upcoming, else the latest first. */
function history(
  { when, cursor }: HistoryQuery,
  nowMs: number,
  tie: { column: string; schema: z.ZodType },
): { within: Expression<SqlBool>; order: Expression<unknown> } {
  const ascending = when === 'upcoming';
  const [beyond, direction] = [sql.raw(ascending ? '>' : '<'), sql.raw(ascending ? 'asc' : 'desc')];
  const column = sql.ref(tie.column);
  const after = readCursor(cursor, z.tuple([timestamp, tie.schema]));
  const conditions = [
    when && sql`depart_at ${sql.raw(ascending ? '>' : '<=')} ${toIso(nowMs - DONE_AFTER_MS)}`,
    after && sql`(depart_at, ${column}) ${beyond} (${after[0]}, ${after[1]})`,
  ];
  return {
    within: sql`${sql.join(
      conditions.map((condition) => condition ?? sql`true`),
      sql` and `,
    )}`,
    order: sql`depart_at ${direction}, ${column} ${direction}`,
  };
}

export async function listMyTrips(
  db: Db,
  query: HistoryQuery,
  viewer: Viewer,
): Promise<List<DriverTrip>> {
  const { within, order } = history(query, viewer.nowMs, { column: 'trips.id', schema: uuid });
  const mine = sql<SqlBool>`driver_id = ${viewer.id} and ${within}`;
  const rows = await readTrips(db, mine, { order, limit: query.limit + 1 });
  const page = toPage(rows, query.limit, (trip) => [trip.departAt, trip.id]);
  const requestsOf = byTrip(await readBookings(db, sql`trip_id = ${anyOf(idsOf(page.items))}`));
  const items = page.items.map((trip) => ({
    ...withNote(trip),
    requests: requestsOf(trip).map((row) => toTripBooking(row, trip, viewer)),
  }));
  return { ...page, items };
}

export async function listBookings(
  db: Db,
  query: HistoryQuery,
  viewer: Viewer,
): Promise<List<Booking>> {
  const { within, order } = history(query, viewer.nowMs, { column: 'position', schema: z.int() });
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .select(['bookings.id', 'position', 'departAt'])
    .where(sql<SqlBool>`passenger_id = ${viewer.id} and ${within}`)
    .orderBy(order)
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, (row) => [row.departAt, row.position]);
  return { ...page, items: await getBookings(db, idsOf(page.items), viewer) };
}
