import { toIso } from '@carpool/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Platform } from '../../platform/platform';
import { accountChanged } from '../accounts/service';
import { tripsChanged } from './announce';
import { anyOf } from './rows';
import { TripIndex } from './trip-index';
import { loadCourses } from './trip-routes';
import { readTrips, toSummary, type TripWithDriver } from './views';

/** Bounds the rows in memory, and the pause for requests, while the index is rebuilt. */
const TRIPS_PER_READ = 2000;

/**
 * Keeps this process's index true. The bus runs one handler at a time and each reads the rows as
 * they are now, so an older state can never replace a newer one.
 */
export function followTrips({
  store: { db },
  bus,
  clock,
}: Pick<Platform, 'store' | 'bus' | 'clock'>): () => TripIndex {
  let current = new TripIndex();

  const bookable = (condition: Expression<SqlBool>): Expression<SqlBool> =>
    sql`${condition} and trips.status = 'open' and depart_at >= ${toIso(clock.now())}`;

  /** Puts rows in the place of themselves and of `goneIds`, with no search in between. */
  async function put(index: TripIndex, rows: TripWithDriver[], goneIds: string[] = []) {
    const routeIds = [...new Set(rows.map(({ routeId }) => routeId))];
    const known = new Map(routeIds.map((id) => [id, index.courseOf(id)]));
    const loaded = await loadCourses(
      db,
      routeIds.filter((id) => !known.get(id)),
    );
    for (const id of goneIds) index.remove(id);
    for (const row of rows) {
      const { id, seatsLeft, routeId } = row;
      const course = known.get(routeId) ?? loaded.get(routeId);
      const openJson = JSON.stringify(toSummary(row)).slice(0, -1);
      index.remove(id);
      // Without its route, the trip has just been changed, and that event is on its way.
      if (!course) continue;
      index.add({ id, seatsLeft, openJson, departMs: Date.parse(row.departAt) }, routeId, course);
    }
  }

  bus.onConnect(async () => {
    const rebuilt = new TripIndex();
    const page = { order: sql`trips.id`, limit: TRIPS_PER_READ };
    for (let after = sql<SqlBool>`true`; ;) {
      const rows = await readTrips(db, bookable(after), page);
      const last = rows.at(-1);
      if (!last) break;
      await put(rebuilt, rows);
      after = sql`trips.id > ${last.id}`;
    }
    current = rebuilt;
  });

  bus.on(tripsChanged, async (ids) => {
    await put(current, await readTrips(db, bookable(sql`trips.id = ${anyOf(ids)}`)), ids);
  });

  // A summary holds its driver's first name and rating.
  bus.on(accountChanged, async ({ userId }) => {
    await put(current, await readTrips(db, bookable(sql`driver_id = ${userId}`)));
  });

  return () => current;
}
