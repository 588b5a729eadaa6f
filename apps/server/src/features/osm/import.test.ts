import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { makeManager, setStock } from '../../../test/places';
import {
  blockEnds,
  runImport,
  smallBenin,
  smallTogo,
  square,
  TestExtract,
} from '../../../test/osm';
import { useTestServer } from '../../../test/server';

const published = new Map<string, Buffer>();
const mirror = createServer(({ url = '' }, reply) => {
  const file = published.get(url.replace('/interrupted', ''));
  if (!file) return reply.writeHead(404).end();
  reply.writeHead(200, { 'content-length': file.length });
  if (url.startsWith('/interrupted')) reply.write(file.subarray(0, 100), () => reply.destroy());
  else reply.end(file);
}).listen(0, '127.0.0.1');
await once(mirror, 'listening');
afterAll(() => void mirror.close());
const mirrorUrl = `http://127.0.0.1:${mirror.address().port}`;

const server = useTestServer({ env: { OSM_DOWNLOAD_URL: `${mirrorUrl}/africa` } });

const bytesOf = async (extract: TestExtract) =>
  readFile(await extract.save(join(server.platform.dataDir, 'made.pbf')));
const places = async () =>
  (await server.api.nearbyPlaces({ query: { lat: 6.37, lng: 2.42, limit: 100 } })).items;
const names = async () => (await places()).map(({ name }) => name);
const routeKind = async (from: string, to: string) =>
  (await server.api.route({ query: { from, to } })).kind;

/** All that a phone could notice. */
const everything = async () => ({
  places: await server.api.syncPlaces(),
  localities: await server.api.syncLocalities(),
  zones: await server.api.syncZones(),
  style: await server.api.mapStyle(),
  route: await server.api.route({ query: { from: '2.42,6.37', to: '2.3,7.4' } }),
});

test('points, areas and multipolygons become places, with what their tags say', async () => {
  const ring = square([2.48, 6.38], 0.001);
  const extract = smallBenin()
    .node(20, [2.421, 6.37], {
      amenity: 'fuel',
      name: ' Station\nÉtoile\0 ',
      brand: 'Marque',
      'fuel:diesel': 'no',
      'fuel:octane_98': 'no',
      'fuel:lpg': 'yes',
      compressed_air: 'yes',
      phone: 'fermé; 97 12 34 56',
      opening_hours: 'Fr 06:00-02:00',
      'addr:street': 'Rue 12',
      'addr:city': 'Cotonou',
    })
    .way(200, square([2.46, 6.38], 0.001), {
      amenity: 'fuel',
      brand: 'Aire',
      'fuel:octane_95': 'no',
    })
    .node(21, [2.47, 6.38], { amenity: 'fuel' })
    .way(201, square([2.47, 6.38], 0.001), { amenity: 'fuel', name: 'Point et aire' })
    .way(202, ring.slice(0, 3))
    .way(203, ring.slice(2).reverse())
    .multipolygon(300, [202, 203], { shop: 'gas', name: 'En deux traits' })
    .node(22, [2.49, 6.38], { amenity: 'fuel', name: 'Abandonnée', disused: 'yes' })
    .node(23, [2.88, 6.415], { amenity: 'fuel', name: 'Au Nigeria' })
    .node(24, [2.43, 6.375], { amenity: 'bus_station', name: 'Gare-Test' });
  expect(await runImport(server, [extract])).toContain('Imported Benin: 4 fuel stations');

  const sold = (place) => ({
    ...place,
    services: place.services.map(({ type, status }) => `${type} ${status}`),
  });
  expect((await places()).map(sold)).toMatchObject([
    {
      name: 'Station Étoile',
      brand: 'Marque',
      address: 'Rue 12, Cotonou',
      phone: '+2290197123456',
      hours: { fri: [['06:00', '02:00']], sat: [] },
      services: ['petrol unconfirmed', 'gas_cylinder unconfirmed', 'air unconfirmed'],
    },
    {
      name: expect.stringMatching(/^Station-service · /),
      hours: null,
      services: ['petrol unconfirmed', 'diesel unconfirmed'],
    },
    {
      name: expect.stringMatching(/^Aire · /),
      lng: 2.46,
      lat: 6.38,
      services: ['diesel unconfirmed'],
    },
    { name: 'Point et aire' },
    { name: 'En deux traits', category: 'gas', lng: 2.48, lat: 6.38 },
  ]);
  const { items } = await server.api.searchPlaces({ query: { q: 'gare test' } });
  expect(items[0]).toMatchObject({ name: 'Gare-Test', city: 'Cotonou', countryCode: 'BJ' });
});

test("each country's file replaces that country alone, and a repeat changes nothing", async () => {
  const socket = await server.live({ topics: ['catalogue'] });
  await runImport(server, [smallBenin()]);
  expect(await routeKind('2.42,6.37', '1.22,6.13')).toBe('straight');
  expect(await runImport(server, [smallTogo()])).toContain('Imported Togo:');
  expect(await names()).toHaveLength(3);
  expect(await names()).not.toContain('Au-delà de la frontière');
  expect(await routeKind('2.42,6.37', '1.22,6.13')).toBe('road');
  const before = await everything();
  expect(before.localities.items.map(({ name }) => name)).toContain('Lomé');

  await socket.flush();
  const heard = socket.messages.length;
  await runImport(server, [smallTogo()]);
  await runImport(server, [smallBenin(), smallBenin()]);
  expect(await everything()).toEqual(before);
  await socket.flush();
  expect(socket.messages.slice(heard).filter(({ type }) => type !== 'pong')).toEqual([]);

  // Both files hold the road across the border.
  await runImport(server, [smallBenin(), smallTogo()]);
  expect((await everything()).zones).toEqual(before.zones);
});

