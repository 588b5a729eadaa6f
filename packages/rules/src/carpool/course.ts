import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type LngLat, type Point } from '../geo';
import { measureLine, projectOnSegment } from '../line';
import type { Bounds } from '../point-index';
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

function boundsAround({ lat, lng }: Point, radiusM: number): Bounds {
  const dLat = radiusM / METRES_PER_DEGREE;
  const dLng = dLat / Math.cos(lat * RADIANS_PER_DEGREE);
  return { west: lng - dLng, south: lat - dLat, east: lng + dLng, north: lat + dLat };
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

/** The named points within reach, and the nearest spot of each passage of the road. */
export function spotsNear(course: Course, position: Point, radiusM: number): Spot[] {
  const { west, south, east, north } = boundsAround(position, radiusM);
  const spots: Spot[] = [];
  for (const { label, lat, lng, alongM } of course.points) {
    if (lat < south || lat > north) continue;
    const gapM = distanceM(position, { lat, lng });
    if (gapM <= radiusM) spots.push({ lat, lng, label, alongM, gapM });
  }

  const { road, boxes } = course;
  const segmentCount = road.length / 3 - 1;
  let lastInReach = -2;
  for (let box = 0; box < boxes.length; box += 4) {
    if ((boxes[box + 1] ?? 0) > north || (boxes[box + 3] ?? 0) < south) continue;
    if ((boxes[box] ?? 0) > east || (boxes[box + 2] ?? 0) < west) continue;
    const first = (box / 4) * BLOCK_SEGMENTS;
    for (let i = first; i < Math.min(first + BLOCK_SEGMENTS, segmentCount); i++) {
      const from: LngLat = [road[3 * i] ?? 0, road[3 * i + 1] ?? 0];
      const to: LngLat = [road[3 * i + 3] ?? 0, road[3 * i + 4] ?? 0];
      const { fraction, offsetM: gapM } = projectOnSegment(position, from, to);
      if (gapM > radiusM) continue;
      const samePassage = lastInReach === i - 1;
      lastInReach = i;
      if (samePassage && gapM >= (spots[spots.length - 1]?.gapM ?? 0)) continue;
      const startM = road[3 * i + 2] ?? 0;
      spots[spots.length - (samePassage ? 1 : 0)] = {
        lat: from[1] + fraction * (to[1] - from[1]),
        lng: from[0] + fraction * (to[0] - from[0]),
        label: null,
        alongM: startM + fraction * ((road[3 * i + 5] ?? 0) - startM),
        gapM,
      };
    }
  }
  return spots;
}
