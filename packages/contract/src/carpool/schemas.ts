import { BOOKING_REASONS, BOOKING_STATUSES } from '@carpool/rules/carpool/booking';
import { TRIP_STATUSES } from '@carpool/rules/carpool/trip';
import { z } from 'zod';
import { country, id, lat, list, lng, timestamp } from '../shapes';
import { REPORT_REASONS } from './inputs';

const locatedPoint = z.object({ label: z.string(), lat, lng, country });

/** A place on the way, with the estimated time of passing it. */
const timedPoint = locatedPoint.extend({ at: timestamp });
export type TimedPoint = z.infer<typeof timedPoint>;

/** What anyone may know of a trip. `itineraryOf` in the rules turns its ends into points. */
export const tripSummary = z.object({
  id,
  /** Null once the account, or the vehicle, has been deleted. */
  driverId: id.nullable(),
  vehicleId: id.nullable(),
  fromLabel: z.string(),
  fromLat: lat,
  fromLng: lng,
  fromCountry: country,
  toLabel: z.string(),
  toLat: lat,
  toLng: lng,
  toCountry: country,
  stops: z.array(timedPoint),
  departAt: timestamp,
  seatsTotal: z.number().int(),
  seatsLeft: z.number().int(),
  priceXof: z.number().int(),
  status: z.enum(TRIP_STATUSES),
  distanceKm: z.number(),
  durationMin: z.number().int(),
  /** With 'straight', the distance and every time are as the crow flies. */
  routeKind: z.enum(['road', 'straight']),
  driver: z.object({
    firstName: z.string().nullable(),
    /** Null reads "New". */
    ratingAvg: z.number().nullable(),
    ratingCount: z.number().int(),
  }),
  vehicle: z.object({ make: z.string(), model: z.string(), colour: z.string() }),
  /** Made by demo mode. */
  sample: z.boolean(),
});
export type TripSummary = z.infer<typeof tripSummary>;

export const rating = z.object({
  id,
  bookingId: id,
  stars: z.number().int(),
  comment: z.string().nullable(),
  createdAt: timestamp,
});
export type Rating = z.infer<typeof rating>;

export const review = rating.omit({ bookingId: true });
export type Review = z.infer<typeof review>;

/** A booking as one of its two parties sees it, without its trip. */
const tripBooking = z.object({
  id,
  tripId: id,
  /** Null once the account has been deleted. */
  passengerId: id.nullable(),
  passenger: z.object({ firstName: z.string().nullable() }),
  seats: z.number().int(),
  status: z.enum(BOOKING_STATUSES),
  reason: z.enum(BOOKING_REASONS).nullable(),
  /** Null means the trip's own origin, or destination. */
  pickup: timedPoint.nullable(),
  dropoff: timedPoint.nullable(),
  /** The other party, from acceptance until a cancellation, a decline or 48 h after completion. */
  contact: z.object({ name: z.string().nullable(), phone: z.string() }).nullable(),
  /** For the same period as `contact`. */
  plate: z.string().nullable(),
  rating: rating.nullable(),
  createdAt: timestamp,
});
export type TripBooking = z.infer<typeof tripBooking>;

const tripWithNote = tripSummary.extend({ meetingPoint: z.string().nullable() });

export const booking = tripBooking.extend({ trip: tripWithNote });
export type Booking = z.infer<typeof booking>;

export const driverTrip = tripWithNote.extend({
  /** Every request, oldest first. Empty for anyone but the driver. */
  requests: z.array(tripBooking),
});
export type DriverTrip = z.infer<typeof driverTrip>;

export const trip = driverTrip.extend({
  /** The route, as an encoded polyline with five digits. */
  polyline: z.string(),
  /** The caller's latest booking on this trip, whatever its status. */
  myBooking: tripBooking.nullable(),
});
export type Trip = z.infer<typeof trip>;

/** Where a trip comes nearest to one end of the passenger's journey. */
const meeting = z.object({
  /** The trip's own name for the spot; null when it only passes by. */
  label: z.string().nullable(),
  gapM: z.number().int(),
  at: timestamp,
  country,
});

const foundTrip = tripSummary.extend({ pickup: meeting, dropoff: meeting });
export type FoundTrip = z.infer<typeof foundTrip>;

/** Earliest pick-up first. */
export const tripResults = list(foundTrip).extend({
  /**
   * When nothing is found: the nearest days that have trips at any hour, in calendar order. The
   * day asked for is among them if only the time window was in the way.
   */
  otherDays: z.array(z.object({ date: z.string(), count: z.number().int() })).optional(),
});
export type TripResults = z.infer<typeof tripResults>;

export const tripAlert = z.object({
  id,
  from: locatedPoint,
  to: locatedPoint,
  date: z.string(),
  timeFrom: z.string().nullable(),
  timeTo: z.string().nullable(),
});
export type TripAlert = z.infer<typeof tripAlert>;

export const REPORT_STATUSES = ['open', 'resolved'] as const;

/** Null once the account has been deleted. */
const person = z.object({ id, displayName: z.string().nullable(), phone: z.string() }).nullable();

export const report = z.object({
  id,
  reason: z.enum(REPORT_REASONS),
  details: z.string().nullable(),
  status: z.enum(REPORT_STATUSES),
  reporter: person,
  reported: person,
  reportedRole: z.enum(['driver', 'passenger']),
  /** All reports about the same person, this one included. */
  reportsAgainst: z.number().int(),
  trip: tripSummary.pick({
    id: true,
    fromLabel: true,
    fromCountry: true,
    toLabel: true,
    departAt: true,
  }),
  /** What the administrator wrote when resolving it. */
  note: z.string().nullable(),
  createdAt: timestamp,
  resolvedAt: timestamp.nullable(),
});
export type Report = z.infer<typeof report>;
