import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '../geo';
import { measureLine } from '../line';
import { boundsOf } from '../polygon';
import type { Route } from '../route';
import { MINUTE_MS } from '../time';
import type { NamedPoint } from './trip';

/** A stretch of road whose box lets a search skip all its segments at once. */
const BLOCK_SEGMENTS = 12;

/**
 * The way that a trip goes, prepared for matching. A server holds thousands, so the road is kept
 * in flat arrays, in single precision, which is exact to a metre here.
 */
export interface Course {
  points: (NamedPoint & { alongM: number })[];
  lengthM: number;
  durationMin: number;
  /** Longitude, latitude and distance along, for each vertex. Empty for a straight line. */
  road: Float32Array;
  /** West, south, east and north, for each block. */
  boxes: Float32Array;
}

/** A place where a course could take or leave a passenger. */
export interface Spot extends Point {
  /** Null where the road only passes by. */
  label: string | null;
  alongM: number;
  gapM: number;
}

/** `vertex` is the index in the geometry at which the route reaches a named point. */
export function courseOf(
  points: (NamedPoint & { vertex: number })[],
  { kind, geometry, durationMin }: Pick<Route, 'kind' | 'geometry'> & { durationMin: number },
): Course {
  const { segments, lengthM } = measureLine(geometry);
  const alongM = (vertex: number): number => segments[vertex]?.startM ?? lengthM;
  // Nobody drives along a straight line, so it is near no one.
  const road = kind === 'road' ? geometry : [];
  const boxes: number[] = [];
  for (let first = 0; first < road.length - 1; first += BLOCK_SEGMENTS) {
    const { west, south, east, north } = boundsOf(road.slice(first, first + BLOCK_SEGMENTS + 1));
    boxes.push(west, south, east, north);
  }
  return {
    points: points.map(({ label, lat, lng, vertex }) => ({
      label,
      lat,
      lng,
      alongM: alongM(vertex),
    })),
    lengthM,
    durationMin,
    road: new Float32Array(road.flatMap(([lng, lat], vertex) => [lng, lat, alongM(vertex)])),
    boxes: new Float32Array(boxes),
  };
}

/** How long after departure a distance is reached, in whole minutes and at a steady pace. */
export function delayMs({ lengthM, durationMin }: Course, alongM: number): number {
  return Math.round((durationMin * alongM) / (lengthM || 1)) * MINUTE_MS;
}

function spotOnRoad(road: Float32Array, segment: number, fraction: number, square: number): Spot {
  const between = (field: number): number => {
    const start = road[3 * segment + field] ?? 0;
    return start + fraction * ((road[3 * segment + 3 + field] ?? 0) - start);
  };
  const gapM = Math.sqrt(square) * METRES_PER_DEGREE;
  return { lat: between(1), lng: between(0), label: null, alongM: between(2), gapM };
}

/**
 * The named points within reach, and the nearest spot of each passage of the road. A search spends
 * most of its time here, so the projection is written out on the flat arrays, in squared degrees.
 */
export function spotsNear(course: Course, position: Point, radiusM: number): Spot[] {
  const { lat, lng } = position;
  const reach = radiusM / METRES_PER_DEGREE;
  const spots: Spot[] = [];
  for (const point of course.points) {
    const gapM = Math.abs(point.lat - lat) > reach ? Infinity : distanceM(position, point);
    if (gapM > radiusM) continue;
    spots.push({ lat: point.lat, lng: point.lng, label: point.label, alongM: point.alongM, gapM });
  }

  const { road, boxes } = course;
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  const reachEast = reach / shrink;
  const segmentCount = road.length / 3 - 1;
  // The nearest spot so far of the passage under way, and that passage's latest segment.
  let nearest = -1;
  let nearestFraction = 0;
  let nearestSquare = Infinity;
  let latest = -2;
  for (let box = 0; box < boxes.length; box += 4) {
    if ((boxes[box + 1] ?? 0) > lat + reach || (boxes[box + 3] ?? 0) < lat - reach) continue;
    if ((boxes[box] ?? 0) > lng + reachEast || (boxes[box + 2] ?? 0) < lng - reachEast) continue;
    const first = (box >> 2) * BLOCK_SEGMENTS;
    for (let i = first; i < first + BLOCK_SEGMENTS && i < segmentCount; i++) {
      const x = (lng - (road[3 * i] ?? 0)) * shrink;
      const y = lat - (road[3 * i + 1] ?? 0);
      const dx = x - (lng - (road[3 * i + 3] ?? 0)) * shrink;
      const dy = y - (lat - (road[3 * i + 4] ?? 0));
      const dot = x * dx + y * dy;
      const fraction = dot <= 0 ? 0 : Math.min(1, dot / (dx * dx + dy * dy));
      const east = x - fraction * dx;
      const north = y - fraction * dy;
      const square = east * east + north * north;
      if (square > reach * reach) continue;
      if (nearest >= 0 && latest < i - 1) {
        spots.push(spotOnRoad(road, nearest, nearestFraction, nearestSquare));
        nearestSquare = Infinity;
      }
      latest = i;
      if (square >= nearestSquare) continue;
      nearest = i;
      nearestFraction = fraction;
      nearestSquare = square;
    }
  }
  if (nearest >= 0) spots.push(spotOnRoad(road, nearest, nearestFraction, nearestSquare));
  return spots;
}
