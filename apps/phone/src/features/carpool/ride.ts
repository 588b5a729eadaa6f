import type { BookingInput } from '@carpool/contract/carpool/inputs';
import type { TimedPoint, Trip } from '@carpool/contract/carpool/schemas';
import { courseOf } from '@carpool/rules/carpool/course';
import { journeyBetween, matchCourse } from '@carpool/rules/carpool/match';
import { itineraryOf, type LocatedPoint } from '@carpool/rules/carpool/planning';
import { isSamePlace, pointsOf, type NamedPoint } from '@carpool/rules/carpool/trip';
import { distanceM, toPoint } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import { toIso } from '@carpool/rules/time';

/** A smaller gap is within the error of a town's own position. */
export const WORTH_TELLING_M = 300;

/** Two maps may put the centre of one town this far apart. */
export const SAME_TOWN_M = 5000;

/** What a passenger is about to ask for. */
export interface Ride {
  pickup: LocatedPoint;
  dropoff: LocatedPoint;
  seats: number;
}

/** What can be asked of this trip. A town that the trip itself names is no special request. */
export function rideOn(trip: Trip, wanted: Partial<Ride>): Ride {
  const { from, stops, to } = itineraryOf(trip);
  const own = (point: LocatedPoint): LocatedPoint =>
    [from, ...stops, to].find(
      (each) => each.label === point.label && distanceM(each, point) < SAME_TOWN_M,
    ) ?? point;
  const seats = Math.max(1, Math.min(Math.trunc(wanted.seats || 1), trip.seatsLeft));
  return { pickup: own(wanted.pickup ?? from), dropoff: own(wanted.dropoff ?? to), seats };
}

/** One end of a ride, with when the trip would come nearest to it and how near. */
export type Passing = TimedPoint & { gapM: number };

/** The pick-up and the drop-off, or null if the trip does not serve the ride. */
export function estimateRide(
  trip: Trip,
  pickup: LocatedPoint,
  dropoff: LocatedPoint,
): [Passing, Passing] | null {
  const geometry = decodePolyline(trip.polyline);
  let vertex = 0;
  const points = pointsOf(itineraryOf(trip)).map((point, index) => {
    const gaps = geometry.slice(vertex).map((each) => distanceM(point, toPoint(each)));
    if (index > 0) vertex += gaps.indexOf(gaps.reduce((least, gap) => Math.min(least, gap)));
    return { ...point, vertex };
  });
  const course = courseOf(points, {
    kind: trip.routeKind,
    geometry,
    durationMin: trip.durationMin,
  });
  const match = matchCourse(course, journeyBetween(pickup, dropoff));
  if (!match) return null;
  const after = (delayMs: number): string => toIso(Date.parse(trip.departAt) + delayMs);
  return [
    { ...pickup, at: after(match.pickupDelayMs), gapM: match.pickup.gapM },
    { ...dropoff, at: after(match.dropoffDelayMs), gapM: match.dropoff.gapM },
  ];
}

/** A point is only a request to the driver where it differs from the trip's own end. */
export function toBookingInput(trip: Trip, { pickup, dropoff, seats }: Ride): BookingInput {
  const { from, to } = itineraryOf(trip);
  const unless = (end: NamedPoint, { label, lat, lng }: NamedPoint): NamedPoint | null =>
    isSamePlace(end, { lat, lng }) ? null : { label, lat, lng };
  return { seats, pickup: unless(from, pickup), dropoff: unless(to, dropoff) };
}
