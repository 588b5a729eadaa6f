import { distanceM, type Point } from '../geo';
import { delayMs, spotsNear, type Course, type Spot } from './course';

export const NEAR_M = { min: 1000, max: 15_000 } as const;
/** The driver stops at a named point anyway, so it wins unless the road is this much closer. */
export const NAMED_POINT_BONUS_M = 1000;

export interface Journey {
  from: Point;
  to: Point;
  /** How far from either end a trip may pass. */
  radiusM: number;
}

export interface Match {
  pickup: Spot;
  dropoff: Spot;
  /** From the trip's departure. */
  pickupDelayMs: number;
  dropoffDelayMs: number;
}

/** Near is a quarter of the journey, within bounds. */
export function journeyBetween(from: Point, to: Point): Journey {
  const radiusM = Math.min(NEAR_M.max, Math.max(NEAR_M.min, distanceM(from, to) / 4));
  return { from, to, radiusM };
}

const cost = ({ gapM, label }: Spot): number => gapM - (label === null ? 0 : NAMED_POINT_BONUS_M);

/**
 * On a journey shorter than two radii, one spot can be near both ends, and a car going the other
 * way would seem to fit. The ride has to lead away from the start and towards the goal.
 */
function makesProgress({ from, to, radiusM }: Journey, pickup: Spot, dropoff: Spot): boolean {
  if (radiusM > NEAR_M.min) return true;
  return distanceM(from, dropoff) > pickup.gapM && distanceM(to, pickup) > dropoff.gapM;
}

/** The best places to get on and then off a course, or null if it does not serve the journey. */
export function matchCourse(course: Course, journey: Journey): Match | null {
  const pickups = spotsNear(course, journey.from, journey.radiusM);
  if (pickups.length === 0) return null;
  const dropoffs = spotsNear(course, journey.to, journey.radiusM);
  let best: Match | null = null;
  for (const pickup of pickups) {
    for (const dropoff of dropoffs) {
      if (pickup.alongM >= dropoff.alongM || !makesProgress(journey, pickup, dropoff)) continue;
      if (best && cost(pickup) + cost(dropoff) >= cost(best.pickup) + cost(best.dropoff)) continue;
      best = {
        pickup,
        dropoff,
        pickupDelayMs: delayMs(course, pickup.alongM),
        dropoffDelayMs: delayMs(course, dropoff.alongM),
      };
    }
  }
  return best;
}
