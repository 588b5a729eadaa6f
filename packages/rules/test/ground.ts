import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, toPoint, type LngLat } from '../src/geo';
import type { Reading } from '../src/reading';

/** A vertex so many metres east and north of a spot near Bohicon. */
export const at = (eastM: number, northM: number): LngLat => [
  2 + eastM / METRES_PER_DEGREE / Math.cos(7 * RADIANS_PER_DEGREE),
  7 + northM / METRES_PER_DEGREE,
];

export const reading = (second: number, speedKmh: number, rest?: Partial<Reading>): Reading => ({
  ...toPoint(at(0, 0)),
  atMs: second * 1000,
  speedMs: speedKmh / 3.6,
  accuracyM: 5,
  headingDeg: null,
  ...rest,
});
