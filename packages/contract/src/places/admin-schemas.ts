import { SERVICE_TYPES } from '@carpool/rules/place';
import { z } from 'zod';
import { id, lat, lng, phone, text, timestamp } from '../shapes';
import { category, claim, hoursInput, place, serviceType } from './schemas';

export const MAX_PHOTOS = 8;
export const MAX_PHOTO_BYTES = 12 * 1024 * 1024;

/** Where a place first came from. */
const PLACE_SOURCES = ['admin', 'osm', 'file', 'sample'] as const;
export type PlaceSource = (typeof PLACE_SOURCES)[number];

export const placeInput = z.object({
  /** Empty for a place that has no name. */
  name: text(120, 0),
  category,
  lat,
  lng,
  brand: text(60, 0).nullish(),
  address: text(200, 0).nullish(),
  phone: phone.nullish(),
  /** Null means unknown. */
  hours: hoursInput.nullish(),
  /** What it sells. Services that stay keep their status; only a manager can set one. */
  services: z
    .array(z.object({ type: serviceType }))
    .max(SERVICE_TYPES.length * 2)
    .optional(),
});
export type PlaceInput = z.output<typeof placeInput>;

export const adminPlace = place.extend({
  source: z.enum(PLACE_SOURCES),
  closed: z.boolean(),
  /** In the order of `photos`. */
  photoIds: z.array(id),
  managerCount: z.number().int(),
});
export type AdminPlace = z.infer<typeof adminPlace>;

export const placesMap = z.object({
  places: z.array(place.pick({ id: true, name: true, category: true, lat: true, lng: true })),
  clusters: z.array(z.object({ lat, lng, count: z.number().int() })),
});
export type PlacesMap = z.infer<typeof placesMap>;

export const duplicatePair = z.object({ a: place, b: place, distanceM: z.number() });
export type DuplicatePair = z.infer<typeof duplicatePair>;

export const manager = z.object({
  userId: id,
  phone: z.string(),
  /** Null until they have signed in and chosen one. */
  displayName: z.string().nullable(),
  placeId: id,
  placeName: z.string(),
  linkedAt: timestamp,
});
export type Manager = z.infer<typeof manager>;

export const adminClaim = claim.extend({
  ...manager.pick({ userId: true, phone: true, displayName: true }).shape,
  placeCity: z.string(),
  /** The station's own number, to ring and check. */
  placePhone: z.string().nullable(),
});
export type AdminClaim = z.infer<typeof adminClaim>;
