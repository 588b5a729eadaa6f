import {
  distanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  toPoint,
  type LngLat,
  type Point,
} from './geo';

export interface Segment {
  from: LngLat;
  to: LngLat;
  /** Distance from the start of the line to `from`. */
  startM: number;
  lengthM: number;
}

/** A line with its distances worked out once, for the many questions that follow. */
export interface MeasuredLine {
  /** Segment `i` starts at vertex `i`. */
  segments: [Segment, ...Segment[]];
  lengthM: number;
}

export interface Projection {
  /** Distance from the start of the line to its point nearest the position. */
  alongM: number;
  /** Distance from the position to that point. */
  offsetM: number;
}

export function measureLine(vertices: readonly LngLat[]): MeasuredLine {
  const [first, second = first, ...rest] = vertices;
  if (!first || !second) throw new RangeError('A line needs at least one vertex');
  let from = first;
  let lengthM = 0;
  const extend = (to: LngLat): Segment => {
    const segment = { from, to, startM: lengthM, lengthM: distanceM(toPoint(from), toPoint(to)) };
    from = to;
    lengthM += segment.lengthM;
    return segment;
  };
  const segments: MeasuredLine['segments'] = [extend(second), ...rest.map(extend)];
  return { segments, lengthM };
}

/**
 * The nearest point of a segment, as a fraction of its length. The earth is taken as flat around
 * the position, which is exact to centimetres over a road's segment.
 */
export function projectOnSegment(
  { lat, lng }: Point,
  from: LngLat,
  to: LngLat,
): { fraction: number; offsetM: number } {
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  const x = (lng - from[0]) * shrink;
  const y = lat - from[1];
  const dx = (to[0] - from[0]) * shrink;
  const dy = to[1] - from[1];
  const ratio = (x * dx + y * dy) / (dx * dx + dy * dy);
  const fraction = ratio > 1 ? 1 : ratio > 0 ? ratio : 0;
  const east = x - fraction * dx;
  const north = y - fraction * dy;
  return { fraction, offsetM: Math.sqrt(east * east + north * north) * METRES_PER_DEGREE };
}

/** The nearest point of the line; where it passes twice, the first passage. Scans every segment. */
export function projectOnLine({ segments }: MeasuredLine, position: Point): Projection {
  let nearest: Projection = { alongM: 0, offsetM: Infinity };
  for (const { from, to, startM, lengthM } of segments) {
    const { fraction, offsetM } = projectOnSegment(position, from, to);
    // A millimetre of slack, so that rounding cannot choose between two passages.
    if (offsetM < nearest.offsetM - 0.001) {
      nearest = { alongM: startM + fraction * lengthM, offsetM };
    }
  }
  return nearest;
}

/** Index of the segment that holds a distance along the line, or of the nearer end. */
export function segmentIndexAt({ segments }: MeasuredLine, alongM: number): number {
  let low = 0;
  let high = segments.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((segments[middle]?.startM ?? Infinity) <= alongM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where one is, and which way one faces, after a distance along the line. Stops at its ends. */
export function pointAlong(line: MeasuredLine, alongM: number): Point & { headingDeg: number } {
  const { from, to, startM, lengthM } =
    line.segments[segmentIndexAt(line, alongM)] ?? line.segments[0];
  const fraction = lengthM > 0 ? Math.min(1, Math.max(0, (alongM - startM) / lengthM)) : 0;
  return {
    lng: from[0] + fraction * (to[0] - from[0]),
    lat: from[1] + fraction * (to[1] - from[1]),
    headingDeg: bearingDeg(from, to),
  };
}

/** Clockwise from north, 0 to 360. */
export function bearingDeg(from: LngLat, to: LngLat): number {
  const east = (to[0] - from[0]) * Math.cos(from[1] * RADIANS_PER_DEGREE);
  return (Math.atan2(east, to[1] - from[1]) / RADIANS_PER_DEGREE + 360) % 360;
}

/** How far apart two bearings are, 0 to 180. */
export function angleBetweenDeg(aDeg: number, bDeg: number): number {
  const gap = Math.abs(aDeg - bDeg) % 360;
  return gap > 180 ? 360 - gap : gap;
}
