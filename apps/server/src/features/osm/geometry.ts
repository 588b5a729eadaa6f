import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LngLat, type Point } from '@carpool/rules/geo';

/** Within 12 degrees of the equator, a degree is nearly as wide as it is tall. */
export const toDegrees = (metres: number): number => metres / METRES_PER_DEGREE;

/** A closed ring's area and centre of gravity, by the shoelace formula. */
export function measureRing(ring: LngLat[]): { areaM2: number; centre: Point } {
  const [[lng, lat] = [0, 0]] = ring;
  let [twiceArea, east, north] = [0, 0, 0];
  ring.reduce((from, to) => {
    const [x1, y1, x2, y2] = [from[0] - lng, from[1] - lat, to[0] - lng, to[1] - lat];
    const cross = x1 * y2 - x2 * y1;
    twiceArea += cross;
    east += (x1 + x2) * cross;
    north += (y1 + y2) * cross;
    return to;
  });
  const weight = 3 * twiceArea || Infinity;
  return {
    areaM2: Math.abs(twiceArea / 2) * METRES_PER_DEGREE ** 2 * Math.cos(lat * RADIANS_PER_DEGREE),
    centre: { lng: lng + east / weight, lat: lat + north / weight },
  };
}