test('a box around one country leaves alone the part of the other that it holds', async () => {
  const villages = {
    Malanville: [3.38, 11.86],
    Natitingou: [1.38, 10.3],
    Lokossa: [1.72, 6.64],
    Kalalé: [3.38, 10.29],
    Porga: [0.97, 11.03],
    Aného: [1.59, 6.23],
    Kara: [1.19, 9.55],
    Kpalimé: [0.63, 6.9],
    Cinkassé: [0.02, 11.09],
  };
  const box = (west: number, east: number) =>
    Object.entries(villages).reduce(
      (extract, [name, at], i) =>
        at[0] > west && at[0] < east
          ? extract.node(i + 1, at, { place: 'village', name })
          : extract,
      new TestExtract(),
    );
  expect(await runImport(server, [box(-1, 4)])).toContain('Imported Benin and Togo:');
  expect(await runImport(server, [box(-0.15, 1.81)])).toContain('Imported Togo:');
  expect(await runImport(server, [box(0.77, 3.85)])).toContain('Imported Benin:');
  expect((await server.api.syncLocalities()).items).toHaveLength(9);
});

test("a newer extract updates the import, and keeps a manager's and an administrator's work", async () => {
  await runImport(server, [
    smallBenin()
      .node(30, [2.5, 6.38], { amenity: 'fuel', name: 'Démolie' })
      .node(31, [2.2, 7], { place: 'hamlet', name: 'Disparu' }),
  ]);
  const admin = await server.admin();
  const [station] = await places();
  await setStock(
    await makeManager(admin, await server.user(), station),
    station,
    'diesel',
    'out_of_stock',
  );
  const zones = (await admin.api.listZones()).items;
  const posted = zones.find(({ source }) => source === 'posted');
  const village = zones.find(
    ({ limitKmh, geometry }) => limitKmh === 50 && geometry.coordinates[0][1] > 6.9,
  );
  await admin.api.deleteZone({ params: posted });
  await admin.api.updateZone({ params: village, body: { limitKmh: 30 } });
  const before = await everything();

  const newer = smallBenin().node(4, [2.451, 6.371], { amenity: 'fuel', name: 'Nommée' });
  newer.way(
    102,
    [
      [2.3, 6.38],
      [2.42004, 6.37004],
    ],
    { highway: 'primary', maxspeed: '60' },
  );
  await runImport(server, [newer]);
  expect(await places()).toMatchObject([
    { id: station.id, name: 'Nommée', services: [{}, { status: 'out_of_stock' }] },
  ]);
  const since = ({ cursor }) => ({ query: { cursor } });
  expect(await server.api.syncZones(since(before.zones))).toMatchObject({ items: [], deleted: [] });
  expect(await server.api.syncLocalities(since(before.localities))).toMatchObject({
    items: [],
    deleted: [{ id: 'n31' }],
  });
});

test('a wrong, cut or partial file is refused with its cause, and changes nothing', async () => {
  const full = smallBenin();
  for (let i = 0; i < 60; i++) {
    full.node(1000 + i, [2.2, 7 + i / 100], { place: 'hamlet', name: `Hameau ${i}` });
    full.way(1000 + i, square([2.1, 7 + i / 100], 0.001), { building: 'yes' });
  }
  await runImport(server, [full]);
  const before = await everything();

  const bytes = await bytesOf(full);
  const file = async (name: string, contents: Buffer | string) => {
    await writeFile(join(server.platform.dataDir, name), contents);
    return join(server.platform.dataDir, name);
  };
  const abroad = new TestExtract().node(1, [7.42, 43.73], { amenity: 'fuel' });
  for (const [sources, message] of [
    [[smallTogo(), await file('half.pbf', bytes.subarray(0, -50))], 'half.pbf is cut short'],
    [
      [await file('nodes.pbf', bytes.subarray(0, blockEnds(bytes)[1]))],
      'nodes.pbf seems cut short',
    ],
    [[await file('page.pbf', '<html>Not found</html>')], 'not an OpenStreetMap PBF'],
    [[join(server.platform.dataDir, 'absent.pbf')], 'does not exist'],
    [[abroad], 'nothing in Benin or Togo'],
    [[smallBenin()], 'would leave 3 of 63 localities'],
    [[], 'add --download'],
  ]) {
    await expect(runImport(server, sources)).rejects.toThrow(message);
  }
  expect(await everything()).toEqual(before);
  expect(await readdir(server.platform.dataDir)).not.toContain('import.tmp');
  expect(await runImport(server, [smallBenin()], { force: true })).toContain('60 removed');
});

test('downloads both national extracts, one import at a time, and says why a download failed', async () => {
  published.set('/africa/benin-latest.osm.pbf', await bytesOf(smallBenin()));
  await expect(runImport(server, [], { download: true })).rejects.toThrow(
    'togo-latest.osm.pbf could not be downloaded (HTTP 404)',
  );
  await expect(
    runImport(server, [`${mirrorUrl}/interrupted/africa/benin-latest.osm.pbf`]),
  ).rejects.toThrow('could not be downloaded');
  expect(await names()).toEqual([]);

  published.set('/africa/togo-latest.osm.pbf', await bytesOf(smallTogo()));
  const outcomes = await Promise.all(
    [1, 2].map(() => runImport(server, [], { download: true }).catch(String)),
  );
  expect(outcomes.join()).toContain('Imported Benin and Togo');
  expect(outcomes.join()).toContain('Another import is running');
});
