import type { LngLat } from '@carpool/rules/geo';
import { LngLatBounds, type Map as MapLibre } from 'maplibre-gl';

/** Moves the map so that all of the points are in view. */
export function framePoints(map: MapLibre, points: LngLat[]): void {
  if (points.length === 0) return;
  const bounds = points.reduce((all, point) => all.extend(point), new LngLatBounds());
  map.fitBounds(bounds, { padding: 56, maxZoom: 15, animate: false });
}
