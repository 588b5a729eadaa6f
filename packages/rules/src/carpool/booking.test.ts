import { expect, it } from 'vitest';
import { HOUR_MS } from '../time';
import { actionProblem, bookingProblem, contactIsVisible, firstNameOf } from './booking';

const departAt = '2027-01-08T06:00:00Z';
const departMs = Date.parse(departAt);
const trip = { driverId: 'driver', departAt, status: 'open' as const, seatsTotal: 3, seatsLeft: 2 };

it.each([
  [{}, 0, null],
  [{}, 1, 'trip_departed'],
  [{ seats: 3 }, 0, 'not_enough_seats'],
  [{ passengerId: 'driver' }, 0, 'own_trip'],
  [{ hasActiveBooking: true }, 0, 'already_booked'],
])('a request %j, %i ms after departure, gives %s', (change, lateMs, problem) => {
  const request = { passengerId: 'passenger', seats: 2, hasActiveBooking: false, ...change };
  expect(bookingProblem(trip, request, departMs + lateMs)).toBe(problem);
});

it.each([
  ['accept', 'pending', 2, 0, null],
  ['accept', 'pending', 3, 0, 'not_enough_seats'],
  ['accept', 'pending', 1, 1, 'trip_departed'],
  ['accept', 'declined', 1, 0, 'booking_closed'],
  ['accept', 'cancelled', 1, 0, 'booking_closed'],
  ['decline', 'pending', 3, 0, null],
  ['decline', 'accepted', 1, 0, null],
  ['cancel', 'accepted', 1, 0, null],
  ['cancel', 'accepted', 1, 1, 'trip_departed'],
  ['cancel', 'declined', 1, 0, 'booking_closed'],
] as const)(
  '%s on %s for %i seats, %i ms late, gives %s',
  (action, status, seats, late, problem) => {
    expect(actionProblem(action, { status, seats }, trip, departMs + late)).toBe(problem);
  },
);

it.each([
  ['pending', -1, false],
  ['accepted', -1, true],
  ['declined', -1, false],
  ['cancelled', -1, false],
  ['completed', 59.99, true],
  ['completed', 60, false],
  ['accepted', 60, false],
] as const)(
  'a booking that is %s, %f h after departure, shows contacts: %s',
  (status, h, shown) => {
    expect(contactIsVisible(status, departAt, departMs + h * HOUR_MS)).toBe(shown);
  },
);

it.each([
  ['Afi Mensah', 'Afi'],
  ['Jean-Marc\u00a0Dossou', 'Jean-Marc'],
  [null, null],
])('strangers see %s as %s', (name, shown) => {
  expect(firstNameOf(name)).toBe(shown);
});
