import type { Rating, TripBooking, TripSummary } from '@carpool/contract/carpool/schemas';
import { contactIsVisible, firstNameOf } from '@carpool/rules/carpool/booking';
import { toIso } from '@carpool/rules/time';
import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import { anyOf, idsOf, type BookingRow, type TripRow } from './rows';

// Rows read here hold names, numbers and plates. These functions alone decide who sees them.

export type TripWithDriver = TripRow & {
  driverName: string | null;
  driverPhone: string | null;
  ratingAvg: number | null;
  ratingCount: number | null;
};

export type BookingWithPassenger = BookingRow & {
  passengerName: string | null;
  passengerPhone: string | null;
  rating: Rating | null;
};

export interface Viewer {
  id: string | undefined;
  nowMs: number;
}

export function readTrips(
  db: Db,
  condition: Expression<SqlBool>,
  page?: { order: Expression<unknown>; limit: number },
): Promise<TripWithDriver[]> {
  const query = db
    .selectFrom('trips')
    .leftJoin('users', 'users.id', 'trips.driverId')
    .selectAll('trips')
    .select(['displayName as driverName', 'phone as driverPhone', 'ratingAvg', 'ratingCount'])
    .where(condition);
  return (page ? query.orderBy(page.order).limit(page.limit) : query).execute();
}

/** Oldest first. */
export async function readBookings(
  db: Db,
  condition: Expression<SqlBool>,
): Promise<BookingWithPassenger[]> {
  const rows = await db
    .selectFrom('bookings')
    .leftJoin('users', 'users.id', 'bookings.passengerId')
    .selectAll('bookings')
    .select(['displayName as passengerName', 'phone as passengerPhone'])
    .where(condition)
    .orderBy('position')
    .execute();
  const completed = idsOf(rows.filter(({ status }) => status === 'completed'));
  const rated = db
    .selectFrom('ratings')
    .select(['id', 'bookingId', 'stars', 'comment', 'createdAt'])
    .where('bookingId', '=', anyOf(completed));
  const ratings = completed.length > 0 ? await rated.execute() : [];
  const ratingOf = new Map(ratings.map((rating) => [rating.bookingId, rating]));
  return rows.map((row) => ({ ...row, rating: ratingOf.get(row.id) ?? null }));
}

/** Each field is named, because search sends this on without the contract's filter. */
export function toSummary(trip: TripWithDriver): TripSummary {
  const { make, model, colour } = trip.vehicle;
  return {
    id: trip.id,
    driverId: trip.driverId,
    vehicleId: trip.vehicleId,
    fromLabel: trip.fromLabel,
    fromLat: trip.fromLat,
    fromLng: trip.fromLng,
    fromCountry: trip.fromCountry,
    toLabel: trip.toLabel,
    toLat: trip.toLat,
    toLng: trip.toLng,
    toCountry: trip.toCountry,
    stops: trip.stops.map(({ delayMs, ...stop }) => ({
      ...stop,
      at: toIso(Date.parse(trip.departAt) + delayMs),
    })),
    departAt: trip.departAt,
    seatsTotal: trip.seatsTotal,
    seatsLeft: trip.seatsLeft,
    priceXof: trip.priceXof,
    status: trip.status,
    distanceKm: trip.distanceKm,
    durationMin: trip.durationMin,
    routeKind: trip.routeKind,
    driver: {
      firstName: firstNameOf(trip.driverName),
      ratingAvg: trip.ratingAvg,
      ratingCount: trip.ratingCount ?? 0,
    },
    vehicle: { make, model, colour },
    sample: trip.sample,
  };
}

/** For the booking's passenger or driver only. */
export function toTripBooking(
  { passengerName, passengerPhone, position: _, ...booking }: BookingWithPassenger,
  trip: TripWithDriver,
  viewer: Viewer,
): TripBooking {
  const visible = contactIsVisible(booking.status, trip.departAt, viewer.nowMs);
  const [name, phone] =
    viewer.id === booking.passengerId
      ? [trip.driverName, trip.driverPhone]
      : [passengerName, passengerPhone];
  return {
    ...booking,
    passenger: { firstName: firstNameOf(passengerName) },
    contact: visible && phone ? { name, phone } : null,
    plate: visible ? trip.plate : null,
  };
}
