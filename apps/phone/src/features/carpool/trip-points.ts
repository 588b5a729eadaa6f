import type { TimedPoint, TripBooking, TripSummary } from '@carpool/contract/carpool/schemas';
import { itineraryOf } from '@carpool/rules/carpool/planning';
import { isSamePlace } from '@carpool/rules/carpool/trip';
import { wallClock } from '@carpool/rules/country';
import { MINUTE_MS, toIso } from '@carpool/rules/time';
import type { Format } from '../../i18n/format';

export type RidePoint = TimedPoint & { role?: string };

/** Where and when a ride starts and ends: the passenger's own points, or else the trip's. */
export function endsOf(
  trip: TripSummary,
  booking?: Pick<TripBooking, 'pickup' | 'dropoff'>,
): [TimedPoint, TimedPoint] {
  const { from, to } = itineraryOf(trip);
  const arrival = toIso(Date.parse(trip.departAt) + trip.durationMin * MINUTE_MS);
  return [
    booking?.pickup ?? { ...from, at: trip.departAt },
    booking?.dropoff ?? { ...to, at: arrival },
  ];
}

export function timedPointsOf(trip: TripSummary): TimedPoint[] {
  const [from, to] = endsOf(trip);
  return [from, ...trip.stops, to];
}

/** A trip's points and a passenger's own, in the order that they are reached. */
export function withRide(points: TimedPoint[], ride: RidePoint[]): RidePoint[] {
  const covered = (point: TimedPoint): boolean => ride.some((each) => isSamePlace(each, point));
  const others = points.filter((point) => !covered(point));
  // The destination stays last even when a drop-off near it has the same time.
  const last = others.filter((point) => point === points.at(-1));
  return [...others.slice(0, others.length - last.length), ...ride]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .concat(last);
}

export const crossesBorder = (trip: TripSummary): boolean =>
  timedPointsOf(trip).some(({ country }) => country !== trip.fromCountry);

export const describeVehicle = ({ vehicle }: TripSummary): string =>
  `${vehicle.make} ${vehicle.model} · ${vehicle.colour}`;

/** `07:00`, or `07:00 (Benin time)` on a trip that changes zone. */
export function timeAt(
  { at, country }: Pick<TimedPoint, 'at' | 'country'>,
  trip: TripSummary,
  format: Format,
): string {
  return format.time(at, country) + (crossesBorder(trip) ? ` (${format.zone(country)})` : '');
}

/** For a message, which may be read on another day: `Cotonou → Lomé, Fri 8 Jan 07:00`. */
export function describeRide(trip: TripSummary, format: Format, booking?: TripBooking): string {
  const [from, to] = endsOf(trip, booking);
  const day = format.date(wallClock(Date.parse(from.at), from.country).date);
  return `${from.label} → ${to.label}, ${day} ${timeAt(from, trip, format)}`;
}
