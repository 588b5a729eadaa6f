import { countryAt } from '@carpool/geodata/country-at';
import type { Point } from '@carpool/rules/geo';

// Valhalla assumes empty roads in good repair. These allowances turn its 2 h from Cotonou to Lomé
// into the 3 h 30 that travellers count on.
export const TRAFFIC_FACTOR = 1.25;
/** A journey starts and ends in town, among motorbikes and markets. */
const TOWN = { lengthM: 20_000, extraSPerM: 0.06 };
const BORDER_S = 40 * 60;

/** How long a drive through `points` is likely to take. */
export function estimateDurationS(freeFlowS: number, distanceM: number, points: Point[]): number {
  const countries = points.flatMap((point) => countryAt(point) ?? []);
  const crossings = countries.filter((country, i) => country !== (countries[i - 1] ?? country));
  const townS = Math.min(distanceM, TOWN.lengthM) * TOWN.extraSPerM;
  return Math.round(freeFlowS * TRAFFIC_FACTOR + townS + crossings.length * BORDER_S);
}
