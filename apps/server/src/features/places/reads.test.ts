import { unpackPlace } from '@carpool/contract/places/packed';
import { distanceM } from '@carpool/rules/geo';
import { CATEGORIES } from '@carpool/rules/place';
import { matchesFilter } from '@carpool/rules/place-filter';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createStation, makeManager, setStock } from '../../../test/places';
import { TestServer, useTestServer } from '../../../test/server';
import { addSamples } from '../../cli/demo';
import { renewEpochs } from '../../platform/catalogue';
import { importPlaces } from './service';

const server = useTestServer();

const importMap = (places, countries = ['BJ', 'TG'], localities = []) =>
  server.platform.store.transact((tx) => importPlaces(tx, places, { countries, localities }));

const mapped = (n, fields = {}) => ({
  sourceId: `osm:n${n}`,
  category: 'fuel',
  lat: 6.6 + ((n * 0.6180339) % 1),
  lng: 2 + ((n * 0.4142135) % 0.5),
  ...fields,
});
const many = (count) =>
  Array.from({ length: count }, (_, n) => mapped(n, { category: CATEGORIES[n % 5] }));

/** Keeps a copy by the plainest reading of the protocol. */
function phone() {
  const copy = new Map();
  let cursor;
  async function step() {
    const page = await server.api.syncPlaces({ query: { cursor } });
    if (page.reset) copy.clear();
    for (const item of page.items) copy.set(item.id, unpackPlace(item));
    for (const { id } of page.deleted) copy.delete(id);
    cursor = page.cursor;
    return page;
  }
  async function sync() {
    const pages = [await step()];
    while (pages.at(-1).more) pages.push(await step());
    return pages;
  }
  return { copy, step, sync };
}

const nearby = async (query) => (await server.api.nearbyPlaces({ query })).items;
const everything = () => nearby({ lat: 6.4, lng: 2.4, limit: 1000 });

test('nearest places equal a brute-force search, under every filter', async () => {
  await addSamples(server.platform, server.app);
  await importMap(many(600));
  const { copy, sync } = phone();
  await sync();
  const filters = [
    {},
    { category: 'gas' },
    { category: 'fuel', available: true },
    { service: 'diesel', available: true },
    { category: 'garage', service: 'air' },
  ];
  for (const [n, filter] of [...filters, ...filters].entries()) {
    const from = { lat: 6.2 + n * 0.37, lng: 0.9 + n * 0.17 };
    const expected = [...copy.values()]
      .filter((place) => matchesFilter(place, filter))
      .sort((a, b) => distanceM(from, a) - distanceM(from, b))
      .slice(0, 20)
      .map((place) => ({ ...place, distanceM: Math.round(distanceM(from, place)) }));
    expect(expected.length).toBeGreaterThan(10);
    expect(await nearby({ ...from, ...filter })).toEqual(expected);
  }

  const admin = await server.admin();
  const box = { west: 0, south: 6, east: 4, north: 12 };
  const { places, clusters } = await admin.api.adminPlacesMap({ query: box });
  expect(clusters.reduce((sum, { count }) => sum + count, places.length)).toBe(copy.size);
  expect(clusters.length).toBeLessThan(50);
  const lome = await admin.api.adminPlacesMap({ query: { ...box, east: 1.5, north: 6.3 } });
  expect([lome.places.length, lome.clusters.length]).toEqual([9, 0]);
});

