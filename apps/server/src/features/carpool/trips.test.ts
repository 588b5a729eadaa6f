import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import type { TripEdit } from '@carpool/contract/carpool/inputs';
import { decodePolyline } from '@carpool/rules/polyline';
import { HOUR_MS, MINUTE_MS, toIso } from '@carpool/rules/time';
import { describe, expect, it } from 'vitest';
import {
  AFLAO,
  BOHICON,
  book,
  bookAndAccept,
  CALAVI,
  COTONOU,
  idsOf,
  inBenin,
  LOME,
  newDriver,
  on,
  PARAKOU,
  publish,
  search,
  tripInput,
  tripNotices,
} from '../../../test/carpool';
import { useCarpoolServer } from '../../../test/carpool-server';
import { refusal } from '../../../test/clients';
import { uploadDocument, VEHICLE } from '../../../test/drivers';
import { START_MS } from '../../../test/server';

const server = useCarpoolServer();
const hourly = (count: number, firstHour = 1) =>
  Array.from({ length: count }, (_, i) => toIso(START_MS + (firstHour + i) * HOUR_MS));

describe('publishing', () => {
  it('takes an approved licence, and makes no trip without one', async () => {
    const [user, admin] = [await server.user({ name: 'Koffi Test' }), await server.admin()];
    const licence = await uploadDocument(user);
    const driver = { ...user, licence, vehicle: await user.api.createVehicle({ body: VEHICLE }) };
    expect(await refusal(publish(driver))).toBe('licence_required');
    expect((await driver.api.listMyTrips()).items).toEqual([]);

    await admin.api.reviewDocument({ ...on(licence), body: { status: 'approved' } });
    const trip = await publish(driver, {
      to: LOME,
      stops: [CALAVI],
      meetingPoint: ' Étoile Rouge ',
    });
    expect(trip).toMatchObject({
      fromLabel: 'Cotonou',
      fromCountry: 'BJ',
      toCountry: 'TG',
      stops: [{ ...CALAVI, country: 'BJ', at: inBenin('07:14') }],
      status: 'open',
      seatsLeft: 3,
      distanceKm: 142.6,
      durationMin: 171,
      routeKind: 'straight',
      meetingPoint: 'Étoile Rouge',
      driver: { firstName: 'Koffi', ratingAvg: null, ratingCount: 0 },
      vehicle: { make: 'Toyota', model: 'Corolla', colour: 'Gris' },
    });
    expect(decodePolyline(trip.polyline)).toHaveLength(3);
    expect(await server.api.getTrip(on(trip))).toEqual(trip);
  });

  it('checks the places, the time, the price, the seats and the vehicle', async () => {
    const [driver, other] = [await newDriver(server), await newDriver(server)];
    const cases: [TripEdit, string][] = [
      [{ from: AFLAO }, 'outside_countries'],
      [{ to: AFLAO }, 'outside_countries'],
      [{ stops: [AFLAO] }, 'outside_countries'],
      [{ to: COTONOU }, 'same_place'],
      [{ stops: Array(6).fill(CALAVI) }, 'invalid_input'],
      [{ stops: Array(5).fill(CALAVI) }, 'accepted'],
      [{ departAt: toIso(START_MS + 30 * MINUTE_MS - 1) }, 'departure_too_soon'],
      [{ departAt: toIso(START_MS + 30 * MINUTE_MS) }, 'accepted'],
      [{ departAt: '2027-01-09T07:00:00+01:00' }, 'accepted'],
      [{ departAt: '2029-01-01T00:00:00Z' }, 'departure_too_far'],
      [{ priceXof: 99 }, 'invalid_input'],
      [{ priceXof: 100 }, 'accepted'],
      [{ priceXof: 50_000 }, 'accepted'],
      [{ priceXof: 50_001 }, 'invalid_input'],
      [{ seatsTotal: 0 }, 'invalid_input'],
      [{ seatsTotal: 4 }, 'accepted'],
      [{ seatsTotal: 5 }, 'too_many_seats'],
      [{ vehicleId: other.vehicle.id }, 'not_found'],
    ];
    for (const [change, expected] of cases) {
      expect([change, await refusal(publish(driver, change))]).toEqual([change, expected]);
    }
    expect((await driver.api.listMyTrips()).items).toHaveLength(6);
  });

  it('makes one trip however often a request is retried, even too late to publish it', async () => {
    const [driver, other] = [await newDriver(server), await newDriver(server)];
    const send = (by = driver, changes = {}) =>
      by.api.createTrip({ headers: { 'idempotency-key': 'k' }, body: tripInput(by, changes) });
    expect(await refusal(send(driver, { seatsTotal: 5 }))).toBe('too_many_seats');
    const [first, ...retries] = await Promise.all([send(), send(), send()]);
    expect((await send(other)).id).not.toBe(first.id);
    expect(await refusal(send(driver, { priceXof: 500 }))).toBe('idempotency_key_reused');

    await server.restart();
    server.clock.set(inBenin('06:45'));
    expect([...retries, await send()]).toEqual([first, first, first]);
    expect(idsOf(await driver.api.listMyTrips())).toEqual([first.id]);
  });

  it('repeats a trip on all its days or none, on one route, up to the limit', async () => {
    const driver = await newDriver(server);
    const repeat = (departAts: string[], key?: string) =>
      driver.api.createTripSeries({
        headers: { 'idempotency-key': key },
        body: { ...tripInput(driver), departAts },
      });
    expect(await refusal(repeat([...hourly(2), toIso(START_MS)]))).toBe('departure_too_soon');
    expect(await refusal(repeat([...hourly(1), ...hourly(1)]))).toBe('invalid_input');
    const series = await repeat(hourly(3), 'week');
    expect(await repeat(hourly(3), 'week')).toEqual(series);

    const first = await driver.api.listMyTrips({ query: { when: 'upcoming', limit: 2 } });
    const query = { when: 'upcoming' as const, cursor: first.nextCursor };
    expect([...idsOf(first), ...idsOf(await driver.api.listMyTrips({ query }))]).toEqual(
      idsOf(series),
    );

    for (let left = CARPOOL_LIMITS.upcomingTripsPerDriver - 3; left > 0; left -= 62) {
      await repeat(hourly(Math.min(62, left), left + 62));
    }
    expect(await refusal(publish(driver))).toBe('too_many_trips');
    expect(await server.db.selectFrom('tripRoutes').select('id').execute()).toHaveLength(1);
  });
});

