import { HOUR_MS } from '@carpool/rules/time';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  book,
  bookAndAccept,
  COTONOU,
  idsOf,
  inBenin,
  newDriver,
  on,
  PARAKOU,
  publish,
  search,
  tripInput,
  tripNotices,
} from '../../../test/carpool';
import { refusal, signInAt } from '../../../test/clients';
import { makeDriver } from '../../../test/drivers';
import { createStation, makeManager, serviceAt, setStock } from '../../../test/places';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

/** The tables, whichever feature owns them, in which any of the words occurs. */
async function tablesWith(words: string[]): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(
    server.db,
  );
  const found = [];
  for (const { name } of rows) {
    const patterns = words.map((word) => `%${word}%`);
    const hits =
      await sql`select from ${sql.table(name)} r where r::text like any(${patterns})`.execute(
        server.db,
      );
    if (hits.rows.length > 0) found.push(name);
  }
  return found;
}

it("leaves no trace of the account, and other people's history intact", async () => {
  const admin = await server.admin();
  const me = await makeDriver(await signInAt(server.url, { name: 'Leaver Mine' }), admin, {
    plate: 'MINE 1',
  });
  const [driver, passenger] = [await newDriver(server), await server.user()];
  const home = { ...COTONOU, label: 'Mine, at home' };
  const later = { departAt: inBenin('07:00', '2027-01-12') };
  const searchLater = () => search(server.api, COTONOU, PARAKOU, { date: '2027-01-12' });

  const drove = await publish(me, { meetingPoint: 'Mine, the gate' });
  const carried = await bookAndAccept(passenger, me, drove);
  const rode = await bookAndAccept(me, driver, await publish(driver), { pickup: home });
  server.clock.set(Date.parse(drove.departAt) + 12 * HOUR_MS);
  await server.runJobs();
  await me.api.rateBooking({ ...on(rode), body: { stars: 4, comment: 'Mine, a comment' } });
  await passenger.api.rateBooking({
    ...on(carried),
    body: { stars: 5, comment: 'Thanks, Leaver' },
  });
  await passenger.api.createReport({ body: { tripId: drove.id, reason: 'other' } });

  const promised = await bookAndAccept(passenger, me, await publish(me, later));
  const theirs = await publish(driver, later);
  await bookAndAccept(me, driver, theirs, { seats: 3 });
  await me.api.createTrip({
    headers: { 'idempotency-key': 'k' },
    body: tripInput(me, { ...later, from: home }),
  });
  await me.api.createTripAlert({ body: { from: home, to: PARAKOU, date: '2027-01-20' } });
  await me.api.registerPushToken({ body: { token: 'ExpoPushToken[Mine]', language: 'fr' } });
  await me.api.sendContactMessage({ body: { subject: 'Mine', body: 'Hello' } });
  const [station, other] = [
    await createStation(admin),
    await createStation(admin, { name: 'B', lat: 7 }),
  ];
  await setStock(await makeManager(admin, me, station), station, 'diesel', 'out_of_stock');
  await me.api.setStockAlert({ params: serviceAt(station, 'diesel') });
  await makeManager(admin, me, other);
  await admin.api.unlinkManager({ params: { id: other.id, userId: me.id } });
  await me.api.claimPlace({ ...on(other), body: { note: 'Mine' } });

  const traces = [me.id, me.phone.slice(4), me.vehicle.id, 'Leaver', 'Mine', 'MINE'];
  expect((await tablesWith(traces)).length).toBeGreaterThanOrEqual(17);
  const socket = await server.live({ token: me.token });
  await me.api.deleteMe();

  await socket.next('signed_out');
  expect(await refusal(me.api.getMe())).toBe('unauthenticated');
  expect(await tablesWith(traces)).toEqual([]);
  expect(await server.platform.files.list('documents')).toHaveLength(1);

  expect((await tripNotices(passenger)).at(-1)).toBe('trip_cancelled');
  expect((await tripNotices(driver)).at(-1)).toBe('booking_cancelled');
  expect((await searchLater()).items).toMatchObject([{ id: theirs.id, seatsLeft: 3 }]);
  const anonymous = { driverId: null, driver: { firstName: null }, vehicle: { model: 'Corolla' } };
  expect((await passenger.api.listBookings()).items).toMatchObject([
    { id: promised.id, status: 'cancelled', trip: { ...anonymous, status: 'cancelled' } },
    {
      id: carried.id,
      status: 'completed',
      contact: null,
      plate: null,
      rating: { stars: 5 },
      trip: anonymous,
    },
  ]);
  expect(await driver.api.getBooking(on(rode))).toMatchObject({
    status: 'completed',
    passengerId: null,
    contact: null,
  });
  expect(await driver.api.getMe()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect((await admin.api.listReports()).items).toMatchObject([{ reported: null }]);
  const unlinked = await admin.api.listAuditEntries({ query: { action: 'unlinkManager' } });
  expect(unlinked.items).toHaveLength(1);
  expect((await signInAt(server.url, { phone: me.phone })).id).not.toBe(me.id);
});

it('leaves nothing behind when the account publishes and books as it is deleted', async () => {
  const [me, driver] = [await newDriver(server), await newDriver(server)];
  const [mine, theirs] = [await publish(me), await publish(driver)];
  const pending = await book(me, await publish(driver));
  const racing = [
    publish(me),
    book(me, theirs),
    book(driver, mine),
    driver.api.acceptBooking(on(pending)),
    me.api.deleteMe(),
    publish(me),
  ];
  expect(await Promise.all(racing.map(refusal))).not.toContain('internal');

  const { items } = await search(server.api);
  expect(items.map(({ driverId, seatsLeft }) => [driverId, seatsLeft])).toEqual(
    Array(2).fill([driver.id, 3]),
  );
  const active = server.db
    .selectFrom('bookings')
    .select('id')
    .where('status', 'in', ['pending', 'accepted']);
  expect(idsOf({ items: await active.execute() })).toEqual([]);
});
