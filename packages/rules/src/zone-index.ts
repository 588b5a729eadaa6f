import Flatbush from 'flatbush';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LngLat, type Point } from './geo';
import { projectOnSegment } from './line';
import { boundsOf, containsPoint } from './polygon';
import type { SpeedZone } from './speed-zone';

/** Boxing runs of segments, not single ones, makes the index several times quicker to build. */
const SEGMENTS_PER_BOX = 6;
const BOXES_PER_NODE = 8;

/** A run of a road's vertices, or an area's outline. */
interface Piece {
  zone: SpeedZone;
  vertices: LngLat[];
}

export interface ZoneIndex {
  pieces: Piece[];
  /** Null when there is no zone, which Flatbush cannot represent. */
  tree: Flatbush | null;
}

/** The segment of a road that passes nearest to a position. */
export interface NearbyRoad {
  zone: SpeedZone;
  from: LngLat;
  to: LngLat;
  fraction: number;
  offsetM: number;
}

function piecesOf(zone: SpeedZone): Piece[] {
  const { type, coordinates } = zone.geometry;
  if (type === 'Polygon') return coordinates.slice(0, 1).map((vertices) => ({ zone, vertices }));
  const pieces: Piece[] = [];
  for (let start = 0; start < coordinates.length - 1; start += SEGMENTS_PER_BOX) {
    pieces.push({ zone, vertices: coordinates.slice(start, start + SEGMENTS_PER_BOX + 1) });
  }
  return pieces;
}

export function indexZones(zones: readonly SpeedZone[]): ZoneIndex {
  const pieces = zones.flatMap(piecesOf);
  if (pieces.length === 0) return { pieces, tree: null };
  const tree = new Flatbush(pieces.length, BOXES_PER_NODE);
  for (const { vertices } of pieces) {
    const { west, south, east, north } = boundsOf(vertices);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return { pieces, tree };
}

/** The roads within reach of a position, each once, and the areas that contain it. */
export function zonesAround(
  { pieces, tree }: ZoneIndex,
  position: Point,
  reachM: number,
): { roads: NearbyRoad[]; areas: SpeedZone[] } {
  const { lat, lng } = position;
  const dLat = reachM / METRES_PER_DEGREE;
  const dLng = dLat / Math.cos(lat * RADIANS_PER_DEGREE);
  const roads = new Map<SpeedZone, NearbyRoad>();
  const areas: SpeedZone[] = [];
  for (const found of tree?.search(lng - dLng, lat - dLat, lng + dLng, lat + dLat) ?? []) {
    const { zone, vertices } = pieces[found] as Piece;
    if (zone.geometry.type === 'Polygon') {
      if (containsPoint(zone.geometry.coordinates, position)) areas.push(zone);
      continue;
    }
    vertices.reduce((from, to) => {
      const { fraction, offsetM } = projectOnSegment(position, from, to);
      const hasDirection = from[0] !== to[0] || from[1] !== to[1];
      if (hasDirection && offsetM <= (roads.get(zone)?.offsetM ?? reachM)) {
        roads.set(zone, { zone, from, to, fraction, offsetM });
      }
      return to;
    });
  }
  return { roads: [...roads.values()], areas };
}
