import { ApiError } from '@carpool/contract/errors';
import { courseOf, delayMs, type Course } from '@carpool/rules/carpool/course';
import type { LocatedPoint } from '@carpool/rules/carpool/planning';
import { pointsOf, type Itinerary, type NamedPoint } from '@carpool/rules/carpool/trip';
import type { Country } from '@carpool/rules/country';
import { distanceM, toPoint, type LngLat, type Point } from '@carpool/rules/geo';
import { countryAt } from '@carpool/geodata/country-at';
import { decodePolyline, encodePolyline } from '@carpool/rules/polyline';
import type { RouteProvider } from '@carpool/rules/route';
import { sql, type Expression } from 'kysely';
import { jsonb, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { sha256 } from '../../platform/secret';
import { simplifyLine } from '../../platform/simplify';
import type { Tx } from '../../platform/store';
import { anyOf, idsOf, type TripRow } from './rows';

/** Small beside the least radius of a match, and it leaves about one vertex a kilometre. */
const TOLERANCE_M = 25;

type RouteRow = Tables['tripRoutes'];
type RouteColumns = Pick<
  TripRow,
  | Extract<keyof TripRow, `from${string}` | `to${string}` | `route${string}`>
  | 'distanceKm'
  | 'durationMin'
  | 'stops'
>;

export interface PlannedRoute {
  row: RouteRow;
  /** What a trip that takes the route says of it. */
  columns: RouteColumns;
}

export function countryOf(point: Point): Country {
  const country = countryAt(point);
  if (!country) throw new ApiError('outside_countries');
  return country;
}

export const locate = ({ label, lat, lng }: NamedPoint): LocatedPoint => ({
  label,
  lat,
  lng,
  country: countryOf({ lat, lng }),
});

const toCourse = ({ points, kind, polyline, durationMin }: Omit<RouteRow, 'id'>): Course =>
  courseOf(points, { kind, durationMin, geometry: decodePolyline(polyline) });

/** The first vertex from `start` on that is as near to the point as any. */
function vertexNear(geometry: LngLat[], point: Point, start: number): number {
  const gapsM = geometry.slice(start).map((vertex) => distanceM(point, toPoint(vertex)));
  return start + gapsM.indexOf(gapsM.reduce((a, b) => Math.min(a, b)));
}

/** Thins a route leg by leg, so that each named point keeps a vertex of its own. */
function thin(geometry: LngLat[], points: NamedPoint[]): Pick<RouteRow, 'points' | 'polyline'> {
  const kept = geometry.slice(0, 1);
  let start = 0;
  const placed = points.map(({ label, lat, lng }, i) => {
    const last = i === points.length - 1;
    const end =
      i === 0 ? 0 : last ? geometry.length - 1 : vertexNear(geometry, { lat, lng }, start);
    kept.push(...simplifyLine(geometry.slice(start, end + 1), TOLERANCE_M).slice(1));
    start = end;
    return { label, lat, lng, vertex: kept.length - 1 };
  });
  return { points: placed, polyline: encodePolyline(kept) };
}

/** Asks for the road, which takes a while: call it before the transaction. */
export async function planRoute(roads: RouteProvider, itinerary: Itinerary): Promise<PlannedRoute> {
  const [from, to] = [locate(itinerary.from), locate(itinerary.to)];
  const stops = itinerary.stops.map(locate);
  const route = await roads.route(from, to, { via: stops });
  const durationMin = Math.max(1, Math.round(route.durationS / 60));
  const content = { kind: route.kind, durationMin, ...thin(route.geometry, pointsOf(itinerary)) };
  const row = { id: sha256(JSON.stringify(content)), ...content };
  const course = toCourse(row);
  return {
    row,
    columns: {
      routeId: row.id,
      routeKind: route.kind,
      fromLabel: from.label,
      fromLat: from.lat,
      fromLng: from.lng,
      fromCountry: from.country,
      toLabel: to.label,
      toLat: to.lat,
      toLng: to.lng,
      toCountry: to.country,
      stops: stops.map((stop, i) => ({
        ...stop,
        delayMs: delayMs(course, course.points[i + 1]?.alongM ?? 0),
      })),
      distanceKm: Math.round(route.distanceM / 100) / 10,
      durationMin,
    },
  };
}

/** Stores the route if it is new, and in either case holds it against `forgetRoutes`. */
export async function saveRoute(
  { db }: Tx,
  { row, columns }: PlannedRoute,
): Promise<Omit<RouteColumns, 'stops'> & { stops: Expression<TripRow['stops']> }> {
  await db
    .insertInto('tripRoutes')
    .values({ ...row, points: jsonb(row.points) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ kind: row.kind }))
    .execute();
  return { ...columns, stops: jsonb(columns.stops) };
}

export async function loadCourses(db: Db, routeIds: string[]): Promise<Map<string, Course>> {
  if (routeIds.length === 0) return new Map();
  const routes = db.selectFrom('tripRoutes').selectAll().where('id', '=', anyOf(routeIds));
  return new Map((await routes.execute()).map((row) => [row.id, toCourse(row)]));
}

/** Erases those of the routes that no trip takes any more: their labels may name someone's home. */
export async function forgetRoutes({ db }: Tx, routeIds: string[]): Promise<void> {
  // Locked in a statement of its own, so that the next one sees a trip published meanwhile.
  const locked = await db
    .selectFrom('tripRoutes')
    .select('id')
    .where('id', '=', anyOf(routeIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await db
    .deleteFrom('tripRoutes')
    .where('id', '=', anyOf(idsOf(locked)))
    .where(sql<boolean>`not exists (select from trips where route_id = trip_routes.id)`)
    .execute();
}
