import { METRES_PER_DEGREE, type LngLat } from '@carpool/rules/geo';
import simplify from 'simplify-js';

/** Drops the vertices that a line can lose without moving further than the tolerance. */
export function simplifyLine(line: LngLat[], toleranceM: number): LngLat[] {
  const points = line.map((vertex) => ({ x: vertex[0], y: vertex[1], vertex }));
  const kept = simplify(points, toleranceM / METRES_PER_DEGREE, true) as typeof points;
  return kept.map(({ vertex }) => vertex);
}
