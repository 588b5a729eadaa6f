import { distanceM, toPoint, type LngLat, type Point } from './geo';
import { angleBetweenDeg, bearingDeg, projectOnSegment } from './line';
import type { SpeedZone } from './speed-zone';
import type { NearbyRoad } from './zone-index';

const ON_ROAD_M = 30;
/** The road being driven survives a couple of fixes that stray this far from it. */
export const STRAY_M = 50;
const MOST_STRAYS = 2;
/** A road met at a wider angle is being crossed. */
const CROSSING_DEG = 50;

// Costs are in metres of offset.
const COST_PER_DEGREE = 0.4;
/** What it takes to be believed on another road: five fixes on a street 20 m alongside. */
const SWITCH_COST = 90;

/** Two lines are one road when they run together: exactly if imported, roughly if drawn. */
const SAME_ROAD = { importedM: 3, drawnM: 12, angleDeg: 15 };
const JUNCTION = { gapM: 5, withinM: 100 };

export interface RoadMatch {
  road: NearbyRoad;
  /** How far each nearby road trails the chosen one, on the evidence so far. */
  handicaps: Map<SpeedZone, number>;
  strays: number;
}

/** Zones apply both ways, so the angle is 0 to 90. */
function angleToDeg({ from, to }: NearbyRoad, headingDeg: number): number {
  const angleDeg = angleBetweenDeg(bearingDeg(from, to), headingDeg);
  return Math.min(angleDeg, 180 - angleDeg);
}

function endsNear({ geometry }: SpeedZone, position: Point): Point[] {
  if (geometry.type !== 'LineString') return [];
  return ([geometry.coordinates[0], geometry.coordinates.at(-1)] as LngLat[])
    .map(toPoint)
    .filter((end) => distanceM(end, position) <= JUNCTION.withinM);
}

/** Whether one zone takes over where the other ends, close to the position. */
function continues(previous: SpeedZone, next: SpeedZone, position: Point): boolean {
  return endsNear(previous, position).some((end) =>
    endsNear(next, position).some((start) => distanceM(end, start) <= JUNCTION.gapM),
  );
}

function handicapOf(zone: SpeedZone, before: RoadMatch | null, position: Point): number {
  if (!before || zone === before.road.zone) return 0;
  if (continues(before.road.zone, zone, position)) return 0;
  return before.handicaps.get(zone) ?? SWITCH_COST;
}

/**
 * Chooses the road being driven by distance, heading and continuity. Each road carries the cost of
 * its earlier fixes, as in the Viterbi algorithm, so one bad fix changes nothing and a few agreeing
 * ones do.
 */
export function matchRoad(
  before: RoadMatch | null,
  roads: NearbyRoad[],
  position: Point,
  headingDeg: number | null,
): RoadMatch | null {
  const handicaps = new Map<SpeedZone, number>();
  let best: NearbyRoad | null = null;
  let leastCost = Infinity;
  for (const road of roads) {
    const angleDeg = headingDeg === null ? 0 : angleToDeg(road, headingDeg);
    const plausible =
      road.zone === before?.road.zone
        ? road.offsetM <= ON_ROAD_M || before.strays < MOST_STRAYS
        : road.offsetM <= ON_ROAD_M && angleDeg <= CROSSING_DEG;
    if (!plausible) continue;
    const cost =
      handicapOf(road.zone, before, position) + road.offsetM + angleDeg * COST_PER_DEGREE;
    handicaps.set(road.zone, cost);
    if (cost < leastCost) {
      best = road;
      leastCost = cost;
    }
  }
  if (!best) return null;
  handicaps.forEach((cost, zone) => handicaps.set(zone, Math.min(cost - leastCost, SWITCH_COST)));
  const strays = best.offsetM > ON_ROAD_M ? (before?.strays ?? 0) + 1 : 0;
  return { road: best, handicaps, strays };
}

/** Whether another line describes the same stretch of road, as one drawn over it does. */
export function isSameRoad(road: NearbyRoad, other: NearbyRoad): boolean {
  if (other === road) return true;
  const { from, to, fraction } = road;
  const here = {
    lng: from[0] + fraction * (to[0] - from[0]),
    lat: from[1] + fraction * (to[1] - from[1]),
  };
  const toleranceM = other.zone.source === 'admin' ? SAME_ROAD.drawnM : SAME_ROAD.importedM;
  return (
    projectOnSegment(here, other.from, other.to).offsetM <= toleranceM &&
    angleToDeg(other, bearingDeg(from, to)) <= SAME_ROAD.angleDeg
  );
}
