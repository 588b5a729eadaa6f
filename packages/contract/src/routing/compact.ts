import type { Point } from '@carpool/rules/geo';
import { decodePolyline, encodePolyline } from '@carpool/rules/polyline';
import type { Route } from '@carpool/rules/route';
import { toQueryPoint } from '../shapes';
import type { CompactRoute } from './schemas';

export const toQueryPoints = (points: Point[]): string => points.map(toQueryPoint).join(';');

export const packRoute = ({ geometry, ...rest }: Route): CompactRoute => ({
  ...rest,
  polyline: encodePolyline(geometry),
});

export const unpackRoute = ({ polyline, ...rest }: CompactRoute): Route => ({
  ...rest,
  geometry: decodePolyline(polyline),
});
