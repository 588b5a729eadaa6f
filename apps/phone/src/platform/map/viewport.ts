import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from '@carpool/rules/geo';

/** What a screen wants to show. */
export type Camera =
  | { kind: 'fit'; points: readonly Point[] }
  | { kind: 'centre'; point: Point; zoom?: number }
  | { kind: 'follow'; point: Point; heading?: number | null };

/** What the map shows, in the part of it that no panel covers. */
export interface Viewport {
  centre: Point;
  /** At zoom 0 the world is 512 points wide, as in MapLibre. */
  zoom: number;
  /** The compass direction that is up. */
  bearing: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Offset {
  x: number;
  y: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;
const STREET_ZOOM = 14;
const DRIVING_ZOOM = 15;
/** Room around fitted points, so that their pins show whole. */
const FIT_MARGIN = 42;
/** A pin stands above its point, so more of that room goes to the top. */
const PIN_RISE = 18;
const BENIN_AND_TOGO = [
  { lat: 6.1, lng: -0.15 },
  { lat: 12.4, lng: 3.85 },
];

const worldSize = (zoom: number): number => 512 * 2 ** zoom;

/** Web Mercator, with the world as a square of side 1. */
const toWorld = ({ lat, lng }: Point): Offset => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
});

const fromWorld = ({ x, y }: Offset): Point => ({
  lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: (x - 0.5) * 360,
});

function turn({ x, y }: Offset, degrees: number): Offset {
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where a point is drawn, in screen points from the centre. */
export function offsetOf(point: Point, { centre, zoom, bearing }: Viewport): Offset {
  const [to, from, scale] = [toWorld(point), toWorld(centre), worldSize(zoom)];
  return turn({ x: (to.x - from.x) * scale, y: (to.y - from.y) * scale }, -bearing);
}

export function pointAt(offset: Offset, { centre, zoom, bearing }: Viewport): Point {
  const [from, step, scale] = [toWorld(centre), turn(offset, bearing), worldSize(zoom)];
  return fromWorld({ x: from.x + step.x / scale, y: from.y + step.y / scale });
}

export const degreesPerPoint = (zoom: number): number => 360 / worldSize(zoom);

export const metresPerPoint = ({ centre, zoom }: Viewport): number =>
  degreesPerPoint(zoom) * METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS_PER_DEGREE);

export const clampZoom = (zoom: number, max = MAX_ZOOM): number =>
  Math.max(MIN_ZOOM, Math.min(max, zoom));

function fit(points: readonly Point[], { width, height }: Size): Viewport {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (const { x, y } of points.map(toWorld)) {
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const room = (side: number): number => Math.max(side - 2 * FIT_MARGIN, side / 3, 1);
  const scale = Math.min(room(width) / (right - left), room(height) / (bottom - top));
  const middle = {
    centre: fromWorld({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clampZoom(Math.log2(scale / worldSize(0)), DRIVING_ZOOM),
    bearing: 0,
  };
  return { ...middle, centre: pointAt({ x: 0, y: -PIN_RISE }, middle) };
}

export function viewportFor(camera: Camera, size: Size): Viewport {
  switch (camera.kind) {
    case 'fit':
      return fit(camera.points.length > 0 ? camera.points : BENIN_AND_TOGO, size);
    case 'centre':
      return { centre: camera.point, zoom: camera.zoom ?? STREET_ZOOM, bearing: 0 };
    case 'follow': {
      const onUser = { centre: camera.point, zoom: DRIVING_ZOOM, bearing: camera.heading ?? 0 };
      // A driver needs the road ahead more than the road behind.
      return { ...onUser, centre: pointAt({ x: 0, y: -size.height / 4 }, onUser) };
    }
  }
}
