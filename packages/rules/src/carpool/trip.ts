import { distanceM, type Point } from '../geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

export const TRIP_STATUSES = ['open', 'full', 'cancelled', 'done'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const PRICE_XOF = { min: 100, max: 50_000 } as const;
export const MAX_STOPS = 5;
const MIN_NOTICE_MS = 30 * MINUTE_MS;
export const MAX_DAYS_AHEAD = 366;
export const DONE_AFTER_MS = 12 * HOUR_MS;
/** Two pins closer than this are the same place. */
const SAME_PLACE_M = 100;

export interface NamedPoint extends Point {
  label: string;
}

export interface Itinerary {
  from: NamedPoint;
  to: NamedPoint;
  stops: NamedPoint[];
}

/** What a driver decides about a trip. */
export interface TripPlan extends Itinerary {
  departAt: string;
  seatsTotal: number;
  priceXof: number;
}

export interface TripState {
  status: TripStatus;
  departAt: string;
  seatsTotal: number;
  seatsLeft: number;
}

export const pointsOf = ({ from, stops, to }: Itinerary): NamedPoint[] => [from, ...stops, to];

export const isSamePlace = (a: Point, b: Point): boolean => distanceM(a, b) < SAME_PLACE_M;

/** A vehicle's seats include the driver's. */
export const passengerSeats = (vehicleSeats: number): number => vehicleSeats - 1;

export const seatsTaken = (trip: TripState): number => trip.seatsTotal - trip.seatsLeft;

export const statusForSeats = (seatsLeft: number): TripStatus => (seatsLeft > 0 ? 'open' : 'full');

export function departureProblem(
  departAt: string,
  nowMs: number,
): 'departure_too_soon' | 'departure_too_far' | null {
  const noticeMs = Date.parse(departAt) - nowMs;
  if (noticeMs < MIN_NOTICE_MS) return 'departure_too_soon';
  return noticeMs > MAX_DAYS_AHEAD * DAY_MS ? 'departure_too_far' : null;
}

export function planProblem(
  plan: Pick<TripPlan, 'from' | 'to' | 'seatsTotal'>,
  vehicleSeats: number,
): 'same_place' | 'too_many_seats' | null {
  if (isSamePlace(plan.from, plan.to)) return 'same_place';
  return plan.seatsTotal > passengerSeats(vehicleSeats) ? 'too_many_seats' : null;
}

export type ClosedProblem = 'trip_cancelled' | 'trip_departed';

/** Why nothing about a trip can change any more. The departure minute itself still counts. */
export function closedProblem(
  trip: Pick<TripState, 'status' | 'departAt'>,
  nowMs: number,
): ClosedProblem | null {
  if (trip.status === 'cancelled') return 'trip_cancelled';
  return trip.status === 'done' || nowMs > Date.parse(trip.departAt) ? 'trip_departed' : null;
}

/** Accepted passengers rely on the route, the time and the price. */
const termsAreLocked = (trip: TripState): boolean => seatsTaken(trip) > 0;

export function routeChanges(before: Itinerary, after: Itinerary): boolean {
  const key = (itinerary: Itinerary): string =>
    JSON.stringify(pointsOf(itinerary).map(({ label, lat, lng }) => [label, lat, lng]));
  return key(before) !== key(after);
}

const timeChanges = (before: TripPlan, after: TripPlan): boolean =>
  Date.parse(before.departAt) !== Date.parse(after.departAt);

/** A form sends every field back, so a value that is merely repeated is no change. */
export const termsChange = (before: TripPlan, after: TripPlan): boolean =>
  routeChanges(before, after) || timeChanges(before, after) || before.priceXof !== after.priceXof;

export function editProblem(
  trip: TripPlan & TripState,
  edited: TripPlan,
  nowMs: number,
): ClosedProblem | 'trip_locked' | 'seats_below_taken' | ReturnType<typeof departureProblem> {
  const closed = closedProblem(trip, nowMs);
  if (closed) return closed;
  if (termsAreLocked(trip) && termsChange(trip, edited)) return 'trip_locked';
  if (edited.seatsTotal < seatsTaken(trip)) return 'seats_below_taken';
  return timeChanges(trip, edited) ? departureProblem(edited.departAt, nowMs) : null;
}
