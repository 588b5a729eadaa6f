import { weekOf, WEEKDAYS, type Hours } from '@carpool/rules/hours';
import { LOCALITY_KINDS } from '@carpool/rules/locality';
import { CATEGORIES, SERVICE_STATUSES, SERVICE_TYPES, type Place } from '@carpool/rules/place';
import type { SearchEntry } from '@carpool/rules/place-search';
import { z } from 'zod';
import { revision } from '../catalogue';
import { country, id, lat, lng, timestamp } from '../shapes';

const MAX_INTERVALS_PER_DAY = 6;

export const category = z.enum(CATEGORIES);
export const serviceType = z.enum(SERVICE_TYPES);
export const serviceStatus = z.enum(SERVICE_STATUSES);
/** What a manager can say. Nobody sets `unconfirmed`. */
export const statedStatus = serviceStatus.exclude(['unconfirmed']);

const interval = z.tuple([
  z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time such as 06:00'),
  z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time such as 22:00'),
]);
const intervals = z.array(interval).max(MAX_INTERVALS_PER_DAY);

const hours = z.record(z.enum(WEEKDAYS), intervals) satisfies z.ZodType<Hours>;

/** A day that is left out is closed. */
export const hoursInput = z
  .partialRecord(z.enum(WEEKDAYS), intervals)
  .transform((days) => weekOf((weekday) => days[weekday] ?? []));

const placeService = z.object({
  id,
  placeId: id,
  type: serviceType,
  status: serviceStatus,
  updatedAt: timestamp.nullable(),
});

export const place = z.object({
  id,
  name: z.string(),
  unnamed: z.boolean(),
  brand: z.string().nullable(),
  category,
  lat,
  lng,
  address: z.string(),
  locality: z.string(),
  city: z.string(),
  country,
  phone: z.string().nullable(),
  hours: hours.nullable(),
  photos: z.array(z.string()),
  services: z.array(placeService),
  sample: z.boolean(),
  revision,
}) satisfies z.ZodType<Place>;

/** The saved service, with its whole place so that the caller's copy stays at one revision. */
export const savedService = placeService.extend({ place });

export const searchEntry = z.object({
  name: z.string(),
  city: z.string(),
  countryCode: country,
  lat,
  lng,
  kind: z.enum([...LOCALITY_KINDS, 'station']),
  placeId: id.optional(),
}) satisfies z.ZodType<SearchEntry>;

export const PHOTO_SIZES = ['small', 'large'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const CLAIM_STATUSES = ['pending', 'approved', 'rejected'] as const;

/** A user's request to manage a station. */
export const claim = z.object({
  id,
  placeId: id,
  placeName: z.string(),
  note: z.string(),
  status: z.enum(CLAIM_STATUSES),
  reason: z.string().nullable(),
  createdAt: timestamp,
});
export type Claim = z.infer<typeof claim>;

export const stockAlert = z.object({ placeId: id, serviceId: id, type: serviceType });
export type StockAlert = z.infer<typeof stockAlert>;
