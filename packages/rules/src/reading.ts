import { distanceM, toLngLat, type Point } from './geo';
import { bearingDeg } from './line';

/** One GPS fix. Platforms report an unknown value as null, NaN or a negative number. */
export interface Reading extends Point {
  atMs: number;
  speedMs: number | null;
  accuracyM: number | null;
  headingDeg: number | null;
}

const WORST_ACCURACY_M = 30;
/** Below a jog, a receiver's heading is noise. */
const MOVING_MS = 2;
/** Two fixes give a heading when further apart than their error, and nearer than a bend. */
const BASELINE_M = { least: 25, most: 300 };

export const isKnown = (value: number | null): value is number => value !== null && value >= 0;

/** A poor fix can put the car on the wrong street at the wrong speed, so it is ignored. */
export function isAccurate({ accuracyM, lat, lng, atMs }: Reading): boolean {
  return isKnown(accuracyM) && accuracyM <= WORST_ACCURACY_M && Number.isFinite(lat + lng + atMs);
}

/** Which way the vehicle is going, and where that was last established. */
export interface Course {
  from: Point;
  headingDeg: number | null;
}

/** Uses the receiver's heading when it has one, and otherwise the ground covered. */
export function followCourse(course: Course | null, reading: Reading): Course {
  const { headingDeg, speedMs } = reading;
  // Android reports an unknown heading as exactly 0.
  if (isKnown(headingDeg) && headingDeg > 0 && isKnown(speedMs) && speedMs >= MOVING_MS) {
    return { from: reading, headingDeg };
  }
  const coveredM = course ? distanceM(course.from, reading) : Infinity;
  if (!course || coveredM > BASELINE_M.most) return { from: reading, headingDeg: null };
  if (coveredM < BASELINE_M.least) return course;
  return { from: reading, headingDeg: bearingDeg(toLngLat(course.from), toLngLat(reading)) };
}
