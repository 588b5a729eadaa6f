import { tripResults } from '@carpool/contract/carpool/schemas';
import { returnOf } from '@carpool/rules/carpool/planning';
import { DAY_MS, HOUR_MS } from '@carpool/rules/time';
import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import {
  AFLAO,
  BOHICON,
  bookAndAccept,
  CALAVI,
  COTONOU,
  idsOf,
  inBenin,
  LOME,
  newDriver,
  PARAKOU,
  publish,
  search,
  TOMORROW,
} from '../../../test/carpool';
import { useCarpoolServer } from '../../../test/carpool-server';
import { refusal } from '../../../test/clients';
import { addSamples } from '../../cli/demo';

const server = useCarpoolServer();
const between = (timeFrom: string, timeTo: string, date = TOMORROW) => ({ date, timeFrom, timeTo });

it('filters by day and time, with both ends counted and across midnight', async () => {
  const driver = await newDriver(server);
  const at = async (time: string, date?: string) =>
    (await publish(driver, { departAt: inBenin(time, date) })).id;
  const [noon, morning, evening] = [await at('12:00'), await at('07:00'), await at('18:00')];
  const night = await at('00:30', '2027-01-10');
  const found = async (query = {}) => idsOf(await search(server.api, COTONOU, PARAKOU, query));

  expect(await found(between('06:00', '10:00'))).toEqual([morning]);
  expect(await found(between('07:00', '12:00'))).toEqual([morning, noon]);
  expect(await found(between('07:01', '11:59'))).toEqual([]);
  expect(await found(between('18:00', '01:00'))).toEqual([evening, night]);
  expect(await found()).toEqual([morning, noon, evening]);
  server.clock.set(inBenin('07:01'));
  expect(await found()).toEqual([noon, evening]);

  for (const bad of [
    { date: '2027-02-30' },
    { timeFrom: '24:00' },
    { timeTo: '6h' },
    { from: '2.4' },
  ]) {
    expect(await refusal(found(bad))).toBe('invalid_input');
  }
  expect(await refusal(search(server.api, AFLAO))).toBe('outside_countries');
});

it("reads the window on the pick-up's clocks, at the time the car gets there", async () => {
  const driver = await newDriver(server);
  // 21:30 in Lomé; 136 km on, it is 01:13 the next day in Cotonou.
  const trip = await publish(driver, {
    from: LOME,
    stops: [COTONOU],
    departAt: `${TOMORROW}T21:30:00Z`,
  });
  expect(idsOf(await search(server.api, LOME, PARAKOU, between('21:30', '21:30')))).toEqual([
    trip.id,
  ]);
  expect((await search(server.api, COTONOU, PARAKOU)).items).toEqual([]);

  const nearby = { lat: COTONOU.lat + 0.01, lng: COTONOU.lng };
  const results = await search(
    server.api,
    nearby,
    PARAKOU,
    between('01:00', '01:30', '2027-01-10'),
  );
  expect(results.items).toMatchObject([
    { pickup: { label: 'Cotonou', gapM: 1112, at: '2027-01-10T00:13:00.000Z', country: 'BJ' } },
  ]);
  expect(tripResults.parse(results)).toEqual(results);
});

it('finds a trip once between its stops, in their order only, and its return the other way', async () => {
  const driver = await newDriver(server);
  const way = { from: COTONOU, stops: [CALAVI, BOHICON], to: PARAKOU };
  const out = await publish(driver, way);
  expect(idsOf(await search(server.api, CALAVI, BOHICON))).toEqual([out.id]);
  expect((await search(server.api, BOHICON, CALAVI)).items).toEqual([]);
  const halfWay = { lat: (BOHICON.lat + PARAKOU.lat) / 2, lng: (BOHICON.lng + PARAKOU.lng) / 2 };
  expect((await search(server.api, halfWay, PARAKOU)).items).toEqual([]);

  const back = await publish(driver, returnOf(way));
  const labels = [back.fromLabel, ...back.stops.map(({ label }) => label), back.toLabel];
  expect(labels).toEqual(['Parakou', 'Bohicon', 'Calavi', 'Cotonou']);
  expect(idsOf(await search(server.api, BOHICON, CALAVI))).toEqual([back.id]);
});

