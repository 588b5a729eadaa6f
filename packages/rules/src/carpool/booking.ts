import { HOUR_MS } from '../time';
import { closedProblem, DONE_AFTER_MS, type ClosedProblem, type TripState } from './trip';

export const BOOKING_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
  'completed',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Why a booking was declined or cancelled. */
export const BOOKING_REASONS = [
  'by_driver',
  'full',
  'by_passenger',
  'expired',
  'trip_cancelled',
  'trip_changed',
] as const;
export type BookingReason = (typeof BOOKING_REASONS)[number];

export const ACTIVE_STATUSES = ['pending', 'accepted'] as const;
const CONTACT_AFTER_COMPLETION_MS = 48 * HOUR_MS;

export interface BookingState {
  status: BookingStatus;
  seats: number;
}

export const isActive = (status: BookingStatus): boolean =>
  status === 'pending' || status === 'accepted';

/** Whether the two sides agreed to travel together, and neither has withdrawn. */
export const isAgreed = (status: BookingStatus): boolean =>
  status === 'accepted' || status === 'completed';

/** A pending request holds no seat. */
export const seatsHeld = ({ status, seats }: BookingState): number =>
  isAgreed(status) ? seats : 0;

export function bookingProblem(
  trip: TripState & { driverId: string | null },
  request: { passengerId: string | null; seats: number; hasActiveBooking: boolean },
  nowMs: number,
): ClosedProblem | 'own_trip' | 'already_booked' | 'not_enough_seats' | null {
  const closed = closedProblem(trip, nowMs);
  if (closed) return closed;
  if (request.passengerId === trip.driverId) return 'own_trip';
  if (request.hasActiveBooking) return 'already_booked';
  return request.seats > trip.seatsLeft ? 'not_enough_seats' : null;
}

export type Party = 'driver' | 'passenger';

export const BOOKING_ACTIONS = {
  accept: { by: 'driver', status: 'accepted', reason: null },
  decline: { by: 'driver', status: 'declined', reason: 'by_driver' },
  cancel: { by: 'passenger', status: 'cancelled', reason: 'by_passenger' },
} as const satisfies Record<
  string,
  { by: Party; status: BookingStatus; reason: BookingReason | null }
>;
export type BookingAction = keyof typeof BOOKING_ACTIONS;

/** Why an action cannot change a booking. Accepted bookings can still be declined or cancelled. */
export function actionProblem(
  action: BookingAction,
  booking: BookingState,
  trip: TripState,
  nowMs: number,
): ClosedProblem | 'booking_closed' | 'not_enough_seats' | null {
  const closed = closedProblem(trip, nowMs);
  if (closed) return closed;
  if (!isActive(booking.status)) return 'booking_closed';
  const fits = booking.seats <= trip.seatsLeft + seatsHeld(booking);
  return action === 'accept' && !fits ? 'not_enough_seats' : null;
}

/** Whether the two sides see each other's number and full name, and the passenger the plate. */
export function contactIsVisible(status: BookingStatus, departAt: string, nowMs: number): boolean {
  const untilMs = Date.parse(departAt) + DONE_AFTER_MS + CONTACT_AFTER_COMPLETION_MS;
  return isAgreed(status) && nowMs < untilMs;
}

/** Someone can only fail to turn up for a ride that was agreed and is due. */
export const canReportNoShow = (status: BookingStatus, departAt: string, nowMs: number): boolean =>
  isAgreed(status) && nowMs > Date.parse(departAt);

/** All that strangers see of a name. */
export const firstNameOf = (displayName: string | null): string | null =>
  displayName?.trim().split(/\s/, 1)[0] || null;
