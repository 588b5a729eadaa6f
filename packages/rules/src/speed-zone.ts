import type { Country } from './country';
import type { LngLat } from './geo';

/** Who set a limit, from the most trusted to the least. */
export const ZONE_SOURCES = ['admin', 'posted', 'estimated'] as const;
export type ZoneSource = (typeof ZONE_SOURCES)[number];

/** GeoJSON: a stretch of road, or an area whose first ring is its outline and the others holes. */
export type ZoneGeometry =
  { type: 'LineString'; coordinates: LngLat[] } | { type: 'Polygon'; coordinates: LngLat[][] };

export interface SpeedZone {
  id: string;
  geometry: ZoneGeometry;
  limitKmh: number;
  source: ZoneSource;
  /** Decides a motorcycle's cap. Without it, the lower of the two countries' caps applies. */
  country?: Country;
}
