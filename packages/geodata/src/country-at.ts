import type { Country } from '@carpool/rules/country';
import type { LngLat, Point } from '@carpool/rules/geo';
import { borderLine } from './borders';

interface Edge {
  from: LngLat;
  to: LngLat;
  /** The countries that one enters or leaves by crossing it. */
  sides: number;
}

const SIDES = { BJ: 0b01, TG: 0b10, shared: 0b11 };
const BANDS_PER_DEGREE = 100;

const bandOf = (lat: number): number => Math.floor(lat * BANDS_PER_DEGREE);

/** The edges that touch each band of latitude: a dozen or so, out of thousands. */
function sortIntoBands(): Map<number, Edge[]> {
  const sorted = new Map<number, Edge[]>();
  for (const name of ['BJ', 'TG', 'shared'] as const) {
    borderLine(name).reduce((from, to) => {
      const edge = { from, to, sides: SIDES[name] };
      const last = bandOf(Math.max(from[1], to[1]));
      for (let band = bandOf(Math.min(from[1], to[1])); band <= last; band++) {
        if (!sorted.get(band)?.push(edge)) sorted.set(band, [edge]);
      }
      return to;
    });
  }
  return sorted;
}

let bands: Map<number, Edge[]> | undefined;

/** The country that a point lies in, by counting the borders due east of it. */
export function countryAt({ lat, lng }: Point): Country | null {
  bands ??= sortIntoBands();
  let inside = 0;
  for (const { from, to, sides } of bands.get(bandOf(lat)) ?? []) {
    if (from[1] > lat === to[1] > lat) continue;
    if (lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) inside ^= sides;
  }
  return inside & SIDES.BJ ? 'BJ' : inside & SIDES.TG ? 'TG' : null;
}
