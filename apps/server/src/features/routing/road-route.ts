import type { RouteQuery } from '@carpool/contract/routing/schemas';
import { distanceM, toLngLat, toPoint } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import { straightRoute, type Route } from '@carpool/rules/route';
import type { Actor } from '@valhallajs/valhallajs';
import { toSteps, type ValhallaManoeuvre } from './steps';
import { estimateDurationS, TRAFFIC_FACTOR } from './travel-time';

/** Further than this from any known road, a point has no road route. */
const NEARBY_M = 5000;
/** Either side of a dual carriageway will do; the nearer one may face the wrong way for miles. */
const EITHER_ROAD_M = 40;
/** A destination this far from the road gets a last straight stretch, so that arriving is true. */
const OFF_ROAD_M = 100;
const OFF_ROAD_MS = 30 / 3.6;

interface Leg {
  shape: string;
  summary: { length: number; time: number };
  maneuvers?: ValhallaManoeuvre[];
}

async function askValhalla(actor: Actor, query: RouteQuery): Promise<Leg | undefined> {
  const { from, to, via = [], heading, steps } = query;
  const points = [from, ...via, to];
  const locations = points.map(({ lat, lng }, i) => ({
    lat,
    lon: lng,
    search_cutoff: NEARBY_M,
    radius: EITHER_ROAD_M,
    // Unlike a `break`, a `via` does not start another leg.
    type: i === 0 || i === points.length - 1 ? 'break' : 'via',
    heading: i === 0 && heading !== undefined ? Math.round(heading) : undefined,
  }));
  try {
    const request = { locations, costing: 'auto', directions_type: steps ? 'maneuvers' : 'none' };
    const { trip } = (await actor.route(request)) as { trip: { legs: Leg[] } };
    return trip.legs[0];
  } catch (error) {
    // No road nearby, no road between them, or too far apart.
    if ((error as { httpCode?: number }).httpCode === 400) return undefined;
    throw error;
  }
}

export async function roadRoute(actor: Actor, query: RouteQuery): Promise<Route | undefined> {
  const { from, to, via = [] } = query;
  const leg = await askValhalla(actor, query);
  const geometry = decodePolyline(leg?.shape ?? '', 6);
  const [first, last] = [geometry[0], geometry.at(-1)];
  if (!leg || !first || !last) return undefined;

  const points = [from, ...via, to];
  const endGapM = distanceM(toPoint(last), to);
  const gapsM = distanceM(from, toPoint(first)) + endGapM;
  // The way to the road and back is as long as the journey: the road is no help.
  if (gapsM >= straightRoute(points).distanceM) return undefined;
  if (endGapM > OFF_ROAD_M) geometry.push(toLngLat(to));

  const totalM = Math.round(leg.summary.length * 1000 + gapsM);
  const route: Route = {
    kind: 'road',
    distanceM: totalM,
    durationS: estimateDurationS(leg.summary.time + gapsM / OFF_ROAD_MS, totalM, points),
    geometry,
  };
  if (!query.steps) return route;
  const steps = toSteps(leg.maneuvers ?? [], TRAFFIC_FACTOR).map((step) =>
    step.manoeuvre === 'arrive' ? { ...step, geometryIndex: geometry.length - 1 } : step,
  );
  return { ...route, steps };
}
