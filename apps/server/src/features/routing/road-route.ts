import type { RouteQuery } from '@carpool/contract/routing/schemas';
import { distanceM, toLngLat, toPoint, type LngLat } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import { straightRoute, type Route } from '@carpool/rules/route';
import type { RouteStep } from '@carpool/rules/route-step';
import { KMH_PER_MS } from '@carpool/rules/speed';
import type { Actor } from '@valhallajs/valhallajs';
import { simplifyLine } from '../../platform/simplify';
import { toSteps, type ValhallaManoeuvre } from './steps';
import { estimateDurationS, TRAFFIC_FACTOR } from './travel-time';

/** Further than this from any known road, a point has no road route. */
const NEARBY_M = 5000;
/** Either side of a dual carriageway will do; the nearer one may face the wrong way for miles. */
const EITHER_ROAD_M = 40;
/** A destination this far from the road gets a last straight stretch, so that arriving is true. */
const OFF_ROAD_M = 100;
const OFF_ROAD_MS = 30 / KMH_PER_MS;
/** Less than a lane, yet it halves the vertices. */
const TOLERANCE_M = 2;
/** Thinning costs more for each vertex the longer the line, so a route is thinned in pieces. */
const VERTICES_PER_PIECE = 64;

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

/** Thins the shape between manoeuvres, so that each of them keeps its vertex. */
function thinned(shape: LngLat[], steps: RouteStep[]): { geometry: LngLat[]; steps: RouteStep[] } {
  const geometry = shape.slice(0, 1);
  let reached = 0;
  const extendTo = (index: number): number => {
    while (reached < index) {
      const end = Math.min(index, reached + VERTICES_PER_PIECE);
      geometry.push(...simplifyLine(shape.slice(reached, end + 1), TOLERANCE_M).slice(1));
      reached = end;
    }
    return geometry.length - 1;
  };
  const moved = steps.map((step) => ({
    ...step,
    geometryIndex: extendTo(step.manoeuvre === 'arrive' ? shape.length - 1 : step.geometryIndex),
  }));
  extendTo(shape.length - 1);
  return { geometry, steps: moved };
}

export async function roadRoute(actor: Actor, query: RouteQuery): Promise<Route | undefined> {
  const { from, to, via = [] } = query;
  const leg = await askValhalla(actor, query);
  const shape = decodePolyline(leg?.shape ?? '', 6);
  const [first, last] = [shape[0], shape.at(-1)];
  if (!leg || !first || !last) return undefined;

  const points = [from, ...via, to];
  const endGapM = distanceM(toPoint(last), to);
  const gapsM = distanceM(from, toPoint(first)) + endGapM;
  // The way to the road and back is as long as the journey: the road is no help.
  if (gapsM >= straightRoute(points).distanceM) return undefined;
  if (endGapM > OFF_ROAD_M) shape.push(toLngLat(to));

  const totalM = Math.round(leg.summary.length * 1000 + gapsM);
  const { geometry, steps } = thinned(shape, toSteps(leg.maneuvers ?? [], TRAFFIC_FACTOR));
  return {
    kind: 'road',
    distanceM: totalM,
    durationS: estimateDurationS(leg.summary.time + gapsM / OFF_ROAD_MS, totalM, points),
    geometry,
    ...(query.steps && { steps }),
  };
}
