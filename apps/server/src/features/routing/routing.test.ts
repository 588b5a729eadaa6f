import { rm } from 'node:fs/promises';
import Module from 'node:module';
import { join } from 'node:path';
import { unpackRoute } from '@carpool/contract/routing/compact';
import { list } from 'tar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refusal } from '../../../test/clients';
import { runImport, smallBenin, smallTogo } from '../../../test/osm';
import { runCarpool } from '../../../test/process';
import { useTestServer } from '../../../test/server';
import { currentEdition, editionsRoot } from '../../platform/map-edition';
import { backUp } from '../backup/backup';
import { MAX_WAITING_ROUTES } from './routes';
import { routerVersion } from './service';
import { toSteps } from './steps';

const server = useTestServer({ shared: true });
const [COTONOU, LOME, NORTH] = ['2.42,6.37', '1.22,6.13', '2.3,7.4'];
const route = (from: string, to: string, more = {}) =>
  server.api.route({ query: { from, to, ...more } });
const withValhalla = test.skipIf(!routerVersion());

test('before any import, a route is the straight line at 50 km/h, and says so', async () => {
  expect(await route(COTONOU, LOME)).toEqual({
    kind: 'straight',
    distanceM: 135_299,
    durationS: 9742,
    geometry: [
      [2.42, 6.37],
      [1.22, 6.13],
    ],
  });
});

test('says in plain words what is missing or not a number', async () => {
  const { error } = await (await fetch(`${server.url}/route?to=2,7&heading=north`)).json();
  expect(error.message).toBe('from: Required; heading: Expected a number');
});

test.each([
  { from: '2.42' },
  { to: '6,91' },
  { via: '2,7;' },
  { via: Array(8).fill('2,7').join(';') },
  { heading: 361 },
])('refuses %o', async (query) =>
  expect(await refusal(route(COTONOU, LOME, query))).toBe('invalid_input'),
);

withValhalla('a running server takes up the roads that another process imports', async () => {
  const { sandbox } = server;
  const files = [smallBenin(), smallTogo()].map((extract, i) =>
    extract.save(`${sandbox.dataDir}/${i}.osm.pbf`),
  );
  const { code, output } = await runCarpool(sandbox, [
    'import',
    'osm',
    ...(await Promise.all(files)),
  ]);
  expect(code, output).toBe(0);
  await expect
    .poll(async () => (await route(COTONOU, NORTH)).kind, { timeout: 20_000 })
    .toBe('road');
});

withValhalla(
  'steps point at their vertices, in the plain and the compact reply alike',
  async () => {
    const query = { from: COTONOU, to: NORTH, steps: true };
    const plain = await server.api.route({ query });
    expect(
      plain.steps.map(({ manoeuvre, street, geometryIndex }) => [
        manoeuvre,
        street,
        plain.geometry[geometryIndex],
      ]),
    ).toEqual([
      ['depart', undefined, [2.42, 6.37]],
      ['right', 'Route du Nord', [2.3, 6.38]],
      ['arrive', undefined, [2.3, 7.4]],
    ]);
    expect(unpackRoute(await server.api.compactRoute({ query }))).toEqual(plain);
    expect(await route(COTONOU, NORTH)).not.toHaveProperty('steps');
  },
);

withValhalla('passes through via points, and sets off the way the vehicle faces', async () => {
  const direct = await route(COTONOU, '1.9,6.4');
  const detour = await route(COTONOU, '1.9,6.4', { via: '2.3,7' });
  expect((detour.distanceM - direct.distanceM) / 1000).toBeCloseTo(138, -1);

  const southbound = await route('2.3,7.3', '2.3,7.2', { heading: 180 });
  const northbound = await route('2.3,7.3', '2.3,7.2', { heading: 0 });
  expect(southbound.geometry[1][1]).toBeLessThan(7.3);
  expect(northbound.geometry[1][1]).toBeGreaterThan(7.3);
});

withValhalla('allows 40 minutes for the border', async () => {
  const [short, across] = [await route(LOME, '1.6,6.24'), await route(LOME, '1.66,6.249')];
  const extraMin = (across.durationS - short.durationS) / 60;
  expect(extraMin).toBeGreaterThan(43);
  expect(extraMin).toBeLessThan(50);
});

