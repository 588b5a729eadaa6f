import type { LngLat } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import sea from '../data/sea.json';

/** The Gulf of Guinea, as the coordinates of a GeoJSON MultiPolygon. It is for drawing only. */
export const seaPolygons = (): LngLat[][][] =>
  sea.map((rings) => rings.map((ring) => decodePolyline(ring)));
