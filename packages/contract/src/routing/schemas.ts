import { MANOEUVRES } from '@carpool/rules/route-step';
import { z } from 'zod';
import { lngLat, queryBoolean, queryNumber, queryPoint } from '../shapes';

/** A trip's five stops, and a passenger's pick-up and drop-off. */
const MAX_VIA_POINTS = 7;

export const routeQuery = z.object({
  from: queryPoint,
  to: queryPoint,
  via: z
    .string()
    .max(400)
    .describe('Points to pass through, in order: `lng,lat;lng,lat`')
    .transform((value) => (value === '' ? [] : value.split(';')))
    .pipe(z.array(queryPoint).max(MAX_VIA_POINTS))
    .optional(),
  heading: queryNumber(z.number().min(0).max(360))
    .describe('Degrees from north that a moving vehicle faces, so that it is not sent backwards')
    .optional(),
  steps: queryBoolean.describe('Adds the manoeuvres').optional(),
});
export type RouteQuery = z.output<typeof routeQuery>;

const routeStep = z.object({
  manoeuvre: z.enum(MANOEUVRES),
  geometryIndex: z.number().int(),
  durationS: z.number(),
  street: z.string().optional(),
  exit: z.number().int().optional(),
});

export const route = z.object({
  distanceM: z.number(),
  /** An estimate, which allows for traffic and for the wait at the border. */
  durationS: z.number(),
  geometry: z.array(lngLat),
  kind: z.enum(['road', 'straight']),
  steps: z.array(routeStep).optional(),
});

export const compactRoute = route
  .omit({ geometry: true })
  .extend({ polyline: z.string().describe('An encoded polyline of five digits') });
export type CompactRoute = z.infer<typeof compactRoute>;
