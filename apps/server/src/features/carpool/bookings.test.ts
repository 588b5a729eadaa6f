import { CARPOOL_LIMITS } from '@carpool/contract/carpool/limits';
import { HOUR_MS } from '@carpool/rules/time';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  AFLAO,
  BOHICON,
  book,
  bookAndAccept,
  CALAVI,
  idsOf,
  inBenin,
  LOME,
  newDriver,
  on,
  publish,
  search,
  tripNotices,
} from '../../../test/carpool';
import { useCarpoolServer } from '../../../test/carpool-server';
import { refusal } from '../../../test/clients';

const server = useCarpoolServer();

async function setUp(changes = {}) {
  const driver = await newDriver(server);
  const [first, second] = [await server.user(), await server.user()];
  return { driver, first, second, trip: await publish(driver, { seatsTotal: 2, ...changes }) };
}

it('fills a trip on acceptance, hides it, and reopens it when the seats return', async () => {
  const { driver, first, trip } = await setUp();
  const driving = await server.live({ token: driver.token });
  const watching = await server.live({ topics: [`trip:${trip.id}`] });

  for (const giveBack of [first.api.cancelBooking, driver.api.declineBooking]) {
    const booking = await book(first, trip, { seats: 2 });
    expect(booking).toMatchObject({ status: 'pending', trip: { seatsLeft: 2 } });
    expect(await driving.next('booking_changed')).toMatchObject({ bookingId: booking.id });

    const accepted = await driver.api.acceptBooking(on(booking));
    expect(accepted).toMatchObject({ status: 'accepted', trip: { seatsLeft: 0, status: 'full' } });
    expect(await watching.next('trip_changed')).toMatchObject({ seatsLeft: 0, status: 'full' });
    expect((await search(server.api)).items).toEqual([]);

    const returned = await giveBack(on(booking));
    expect(returned.trip).toMatchObject({ seatsLeft: 2, status: 'open' });
    expect(await giveBack(on(booking))).toEqual(returned);
    expect(await watching.next('trip_changed')).toMatchObject({ seatsLeft: 2, status: 'open' });
    expect(idsOf(await search(server.api))).toEqual([trip.id]);
    expect(await refusal(driver.api.acceptBooking(on(booking)))).toBe('booking_closed');
    for (const status of ['accepted', returned.status]) {
      expect(await driving.next('booking_changed')).toMatchObject({ status });
    }
  }
  expect(await tripNotices(driver)).toEqual([
    'booking_requested',
    'booking_cancelled',
    'booking_requested',
  ]);
  expect(await tripNotices(first)).toEqual([
    'booking_accepted',
    'booking_accepted',
    'booking_declined',
  ]);
});

it('accepts exactly one of two requests that do not both fit, and a repeat changes nothing', async () => {
  const { driver, first, second, trip } = await setUp();
  const requests = [await book(first, trip, { seats: 2 }), await book(second, trip)];
  const results = await Promise.all(
    requests.map((one) => refusal(driver.api.acceptBooking(on(one)))),
  );
  expect([...results].sort()).toEqual(['accepted', 'booking_closed']);

  const won = results.indexOf('accepted');
  const state = await driver.api.getTrip(on(trip));
  expect(state.seatsLeft).toBe(2 - requests[won]!.seats);
  expect(state.requests[1 - won]).toMatchObject({ status: 'declined', reason: 'full' });
  await driver.api.acceptBooking(on(requests[won]!));
  expect(await driver.api.getTrip(on(trip))).toEqual(state);
  const notices = [await tripNotices(first), await tripNotices(second)];
  expect([notices[won], notices[1 - won]]).toEqual([['booking_accepted'], ['booking_full']]);
});

it("refuses one's own trip, too many seats, a second booking and the wrong party", async () => {
  const { driver, first, second, trip } = await setUp();
  expect(await refusal(book(driver, trip))).toBe('own_trip');
  expect(await refusal(book(first, trip, { seats: 3 }))).toBe('not_enough_seats');
  expect(await refusal(book(first, driver))).toBe('not_found');
  const twice = await Promise.all([1, 2].map(() => refusal(book(first, trip))));
  expect(twice.sort()).toEqual(['accepted', 'already_booked']);

  const booking = on((await first.api.getTrip(on(trip))).myBooking!);
  expect(await refusal(first.api.acceptBooking(booking))).toBe('forbidden');
  expect(await refusal(first.api.declineBooking(booking))).toBe('forbidden');
  expect(await refusal(driver.api.cancelBooking(booking))).toBe('forbidden');
  const { getBooking, acceptBooking, declineBooking, cancelBooking } = second.api;
  for (const call of [getBooking, acceptBooking, declineBooking, cancelBooking]) {
    expect(await refusal(call(booking))).toBe('not_found');
  }
});

