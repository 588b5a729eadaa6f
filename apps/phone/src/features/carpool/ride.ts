import type { BookingInput } from '@carpool/contract/carpool/inputs';
import type { Trip } from '@carpool/contract/carpool/schemas';
import { courseOf } from '@carpool/rules/carpool/course';
import { journeyBetween, matchCourse } from '@carpool/rules/carpool/match';
import { itineraryOf, type LocatedPoint } from '@carpool/rules/carpool/planning';
import { isSamePlace, pointsOf, type NamedPoint } from '@carpool/rules/carpool/trip';
import { distanceM, toPoint } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import { toIso } from '@carpool/rules/time';

/** A smaller gap is within the error of a town's own position. */
export const WORTH_TELLING_M = 300;

/** What a passenger is about to ask for. */
export interface Ride {
  pickup: LocatedPoint;
  dropoff: LocatedPoint;
  seats: number;
}

/** When the trip would reach the pick-up and how close, or null if it does not serve the ride. */
export function estimatePickup(
  trip: Trip,
  pickup: LocatedPoint,
  dropoff: LocatedPoint,
): { at: string; gapM: number } | null {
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
  return { at: toIso(Date.parse(trip.departAt) + match.pickupDelayMs), gapM: match.pickup.gapM };
}

/** A point is only a request to the driver where it differs from the trip's own end. */
export function toBookingInput(trip: Trip, { pickup, dropoff, seats }: Ride): BookingInput {
  const { from, to } = itineraryOf(trip);
  const unless = (end: NamedPoint, { label, lat, lng }: NamedPoint): NamedPoint | null =>
    isSamePlace(end, { lat, lng }) ? null : { label, lat, lng };
  return { seats, pickup: unless(from, pickup), dropoff: unless(to, dropoff) };
}
