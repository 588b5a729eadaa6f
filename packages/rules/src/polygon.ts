import type { LngLat, Point } from './geo';
import type { Bounds } from './point-index';

/** Even-odd rule over every ring, which leaves the holes out. */
export function containsPoint(rings: readonly LngLat[][], { lat, lng }: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    let from = ring.at(-1);
    for (const to of ring) {
      if (from && from[1] > lat !== to[1] > lat) {
        const crossingLng = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
        if (lng < crossingLng) inside = !inside;
      }
      from = to;
    }
  }
  return inside;
}

export function boundsOf(vertices: readonly LngLat[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const vertex of vertices) {
    bounds.west = Math.min(bounds.west, vertex[0]);
    bounds.east = Math.max(bounds.east, vertex[0]);
    bounds.south = Math.min(bounds.south, vertex[1]);
    bounds.north = Math.max(bounds.north, vertex[1]);
  }
  return bounds;
}
