import { distanceM, toLngLat, type LngLat, type Point } from './geo';
import type { RouteStep } from './route-step';

export interface Route {
  distanceM: number;
  durationS: number;
  geometry: LngLat[];
  /** A straight line is labelled as one wherever it is shown. */
  kind: 'road' | 'straight';
  /** In driving order. A straight line has none. */
  steps?: RouteStep[];
}

export interface RouteProvider {
  route(from: Point, to: Point, options?: { via?: Point[] }): Promise<Route>;
}

const AVERAGE_SPEED_KMH = 50;

/** The route as the crow flies, through each point in turn. */
export function straightRoute(points: Point[]): Route {
  const metres = points.reduce((sum, to, i) => sum + distanceM(points[i - 1] ?? to, to), 0);
  return {
    distanceM: Math.round(metres),
    durationS: Math.round(metres / (AVERAGE_SPEED_KMH / 3.6)),
    geometry: points.map(toLngLat),
    kind: 'straight',
  };
}