it('pages by pick-up time across routes, and filters by seats', async () => {
  const driver = await newDriver(server);
  for (const time of ['07:00', '07:00', '08:00', '09:00']) {
    await publish(driver, { departAt: inBenin(time) });
    await publish(driver, { departAt: inBenin(time), from: { ...COTONOU, label: '"Gare" \\ 🚐' } });
  }
  const small = await publish(driver, { from: CALAVI, departAt: inBenin('06:00') });
  await bookAndAccept(await server.user(), driver, small, { seats: 2 });

  const all = await search(server.api);
  const times = all.items.map(({ pickup }) => pickup.at);
  expect([times.length, times]).toEqual([9, [...times].sort()]);
  const paged = [];
  let cursor: string | undefined;
  do {
    const page = await search(server.api, COTONOU, PARAKOU, { limit: 2, cursor });
    paged.push(...idsOf(page));
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(idsOf(all));
  expect(idsOf(await search(server.api, COTONOU, PARAKOU, { seats: 2 }))).toEqual(paged.slice(1));
});

it('offers the nearest other days when nothing is found', async () => {
  const driver = await newDriver(server);
  for (const day of ['09', '11', '12', '14', '14', '20']) {
    await publish(driver, { departAt: inBenin('00:30', `2027-01-${day}`) });
  }
  expect(
    await search(server.api, COTONOU, PARAKOU, between('06:00', '10:00', '2027-01-12')),
  ).toEqual({
    items: [],
    otherDays: [
      { date: '2027-01-11', count: 1 },
      { date: '2027-01-12', count: 1 },
      { date: '2027-01-14', count: 2 },
    ],
  });
  expect((await search(server.api)).otherDays).toBeUndefined();
  expect((await search(server.api, PARAKOU, COTONOU)).otherDays).toEqual([]);
});

it("follows a driver's new name, and finds the same after a restart", async () => {
  const driver = await newDriver(server);
  await publish(driver);
  await driver.api.updateMe({ body: { displayName: 'Sena Test' } });
  const before = await search(server.api);
  expect(before.items).toMatchObject([{ driver: { firstName: 'Sena' } }]);
  await server.restart();
  expect(await search(server.api)).toEqual(before);
});

it('catches up with what it missed while not listening', async () => {
  const driver = await newDriver(server);
  await publish(driver);
  await server.db.updateTable('trips').set({ priceXof: 500 }).execute();
  expect((await search(server.api)).items).toMatchObject([{ priceXof: 7000 }]);
  // An event that cannot be handled takes the same way back as a lost connection.
  await sql`select pg_notify('carpool', 'not an event')`.execute(server.db);
  await vi.waitFor(
    async () => expect((await search(server.api)).items).toMatchObject([{ priceXof: 500 }]),
    20_000,
  );
});

it('has sample trips for a first search, topped up at each start and never doubled', async () => {
  const named = (name: string) => BUNDLED_LOCALITIES.find((locality) => locality.name === name)!;
  const count = async () => (await server.db.selectFrom('trips').select('id').execute()).length;
  await addSamples(server.platform, server.app);
  const journeys = [
    ['Cotonou', 'Parakou'],
    ['Bohicon', 'Dassa-Zoumé'],
    ['Cotonou', 'Porto-Novo'],
    ['Lomé', 'Cotonou'],
    ['Kara', 'Lomé'],
    ['Godomey', 'Akpakpa'],
    ['Agoè', 'Bè'],
  ] as const;
  for (const [from, to] of journeys) {
    const { items } = await search(server.api, named(from), named(to), { date: '2027-01-08' });
    expect([from, to, items[0]?.sample]).toEqual([from, to, true]);
  }

  const first = await count();
  server.clock.advance(HOUR_MS);
  await addSamples(server.platform, server.app);
  expect(await count()).toBe(first);
  server.clock.advance(DAY_MS);
  await addSamples(server.platform, server.app);
  expect((await search(server.api, COTONOU, PARAKOU, { date: '2027-01-15' })).items).not.toEqual(
    [],
  );
});