describe('editing', () => {
  it('locks route, time and price once a booking is accepted', async () => {
    const driver = await newDriver(server);
    const [seated, waiting] = [await server.user(), await server.user()];
    const trip = await publish(driver, { seatsTotal: 4 });
    await bookAndAccept(seated, driver, trip, { seats: 2 });
    const pending = await book(waiting, trip, { seats: 2 });
    const edit = (body: TripEdit) => driver.api.updateTrip({ ...on(trip), body });

    const locked = [
      { priceXof: 100 },
      { to: BOHICON },
      { stops: [CALAVI] },
      { departAt: inBenin('08:00') },
    ];
    for (const change of locked) expect(await refusal(edit(change))).toBe('trip_locked');
    expect(await refusal(edit({ seatsTotal: 1 }))).toBe('seats_below_taken');
    expect(await refusal(edit({ seatsTotal: 5 }))).toBe('too_many_seats');
    expect(await refusal(seated.api.updateTrip({ ...on(trip), body: {} }))).toBe('forbidden');

    await edit(tripInput(driver, { seatsTotal: 4, meetingPoint: 'Gare' }));
    expect(await tripNotices(seated)).toEqual(['booking_accepted', 'trip_updated']);
    expect((await waiting.api.getBooking(on(pending))).status).toBe('pending');

    expect(await edit({ seatsTotal: 2 })).toMatchObject({ status: 'full', meetingPoint: 'Gare' });
    expect(await waiting.api.getBooking(on(pending))).toMatchObject({
      status: 'declined',
      reason: 'full',
    });
    expect(await edit({ seatsTotal: 3 })).toMatchObject({ status: 'open', seatsLeft: 1 });
  });

  it('cancels pending requests when the terms change, and moves the trip in search', async () => {
    const [driver, passenger] = [await newDriver(server), await server.user()];
    const trip = await publish(driver);
    for (const body of [{ priceXof: 500 }, { departAt: inBenin('09:00') }, { to: LOME }]) {
      const booking = await book(passenger, trip);
      await driver.api.updateTrip({ ...on(trip), body });
      expect(await passenger.api.getBooking(on(booking))).toMatchObject({
        status: 'cancelled',
        reason: 'trip_changed',
      });
    }
    expect(await tripNotices(passenger)).toEqual(Array(3).fill('trip_changed'));
    expect((await search(server.api, COTONOU, PARAKOU)).items).toEqual([]);
    expect((await search(server.api, COTONOU, LOME)).items).toMatchObject([
      { id: trip.id, priceXof: 500, departAt: inBenin('09:00') },
    ]);
    expect(await server.db.selectFrom('tripRoutes').select('id').execute()).toHaveLength(1);
  });
});

