import type { Trip, TripBooking } from '@carpool/contract/carpool/schemas';
import { encodePolyline } from '@carpool/rules/polyline';
import { DAY_MS, toIso } from '@carpool/rules/time';

export const anId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** Far enough ahead to be open whenever the tests run. */
export const TRIP_DAY = toIso(Date.now() + 10 * DAY_MS).slice(0, 10);

/** Cotonou at 07:00 to Lomé, where clocks are an hour behind, three hours later. */
export const aTrip = (changes: Partial<Trip> = {}): Trip => ({
  id: anId(10),
  driverId: anId(2),
  vehicleId: anId(20),
  fromLabel: 'Cotonou',
  fromLat: 6.3654,
  fromLng: 2.4183,
  fromCountry: 'BJ',
  toLabel: 'Lomé',
  toLat: 6.1375,
  toLng: 1.2123,
  toCountry: 'TG',
  stops: [],
  departAt: `${TRIP_DAY}T06:00:00.000Z`,
  seatsTotal: 3,
  seatsLeft: 3,
  priceXof: 3000,
  status: 'open',
  distanceKm: 154,
  durationMin: 180,
  routeKind: 'road',
  driver: { firstName: 'Driver', ratingAvg: null, ratingCount: 0 },
  vehicle: { make: 'Toyota', model: 'Corolla', colour: 'Grey' },
  sample: false,
  meetingPoint: null,
  requests: [],
  myBooking: null,
  polyline: encodePolyline([
    [2.4183, 6.3654],
    [1.2123, 6.1375],
  ]),
  ...changes,
});

export const aBooking = (changes: Partial<TripBooking> = {}): TripBooking => ({
  id: anId(30),
  tripId: anId(10),
  passengerId: anId(3),
  passenger: { firstName: 'Passenger' },
  seats: 1,
  status: 'pending',
  reason: null,
  pickup: null,
  dropoff: null,
  contact: null,
  plate: null,
  rating: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...changes,
});
