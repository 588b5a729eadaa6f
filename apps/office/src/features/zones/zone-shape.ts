import type { LngLat } from '@carpool/rules/geo';
import type { ZoneGeometry } from '@carpool/rules/speed-zone';
import { formatPosition, parsePosition } from '../../ui/position-text';

export type Shape = ZoneGeometry['type'];

export const LEAST_POINTS: Record<Shape, number> = { LineString: 2, Polygon: 3 };

/** A line's points, or an area's corners without the repeat that closes its outline. */
export const pointsOf = (geometry: ZoneGeometry): LngLat[] =>
  geometry.type === 'LineString'
    ? geometry.coordinates
    : (geometry.coordinates[0] ?? []).slice(0, -1);

export const geometryOf = (shape: Shape, points: LngLat[], holes: LngLat[][] = []): ZoneGeometry =>
  shape === 'LineString'
    ? { type: shape, coordinates: points }
    : { type: shape, coordinates: [[...points, ...points.slice(0, 1)], ...holes] };

export const formatPoints = (points: LngLat[]): string => points.map(formatPosition).join('\n');

/** One position a line. `badLine` is the number of the first line that is not one. */
export function parsePoints(text: string): { points: LngLat[]; badLine?: number } {
  const lines = text.split('\n').map((line) => (line.trim() ? parsePosition(line) : undefined));
  return {
    points: lines.filter((point) => point != null),
    badLine: lines.indexOf(null) + 1 || undefined,
  };
}
