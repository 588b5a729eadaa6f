import type { Country } from './country';
import type { Point } from './geo';

/** From the most prominent to the least. A meeting point is a bus station, a market or the like. */
export const LOCALITY_KINDS = [
  'city',
  'town',
  'neighbourhood',
  'village',
  'hamlet',
  'meeting_point',
] as const;
export type LocalityKind = (typeof LOCALITY_KINDS)[number];

/** A named spot that people search for and travel between. */
export interface Locality extends Point {
  id: string;
  name: string;
  /** The town that it lies in or near; for a town, its own name. */
  city: string;
  countryCode: Country;
  kind: LocalityKind;
  /** The position is not surveyed, and may be a kilometre out. */
  approximate?: boolean;
}
