import { MAX_REPEATS } from '@carpool/rules/carpool/planning';
import { MAX_STOPS, passengerSeats, PRICE_XOF } from '@carpool/rules/carpool/trip';
import { z } from 'zod';
import { VEHICLE_SEATS } from '../drivers/schemas';
import { country, id, lat, lng, paging, queryNumber, queryPoint, text, timestamp } from '../shapes';

const namedPoint = z.object({ label: text(200), lat, lng });

/** A point as the app holds it, with the country on whose clocks its times are read. */
export const locatedPointInput = namedPoint.extend({ country });

const seats = z.number().int().min(1).max(passengerSeats(VEHICLE_SEATS.max));

export const tripInput = z.object({
  vehicleId: id,
  from: namedPoint,
  to: namedPoint,
  stops: z.array(namedPoint).max(MAX_STOPS).optional(),
  departAt: timestamp,
  seatsTotal: seats,
  priceXof: z.number().int().min(PRICE_XOF.min).max(PRICE_XOF.max),
  /** Where exactly to meet. Anyone who opens the trip can read it. */
  meetingPoint: text(300, 0).nullish(),
});
export type TripInput = z.infer<typeof tripInput>;

export const tripEdit = tripInput.partial();
export type TripEdit = z.infer<typeof tripEdit>;

export const tripSeriesInput = tripInput.omit({ departAt: true }).extend({
  departAts: z
    .array(timestamp)
    .min(1)
    .max(MAX_REPEATS)
    .refine((all) => new Set(all.map(Date.parse)).size === all.length, 'A departure is repeated'),
});
export type TripSeriesInput = z.infer<typeof tripSeriesInput>;

/** A retry with the same key and body gets the first reply's trip or booking, and makes no other. */
export const idempotencyHeader = z.object({ 'idempotency-key': text(255).optional() });

const clockTime = z.iso.time({ precision: -1, error: 'Expected a time such as 06:00' });

/** On the clocks of the pick-up's country. Both ends count, and the window may cross midnight. */
const whenWanted = {
  date: z.iso.date().regex(/^2/, 'Expected a date such as 2027-01-08'),
  timeFrom: clockTime.optional(),
  timeTo: clockTime.optional(),
};

export const tripSearch = z.object({
  from: queryPoint,
  to: queryPoint,
  ...whenWanted,
  /** Only trips with at least this many seats left. */
  seats: queryNumber(seats).default(1),
  ...paging,
});
export type TripSearch = z.infer<typeof tripSearch>;

/** A trip is past from 12 hours after its departure. Without `when`, both, latest first. */
export const historyQuery = z.object({ when: z.enum(['upcoming', 'past']).optional(), ...paging });
export type HistoryQuery = z.infer<typeof historyQuery>;

export const bookingInput = z.object({
  seats,
  /** Where the passenger asks to get on and off. Left out, the trip's own ends. */
  pickup: namedPoint.nullish(),
  dropoff: namedPoint.nullish(),
});
export type BookingInput = z.infer<typeof bookingInput>;

export const ratingInput = z.object({
  stars: z.number().int().min(1).max(5),
  comment: text(1000, 0).nullish(),
});
export type RatingInput = z.infer<typeof ratingInput>;

export const tripAlertInput = z.object({ from: namedPoint, to: namedPoint, ...whenWanted });
export type TripAlertInput = z.infer<typeof tripAlertInput>;

export const REPORT_REASONS = ['no_show', 'unsafe_driving', 'behaviour', 'fraud', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportInput = z.object({
  tripId: id,
  /** With a booking, the report is about its other party; without, about the trip's driver. */
  bookingId: id.optional(),
  reason: z.enum(REPORT_REASONS),
  details: text(2000, 0).nullish(),
});
export type ReportInput = z.infer<typeof reportInput>;