it('lets a passenger cancel up to the departure, and nothing change after it', async () => {
  const { driver, first, second, trip } = await setUp({ seatsTotal: 4 });
  const third = await server.user();
  const early = await bookAndAccept(first, driver, trip);
  const late = await bookAndAccept(second, driver, trip);
  const pending = await book(third, trip);
  server.clock.set(trip.departAt);
  expect((await first.api.cancelBooking(on(early))).status).toBe('cancelled');

  server.clock.advance(1);
  const calls = [
    book(first, trip),
    second.api.cancelBooking(on(late)),
    driver.api.declineBooking(on(late)),
    driver.api.acceptBooking(on(pending)),
    driver.api.cancelTrip(on(trip)),
  ];
  expect(await Promise.all(calls.map(refusal))).toEqual(Array(5).fill('trip_departed'));
});

it('shows the driver the requested pick-up, if the trip serves it', async () => {
  const { driver, first, trip } = await setUp({ stops: [CALAVI, BOHICON] });
  expect(await refusal(book(first, trip, { pickup: BOHICON, dropoff: CALAVI }))).toBe('off_route');
  expect(await refusal(book(first, trip, { pickup: LOME }))).toBe('off_route');
  expect(await refusal(book(first, trip, { dropoff: AFLAO }))).toBe('outside_countries');
  await book(first, trip, { pickup: BOHICON });

  const at = trip.stops[1]!.at;
  expect((await driver.api.listMyTrips()).items).toMatchObject([
    { requests: [{ pickup: { ...BOHICON, at }, dropoff: null }] },
  ]);
  const [notice] = (await driver.api.listNotifications()).items;
  expect(notice).toMatchObject({ role: 'driver', fromLabel: 'Bohicon', toLabel: 'Parakou', at });
});

it('makes no second booking from a retry, even once the first was declined', async () => {
  const { driver, first, trip } = await setUp();
  const send = (target = trip) =>
    first.api.createBooking({
      ...on(target),
      headers: { 'idempotency-key': 'k' },
      body: { seats: 1 },
    });
  const [booking, retry] = await Promise.all([send(), send()]);
  expect(retry).toEqual(booking);
  await driver.api.declineBooking(on(booking));
  expect(await send()).toMatchObject({ id: booking.id, status: 'declined' });
  expect(await refusal(send(await publish(driver)))).toBe('idempotency_key_reused');
  expect(idsOf(await first.api.listBookings())).toEqual([booking.id]);
  expect(await tripNotices(driver)).toEqual(['booking_requested']);
});

it('pages upcoming and past bookings, and limits how often one may ask', async () => {
  const { driver, first, trip } = await setUp();
  const asked = [];
  for (let i = 0; i < CARPOOL_LIMITS.requestsPerPassengerAndTrip; i++) {
    asked.unshift((await first.api.cancelBooking(on(await book(first, trip)))).id);
  }
  expect(await refusal(book(first, trip))).toBe('too_many_bookings');
  const later = await book(first, await publish(driver, { departAt: inBenin('08:00') }));

  server.clock.set(Date.parse(trip.departAt) + 12 * HOUR_MS);
  const list = first.api.listBookings;
  expect(idsOf(await list({ query: { when: 'upcoming' } }))).toEqual([later.id]);
  const page = await list({ query: { when: 'past', limit: 15 } });
  const rest = await list({ query: { when: 'past', cursor: page.nextCursor } });
  expect([...idsOf(page), ...idsOf(rest)]).toEqual(asked);
  expect(await refusal(list({ query: { cursor: 'nonsense' } }))).toBe('invalid_input');
});

it("limits a passenger's active bookings, and a trip's requests", async () => {
  const { driver, first, second, trip } = await setUp();
  const { activeBookingsPerPassenger, requestsPerTrip } = CARPOOL_LIMITS;
  await sql`
    with copies as (
      insert into trips
      select (jsonb_populate_record(trips, jsonb_build_object('id', gen_random_uuid()))).*
      from trips, generate_series(2, ${activeBookingsPerPassenger}::int) returning id
    )
    insert into bookings (trip_id, passenger_id, seats, status, created_at)
    select id, ${first.id}::uuid, 1, 'pending', now() from copies
    union all
    select ${trip.id}, null, 1, 'cancelled', now() from generate_series(2, ${requestsPerTrip}::int)
  `.execute(server.db);
  await book(first, trip);
  expect(await refusal(book(second, trip))).toBe('too_many_bookings');
  const other = await publish(driver);
  expect(await refusal(book(first, other))).toBe('too_many_bookings');
  expect(await refusal(book(second, other))).toBe('accepted');
});

it('has the database itself refuse wrong seats and a second active booking', async () => {
  const { first, trip } = await setUp();
  await book(first, trip);
  const trips = server.db.updateTable('trips');
  const { tripId, passengerId, createdAt } = (await first.api.listBookings()).items[0]!;
  const attempts = [
    [trips.set({ seatsLeft: -1, status: 'cancelled', dueAt: null }), /seats_in_range/],
    [trips.set({ status: 'full' }), /full_means_no_seat/],
    [trips.set({ seatsLeft: 1 }), /total less those accepted/],
    [server.db.updateTable('bookings').set({ status: 'accepted' }), /total less those accepted/],
    [
      server.db
        .insertInto('bookings')
        .values({ tripId, passengerId, createdAt, seats: 1, status: 'pending' }),
      /one_active_booking/,
    ],
  ] as const;
  for (const [query, error] of attempts) await expect(query.execute()).rejects.toThrow(error);
});
