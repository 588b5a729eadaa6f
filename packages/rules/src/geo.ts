export interface Point {
  lat: number;
  lng: number;
}

/** A vertex in GeoJSON order. */
export type LngLat = [lng: number, lat: number];

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: Point, to: Point): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const toLngLat = ({ lng, lat }: Point): LngLat => [lng, lat];
export const toPoint = ([lng, lat]: LngLat): Point => ({ lat, lng });
