import type { LngLat } from '@carpool/rules/geo';
import { ZONE_SOURCES } from '@carpool/rules/speed-zone';
import { z } from 'zod';
import { country, id, lat, lng, lngLat, queryNumber, text } from '../shapes';

export const MIN_LIMIT_KMH = 5;
export const MAX_LIMIT_KMH = 130;
export const MAX_ZONE_VERTICES = 5000;
const MAX_RINGS = 50;

export const zoneSource = z.enum(ZONE_SOURCES);

const countDistinct = (vertices: LngLat[]): number =>
  new Set(vertices.map(([x, y]) => `${x.toFixed(5)},${y.toFixed(5)}`)).size;

/** GeoJSON allows an altitude after the two coordinates; it is dropped. */
const vertices = (least: number): z.ZodType<LngLat[], number[][]> =>
  z
    .array(
      z
        .array(z.number())
        .max(4)
        .transform((all) => all.slice(0, 2))
        .pipe(lngLat),
    )
    .max(MAX_ZONE_VERTICES)
    .refine((all) => countDistinct(all) >= least, `Expected at least ${least} different points`);

const closedRing = vertices(3).transform((ring) =>
  String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)],
);

export const zoneInput = z.object({
  name: text(120, 0).default(''),
  limitKmh: z.number().int().min(MIN_LIMIT_KMH).max(MAX_LIMIT_KMH),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: vertices(2) }),
    z.object({
      type: z.literal('Polygon'),
      coordinates: z
        .array(closedRing)
        .min(1)
        .max(MAX_RINGS)
        .refine((rings) => rings.flat().length <= MAX_ZONE_VERTICES, 'Too many points'),
    }),
  ]),
});
export type ZoneInput = z.output<typeof zoneInput>;

export const zone = z.object({
  id,
  /** For administrators only. Empty when it has none. */
  name: z.string(),
  limitKmh: z.number().int(),
  source: zoneSource,
  country,
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: z.array(lngLat) }),
    z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(lngLat)) }),
  ]),
});
export type Zone = z.infer<typeof zone>;

/** A zone as phones receive and keep it. */
export const packedZone = zone.omit({ name: true, geometry: true }).extend({
  /** Encoded polylines: one alone is a line, and a list is the rings of a polygon. */
  path: z.union([z.string(), z.array(z.string())]),
});
export type PackedZone = z.infer<typeof packedZone>;

export const queryBounds = z
  .string()
  .describe('`west,south,east,north`')
  .transform((value): (string | number)[] => value.split(','))
  .pipe(z.tuple([queryNumber(lng), queryNumber(lat), queryNumber(lng), queryNumber(lat)]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }));