describe('cancelling', () => {
  it('cancels the accepted and the pending with one notice each, and leaves the declined', async () => {
    const driver = await newDriver(server);
    const passengers = [await server.user(), await server.user(), await server.user()] as const;
    const trip = await publish(driver);
    await bookAndAccept(passengers[0], driver, trip);
    await book(passengers[1], trip);
    await driver.api.declineBooking(on(await book(passengers[2], trip)));
    expect(await refusal(passengers[0].api.cancelTrip(on(trip)))).toBe('forbidden');

    const [cancelled] = await Promise.all([1, 2].map(() => driver.api.cancelTrip(on(trip))));
    expect(cancelled).toMatchObject({
      status: 'cancelled',
      requests: [
        { status: 'cancelled', reason: 'trip_cancelled' },
        { status: 'cancelled', reason: 'trip_cancelled' },
        { status: 'declined', reason: 'by_driver' },
      ],
    });
    expect(await Promise.all(passengers.map(tripNotices))).toEqual([
      ['booking_accepted', 'trip_cancelled'],
      ['trip_cancelled'],
      ['booking_declined'],
    ]);
    expect((await search(server.api)).items).toEqual([]);
    expect(await refusal(book(passengers[2], trip))).toBe('trip_cancelled');
    expect(await refusal(driver.api.updateTrip({ ...on(trip), body: {} }))).toBe('trip_cancelled');
  });

  it('follows a revoked licence, for upcoming trips only, but not a replaced one', async () => {
    const [driver, passenger] = [await newDriver(server), await server.user()];
    const gone = await publish(driver, { departAt: hourly(1)[0] });
    await uploadDocument(driver);
    const upcoming = await publish(driver);
    const empty = await publish(driver, { departAt: inBenin('06:00') });
    await bookAndAccept(passenger, driver, upcoming);
    server.clock.advance(2 * HOUR_MS);

    const admin = await server.admin();
    await admin.api.reviewDocument({
      ...on(driver.licence),
      body: { status: 'rejected', reason: 'Expired' },
    });
    expect((await driver.api.listMyTrips()).items).toMatchObject([
      { id: upcoming.id, status: 'cancelled' },
      { id: empty.id, status: 'cancelled' },
      { id: gone.id, status: 'open' },
    ]);
    expect(await tripNotices(passenger)).toEqual(['booking_accepted', 'trip_cancelled']);
    expect(await tripNotices(driver)).toEqual(['booking_requested', 'trip_withdrawn']);
    expect(await refusal(publish(driver))).toBe('licence_required');
  });
});

it('keeps the vehicle that an upcoming trip needs, and its description afterwards', async () => {
  const [driver, passenger] = [await newDriver(server), await server.user()];
  const trip = await publish(driver);
  const booking = await bookAndAccept(passenger, driver, trip);
  const change = (changes: object) =>
    driver.api.updateVehicle({ ...on(driver.vehicle), body: { ...VEHICLE, ...changes } });
  expect(await refusal(driver.api.deleteVehicle(on(driver.vehicle)))).toBe('vehicle_in_use');
  expect(await refusal(change({ seats: 3 }))).toBe('vehicle_in_use');
  await change({ seats: 4 });
  await change({ colour: 'Bleu', plate: 'CD 5678 RB' });
  expect(await tripNotices(passenger)).toEqual(['booking_accepted', 'trip_updated']);
  expect((await search(server.api)).items).toMatchObject([{ vehicle: { colour: 'Bleu' } }]);

  server.clock.set(inBenin('07:01'));
  await change({ colour: 'Rouge' });
  await driver.api.deleteVehicle(on(driver.vehicle));
  expect(await passenger.api.getBooking(on(booking))).toMatchObject({
    plate: 'CD 5678 RB',
    trip: { vehicleId: null, vehicle: { model: 'Corolla', colour: 'Bleu' } },
  });
});