test('search: lome, porto novo and ndali find their towns first, and stations follow', async () => {
  const station = await createStation(await server.admin(), { name: 'Station Lomé Express' });
  const search = async (q) =>
    (await server.api.searchPlaces({ query: { q, lat: 6.37, lng: 2.42 } })).items;

  expect((await search('lome'))[0]).toMatchObject({
    name: 'Lomé',
    city: 'Lomé',
    countryCode: 'TG',
  });
  expect((await search('porto novo'))[0].name).toBe('Porto-Novo');
  expect((await search('ndali'))[0].name).toMatch(/^N['’]Dali$/);
  expect((await search('parakuo'))[0].name).toBe('Parakou');
  expect(await search('lome')).toContainEqual(expect.objectContaining({ placeId: station.id }));
  expect(await search(' - ')).toEqual([]);
});

test('sync pages through changes and deletions, whatever commits between its pages', async () => {
  const admin = await server.admin();
  await importMap(many(2100));
  const { copy, step, sync } = phone();
  const first = await step();
  expect(first).toMatchObject({ reset: true, more: true });
  const [closed, renamed] = first.items.map(({ id }) => ({ id }));
  await admin.api.closePlace({ params: closed });
  await admin.api.updatePlace({ params: renamed, body: { name: 'Renommée' } });
  await sync();
  expect([copy.size, copy.has(closed.id), copy.get(renamed.id).name]).toEqual([
    2099,
    false,
    'Renommée',
  ]);
  expect(await sync()).toMatchObject([{ reset: false, items: [], deleted: [], more: false }]);

  await admin.api.closePlace({ params: renamed });
  await importMap(many(40));
  await admin.api.reopenPlace({ params: renamed });
  await sync();
  const served = (await everything()).map(({ distanceM: _, ...place }) => [place.id, place]);
  expect(copy).toEqual(new Map(served));
  expect(copy.has(renamed.id)).toBe(true);
  expect((await phone().step()).deleted).toEqual([]);

  await server.platform.store.transact(renewEpochs);
  expect((await step()).reset).toBe(true);
  expect((await server.api.syncPlaces({ query: { cursor: 'garbled' } })).reset).toBe(true);
});

test('a map import updates its own work, repeats silently, and spares what people did', async () => {
  const admin = await server.admin();
  const names = ['Edited', 'Managed', 'Closed', 'Merged', 'Plain', 'Gone'];
  const extract = names.map((name, n) => mapped(n, { name, phone: '+2290197123456' }));
  const inTogo = mapped(9, { name: 'Togo', lat: 6.14, lng: 1.23 });
  expect(await importMap([...extract, inTogo, inTogo])).toMatchObject({ added: 7 });
  const named = async () => Object.fromEntries((await everything()).map((it) => [it.name, it]));
  const { Edited, Managed, Closed, Merged } = await named();
  expect(Edited.services.map((it) => it.status)).toEqual(['unconfirmed', 'unconfirmed']);
  const { sync } = phone();
  await sync();
  expect(await importMap(extract, ['BJ'])).toEqual({
    added: 0,
    updated: 0,
    unchanged: 6,
    removed: 0,
  });
  expect(await sync()).toMatchObject([{ items: [], deleted: [] }]);

  await admin.api.updatePlace({ params: Edited, body: { name: 'Corrected', phone: Edited.phone } });
  await admin.api.closePlace({ params: Closed });
  await admin.api.mergePlaces({ params: Edited, body: { duplicateId: Merged.id } });
  const manager = await makeManager(admin, await server.user(), Managed);
  await setStock(manager, Managed, 'diesel', 'out_of_stock');
  await manager.api.removeService({
    params: { id: Managed.id, serviceId: Managed.services[0].id },
  });

  const later = extract
    .slice(0, 5)
    .map((it) => ({ ...it, phone: null, services: ['petrol', 'air'] }));
  expect(await importMap(later, ['BJ'])).toMatchObject({ added: 0, updated: 3, removed: 1 });
  const after = await named();
  expect(Object.keys(after).sort()).toEqual(['Corrected', 'Managed', 'Plain', 'Togo']);
  expect(after.Corrected.phone).toBeNull();
  expect(after.Plain.services.map((it) => it.type)).toEqual(['petrol', 'air']);
  expect(after.Managed.services).toMatchObject([
    { type: 'diesel', status: 'out_of_stock' },
    { type: 'air' },
  ]);

  await importMap([]);
  expect(Object.keys(await named()).sort()).toEqual(['Corrected', 'Managed']);
});

test('samples are marked, added once, and give way to a real station for the manager', async () => {
  const stations = async () => {
    const manager = await server.user({ phone: '+2290190000002' });
    return (await manager.api.myStations()).items;
  };
  await addSamples(server.platform, server.app);
  const samples = await everything();
  await addSamples(server.platform, server.app);
  expect(await everything()).toEqual(samples);
  expect(samples.every((it) => it.sample && it.name.endsWith('(exemple)'))).toBe(true);
  expect(new Set(samples.map((it) => it.country)).size).toBe(2);
  expect(await stations()).toMatchObject([{ city: 'Cotonou', category: 'fuel' }]);

  await importMap([mapped(1, { name: 'Réelle' })]);
  await addSamples(server.platform, server.app);
  expect((await stations()).filter((it) => !it.sample)).toMatchObject([{ name: 'Réelle' }]);
});

test('a second server follows changes, and catches up on those it missed', async () => {
  const admin = await server.admin();
  const other = new TestServer({});
  other.sandbox = server.sandbox;
  await other.start();
  try {
    const seen = async () => (await other.api.nearbyPlaces({ query: { lat: 6, lng: 2 } })).items;
    const place = await createStation(admin);
    await setStock(
      await makeManager(admin, await server.user(), place),
      place,
      'petrol',
      'available',
    );
    await expect.poll(async () => (await seen())[0]?.services[0].status).toBe('available');

    // A write whose events never arrive, and then the reconnection that follows such a gap.
    await sql`
      with next as (update catalogue set revision = revision + 1 where collection = 'places' returning revision)
      update places set name = 'Manquée', revision = (select revision from next)`.execute(
      server.db,
    );
    await sql`select pg_notify('carpool', 'not an event')`.execute(server.db);
    await expect.poll(async () => (await seen())[0].name, { timeout: 20_000 }).toBe('Manquée');
  } finally {
    await other.stop();
  }
});
