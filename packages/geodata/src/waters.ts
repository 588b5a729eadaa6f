import type { LngLat } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import waters from '../data/waters.json';

/** The Gulf of Guinea or the largest lakes, each as rings. They are coarse, and for drawing only. */
export const waterPolygons = (which: 'sea' | 'lakes'): LngLat[][][] =>
  waters[which].map((rings) => rings.map((ring) => decodePolyline(ring)));
