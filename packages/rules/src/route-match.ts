import type { Point } from './geo';
import {
  angleBetweenDeg,
  bearingDeg,
  projectOnSegment,
  segmentIndexAt,
  type MeasuredLine,
  type Projection,
} from './line';

// Costs are in metres of offset. Where a route doubles back, both passages are equally near, and
// only the heading and the distance expected tell them apart.
const COST_PER_DEGREE = 0.25;
const COST_PER_METRE_ASTRAY = 0.3;
const REJOINING_DEG = 60;

type Cost = (alongM: number, angleDeg: number) => number;

function cheapest(
  line: MeasuredLine,
  position: Point,
  headingDeg: number | null,
  [fromM, toM]: [number, number],
  costOf: Cost,
): Projection {
  let best: Projection = { alongM: fromM, offsetM: Infinity };
  let leastCost = Infinity;
  const stretch = line.segments.slice(segmentIndexAt(line, fromM), segmentIndexAt(line, toM) + 1);
  for (const { from, to, startM, lengthM } of stretch) {
    const projected = projectOnSegment(position, from, to);
    if (projected.offsetM >= leastCost) continue;
    // A long segment may overhang the stretch; what lies beyond it counts as offset.
    const unboundedM = startM + projected.fraction * lengthM;
    const alongM = Math.min(toM, Math.max(fromM, unboundedM));
    const offsetM = Math.hypot(projected.offsetM, unboundedM - alongM);
    const angleDeg = headingDeg === null ? 0 : angleBetweenDeg(headingDeg, bearingDeg(from, to));
    const cost = offsetM + costOf(alongM, angleDeg);
    if (cost < leastCost) {
      best = { alongM, offsetM };
      leastCost = cost;
    }
  }
  return best;
}

/** The best place for a position on the stretch that the vehicle can have reached. */
export function matchAhead(
  line: MeasuredLine,
  position: Point,
  headingDeg: number | null,
  { fromM, expectedM, toM }: { fromM: number; expectedM: number; toM: number },
): Projection {
  const cost: Cost = (alongM, angleDeg) =>
    angleDeg * COST_PER_DEGREE + Math.abs(alongM - expectedM) * COST_PER_METRE_ASTRAY;
  return cheapest(line, position, headingDeg, [fromM, toM], cost);
}

/** The nearest place from `fromM` on where the route goes the vehicle's way. */
export function matchAnywhere(
  line: MeasuredLine,
  position: Point,
  headingDeg: number | null,
  fromM: number,
): Projection {
  const cost: Cost = (_, angleDeg) => (angleDeg > REJOINING_DEG ? Infinity : 0);
  return cheapest(line, position, headingDeg, [fromM, line.lengthM], cost);
}
