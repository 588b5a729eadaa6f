import { SERVICE_TYPES } from '@carpool/rules/place';
import { z } from 'zod';
import { DOCUMENT_KINDS } from '../drivers/schemas';
import { country, id, language, timestamp } from '../shapes';

const record = z.object({ id, createdAt: timestamp, readAt: timestamp.nullable() });

/** No notice names a person: it shows on lock screens, and outlives that person's account. */
const tripNotification = record.extend({
  kind: z.enum([
    'booking_requested',
    'booking_accepted',
    'booking_declined',
    /** Declined because the seats ran out. */
    'booking_full',
    /** Cancelled by the passenger; the driver is told. */
    'booking_cancelled',
    'booking_expired',
    'trip_cancelled',
    /** Route, time or price changed, which cancelled the request. */
    'trip_changed',
    /** The meeting point or the vehicle changed; the booking stands. */
    'trip_updated',
    /** The driver is told that a revoked licence cancelled the trip. */
    'trip_withdrawn',
    'trip_alert',
    'trip_reminder',
    'rate_trip',
  ]),
  /** The reader's part in the trip. */
  role: z.enum(['driver', 'passenger']),
  tripId: id,
  bookingId: id.optional(),
  seats: z.number().int().optional(),
  /** The passenger's own pick-up and drop-off, where they asked for any. */
  fromLabel: z.string(),
  toLabel: z.string(),
  /** The time at `fromLabel`, which lies in `country`. */
  at: timestamp,
  country,
  crossesBorder: z.boolean(),
});

const documentNotification = record.extend({
  kind: z.enum(['document_approved', 'document_rejected', 'document_revoked']),
  documentKind: z.enum(DOCUMENT_KINDS),
  reason: z.string().nullish(),
});

const aboutPlace = record.extend({ placeId: id, placeName: z.string() });

const stockNotification = aboutPlace.extend({
  kind: z.enum(['back_in_stock']),
  service: z.enum(SERVICE_TYPES),
});

const managerNotification = aboutPlace.extend({
  kind: z.enum(['claim_approved', 'claim_rejected', 'manager_linked']),
  reason: z.string().nullish(),
});

export const notification = z.discriminatedUnion('kind', [
  tripNotification,
  documentNotification,
  stockNotification,
  managerNotification,
]);
export type Notification = z.infer<typeof notification>;

type Unrecorded<N> = N extends unknown ? Omit<N, keyof z.infer<typeof record>> : never;

/** What a notification says, before it is recorded for someone. */
export type Notice = Unrecorded<Notification>;
export type TripNotice = Extract<Notice, { tripId: string }>;

export const NOTIFICATION_RETENTION_DAYS = 180;

export const unread = z.object({ unreadCount: z.number().int() });

export const pushRegistration = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w:+/=-]{1,200}\]$/, 'Expected an Expo token'),
  /** The language in which this device's pushes are worded. */
  language,
});
export type PushRegistration = z.infer<typeof pushRegistration>;
