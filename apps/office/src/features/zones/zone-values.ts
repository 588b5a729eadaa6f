import {
  MAX_LIMIT_KMH,
  MAX_ZONE_VERTICES,
  MIN_LIMIT_KMH,
  zoneInput,
  type Zone,
  type ZoneInput,
} from '@carpool/contract/zones/schemas';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { t } from 'i18next';
import {
  formatPoints,
  geometryOf,
  LEAST_POINTS,
  parsePoints,
  pointsOf,
  type Shape,
} from './zone-shape';

/** A zone as it is typed and drawn. */
export interface ZoneValues {
  name: string;
  limitKmh: number | string;
  shape: Shape;
  points: string;
}

export type ZoneFormState = UseFormReturnType<ZoneValues>;

export const blankZone = (shape: Shape): ZoneValues => ({
  name: '',
  limitKmh: '',
  shape,
  points: '',
});

export const valuesOf = ({ name, limitKmh, geometry }: Zone): ZoneValues => ({
  name,
  limitKmh,
  shape: geometry.type,
  points: formatPoints(pointsOf(geometry)),
});

/** The editor shows an area's outline only, so the holes of an imported one are carried over. */
export function inputOf({ name, limitKmh, shape, points }: ZoneValues, zone?: Zone): ZoneInput {
  const holes = zone?.geometry.type === 'Polygon' ? zone.geometry.coordinates.slice(1) : [];
  return {
    name,
    limitKmh: Number(limitKmh),
    geometry: geometryOf(shape, parsePoints(points).points, holes),
  };
}

export function problemsOf(values: ZoneValues): FormErrors {
  const refused =
    zoneInput.safeParse(inputOf(values)).error?.issues.map(({ path }) => path[0]) ?? [];
  const { badLine } = parsePoints(values.points);
  return {
    limitKmh:
      refused.includes('limitKmh') &&
      t('zones:invalid.limit', { min: MIN_LIMIT_KMH, max: MAX_LIMIT_KMH }),
    points: badLine
      ? t('zones:invalid.line', { line: badLine })
      : refused.includes('geometry') &&
        t('zones:invalid.points', { min: LEAST_POINTS[values.shape], max: MAX_ZONE_VERTICES - 1 }),
  };
}
