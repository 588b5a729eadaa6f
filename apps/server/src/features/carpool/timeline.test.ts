import { DAY_MS, HOUR_MS } from '@carpool/rules/time';
import { expect, it } from 'vitest';
import {
  book,
  bookAndAccept,
  inBenin,
  newDriver,
  on,
  publish,
  search,
  tripNotices,
} from '../../../test/carpool';
import { useCarpoolServer } from '../../../test/carpool-server';
import { refusal, type TestUser } from '../../../test/clients';

const server = useCarpoolServer();
const departMs = Date.parse(inBenin('07:00'));

async function setUp() {
  const driver = await newDriver(server);
  const [seated, waiting] = [await server.user(), await server.user()];
  const trip = await publish(driver);
  const booking = await bookAndAccept(seated, driver, trip);
  await book(waiting, trip);
  const statuses = async () => {
    const { status, requests } = await driver.api.getTrip(on(trip));
    return [status, ...requests.map((request) => request.reason ?? request.status)];
  };
  return { driver, seated, waiting, trip, booking, statuses };
}

/** As three processes would. */
async function workAt(atMs: number) {
  server.clock.set(atMs);
  await Promise.all([1, 2, 3].map(() => server.runJobs()));
}

it('reminds, expires and completes, each at its moment and once', async () => {
  const { driver, seated, waiting, statuses } = await setUp();
  await workAt(departMs - HOUR_MS - 1);
  expect(await tripNotices(seated)).toEqual(['booking_accepted']);
  await workAt(departMs - HOUR_MS);
  expect(await tripNotices(seated)).toEqual(['booking_accepted', 'trip_reminder']);
  await workAt(departMs);
  expect(await statuses()).toEqual(['open', 'accepted', 'pending']);
  await workAt(departMs + 1);
  expect(await statuses()).toEqual(['open', 'accepted', 'expired']);
  await workAt(departMs + 12 * HOUR_MS - 1);
  expect(await statuses()).toEqual(['open', 'accepted', 'expired']);
  await workAt(departMs + 12 * HOUR_MS);
  expect(await statuses()).toEqual(['done', 'completed', 'expired']);

  await workAt(departMs + DAY_MS);
  expect(await Promise.all([driver, seated, waiting].map(tripNotices))).toEqual([
    ['booking_requested', 'booking_requested', 'trip_reminder'],
    ['booking_accepted', 'trip_reminder', 'rate_trip'],
    ['booking_expired'],
  ]);
});

it('catches up after downtime without a stale reminder, and follows a moved departure', async () => {
  const { driver, seated, waiting, statuses } = await setUp();
  const moved = await publish(driver);
  await driver.api.updateTrip({ ...on(moved), body: { departAt: inBenin('07:00', '2027-01-12') } });
  const later = await server.user();
  await bookAndAccept(later, driver, moved);

  await workAt(Date.parse(inBenin('06:30', '2027-01-12')));
  expect(await statuses()).toEqual(['done', 'completed', 'expired']);
  expect(await Promise.all([seated, waiting, later].map(tripNotices))).toEqual([
    ['booking_accepted', 'rate_trip'],
    ['booking_expired'],
    ['booking_accepted', 'trip_reminder'],
  ]);
});

it("lets a completed booking be rated once, and shows the driver's average", async () => {
  const { driver, seated, waiting, trip, booking } = await setUp();
  const third = await server.user();
  const other = await bookAndAccept(third, driver, trip);
  await publish(driver, { departAt: inBenin('07:00', '2027-01-12') });
  const rate = (by: TestUser, target: { id: string }, stars: number, comment?: string) =>
    by.api.rateBooking({ ...on(target), body: { stars, comment } });
  expect(await refusal(rate(seated, booking, 5))).toBe('not_completed');

  await workAt(departMs + 12 * HOUR_MS);
  const expired = (await waiting.api.listBookings()).items[0]!;
  const refused = [
    rate(waiting, expired, 5),
    rate(waiting, booking, 5),
    rate(driver, booking, 5),
    rate(seated, booking, 6),
  ];
  expect(await Promise.all(refused.map(refusal))).toEqual([
    'not_completed',
    'not_found',
    'forbidden',
    'invalid_input',
  ]);
  const atOnce = [
    rate(seated, booking, 5, 'Ponctuel'),
    rate(seated, booking, 5, 'Ponctuel'),
    rate(third, other, 2),
  ];
  expect((await Promise.all(atOnce.map(refusal))).sort()).toEqual([
    'accepted',
    'accepted',
    'already_rated',
  ]);

  const score = { ratingAvg: 3.5, ratingCount: 2 };
  expect(await driver.api.getMe()).toMatchObject(score);
  const found = await search(server.api, undefined, undefined, { date: '2027-01-12' });
  expect(found.items).toMatchObject([{ driver: score }]);
  expect((await seated.api.getBooking(on(booking))).rating).toMatchObject({
    stars: 5,
    comment: 'Ponctuel',
  });
  const page = await server.api.listDriverReviews({ ...on(trip), query: { limit: 1 } });
  const rest = await server.api.listDriverReviews({
    ...on(trip),
    query: { cursor: page.nextCursor },
  });
  expect([...page.items, ...rest.items].map(({ stars }) => stars).sort()).toEqual([2, 5]);
});