withValhalla(
  'reaches a destination off the road, but gives the straight line where no road helps',
  async () => {
    expect((await route(COTONOU, '2.31,7.4')).geometry.slice(-2)).toEqual([
      [2.3, expect.closeTo(7.4, 3)],
      [2.31, 7.4],
    ]);
    for (const [from, to] of [
      [COTONOU, '2.5,9'],
      ['2.31,7.2', '2.311,7.201'],
      [NORTH, NORTH],
      ['-170,-80', COTONOU],
    ]) {
      expect((await route(from, to)).kind).toBe('straight');
    }
    expect(server.logs.join()).not.toContain('routing failed');
  },
);

withValhalla('takes a new road at once, but never one that lies abroad', async () => {
  const before = await route(COTONOU, '2.3,7.5');
  const ends = [
    [2.42, 6.37],
    [2.3, 7.5],
  ];
  const throughNigeria = smallBenin()
    .way(400, [ends[0], [2.85, 6.5]], { highway: 'motorway' })
    .way(
      401,
      [
        [2.85, 6.5],
        [2.85, 7.4],
      ],
      { highway: 'motorway' },
    )
    .way(402, [[2.85, 7.4], [2.7, 7.4], ends[1]], { highway: 'motorway' })
    .way(403, ends, { highway: 'trunk' });
  await runImport(server, [throughNigeria]);
  // Each of the router's threads has its own engine.
  for (const after of await Promise.all(
    Array.from({ length: 12 }, () => route(COTONOU, '2.3,7.5')),
  )) {
    expect(after.distanceM).toBeLessThan(before.distanceM - 5000);
  }
  const alongBorder = await route('2.65,6.44', '2.7,7.4');
  expect(alongBorder.kind).toBe('road');
  expect(alongBorder.geometry).not.toContainEqual([2.85, 7.4]);
});

withValhalla('refuses routes while too many wait, and serves them again afterwards', async () => {
  const { handlers } = server.app.features.find((feature) => 'route' in feature.handlers);
  const query = { from: { lng: 2.42, lat: 6.37 }, to: { lng: 2.3, lat: 6.38 } };
  const burst = Array.from({ length: MAX_WAITING_ROUTES + 1 }, () => handlers.route({ query }));
  expect((await Promise.all(burst.map(refusal))).slice(-2)).toEqual(['accepted', 'rate_limited']);
  expect((await route(COTONOU, NORTH)).kind).toBe('road');
});

test('without a Valhalla binary, an import says so, and routes are straight lines', async () => {
  const load = Module._load;
  const spy = vi.spyOn(Module, '_load').mockImplementation((name, ...rest) => {
    if (name.includes('valhalla')) throw new Error('Unsupported platform');
    return load(name, ...rest);
  });
  onTestFinished(() => spy.mockRestore());
  await server.restart();
  expect((await route(COTONOU, NORTH)).kind).toBe('straight');
  expect(await runImport(server, [smallBenin()])).toMatch(/straight lines[^]*Imported Benin/);
  expect((await route(COTONOU, NORTH)).kind).toBe('straight');
});

test('a backup holds the roads in use, and not those that they replaced', async () => {
  const { platform } = server;
  const [file, editions] = [join(platform.dataDir, 'backup.tgz'), new Set()];
  await backUp(platform, file);
  await list({
    file,
    onReadEntry: ({ path }) => editions.add(/^files\/map\/(\w+)/.exec(path)?.[1]),
  });
  expect([...editions]).toEqual([undefined, (await currentEdition(server.db, platform.files)).id]);
});

test('a server whose tiles have gone still starts, and draws straight lines', async () => {
  await rm(editionsRoot(server.platform.files), { recursive: true, force: true });
  await server.restart();
  expect((await route(COTONOU, NORTH)).kind).toBe('straight');
});

test('a roundabout and its exit make one step', () => {
  const manoeuvres = [
    {
      type: 26,
      time: 10,
      begin_shape_index: 4,
      street_names: ['Étoile Rouge'],
      roundabout_exit_count: 2,
    },
    { type: 27, time: 30, begin_shape_index: 9, street_names: ['RNIE 1'] },
  ];
  expect(toSteps(manoeuvres, 1.5)).toEqual([
    { manoeuvre: 'roundabout', geometryIndex: 4, durationS: 60, street: 'RNIE 1', exit: 2 },
  ]);
});
