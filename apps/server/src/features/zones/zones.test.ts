import { unpackZone } from '@carpool/contract/zones/packed';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/clients';
import { square } from '../../../test/osm';
import { useTestServer } from '../../../test/server';
import { addSampleZones } from './samples';
import { applyDrawnZones } from './service';

const server = useTestServer();

const line = (lng: number, lat: number) => ({
  type: 'LineString' as const,
  coordinates: [
    [lng, lat],
    [lng, lat + 0.25],
  ],
});
const names = ({ items }) => items.map(({ name }) => name).sort();

test('a drawn zone reaches phones, and so do its change and its removal', async () => {
  const { api } = await server.admin();
  const socket = await server.live({ topics: ['catalogue'] });
  let { cursor } = await server.api.syncZones();
  const changes = async () => {
    expect(await socket.next('catalogue_changed')).toMatchObject({ collection: 'zones' });
    const page = await server.api.syncZones({ query: { cursor } });
    ({ cursor } = page);
    return { items: page.items.map(unpackZone), deleted: page.deleted.map(({ id }) => id) };
  };

  // Drawn with an altitude, and left open.
  const ring = square([1.25, 6.25], 0.0625);
  const coordinates = [ring.slice(0, 4).map((vertex) => [...vertex, 12])];
  const { id } = await api.createZone({
    body: { name: 'École', limitKmh: 30, geometry: { type: 'Polygon', coordinates } },
  });
  const zone = {
    id,
    limitKmh: 30,
    source: 'admin',
    country: 'TG',
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  expect(await changes()).toEqual({ items: [zone], deleted: [] });

  expect(await api.updateZone({ params: { id }, body: { limitKmh: 20 } })).toEqual({
    ...zone,
    name: 'École',
    limitKmh: 20,
  });
  expect(await changes()).toEqual({ items: [{ ...zone, limitKmh: 20 }], deleted: [] });

  await api.deleteZone({ params: { id } });
  expect(await changes()).toEqual({ items: [], deleted: [id] });
  expect((await server.api.syncZones()).items).toEqual([]);
  expect(await refusal(api.updateZone({ params: { id }, body: { limitKmh: 40 } }))).toBe(
    'not_found',
  );
  expect(await refusal(api.deleteZone({ params: { id } }))).toBe('not_found');

  for (const [body, code] of [
    [{ limitKmh: 0 }, 'invalid_input'],
    [{ limitKmh: 131 }, 'invalid_input'],
    [
      {
        geometry: {
          type: 'LineString',
          coordinates: [
            [2, 7],
            [2, 7],
          ],
        },
      },
      'invalid_input',
    ],
    [
      {
        geometry: {
          type: 'Polygon',
          coordinates: [
            [
              [2, 7],
              [2, 8],
              [2, 7],
            ],
          ],
        },
      },
      'invalid_input',
    ],
    [{ geometry: line(6.37, 2.42) }, 'outside_countries'],
  ]) {
    expect(
      await refusal(api.createZone({ body: { limitKmh: 50, geometry: line(2, 7), ...body } })),
    ).toBe(code);
  }
});

test('a file of zones adds, updates or leaves each, and the list pages through those in view', async () => {
  const { api } = await server.admin();
  const apply = (zones, options?) =>
    server.platform.store.transact((tx) => applyDrawnZones(tx, zones, options));
  const zone = (name: string, lat: number, limitKmh = 50) => ({
    name,
    limitKmh,
    geometry: line(2, lat),
  });
  const file = [zone('A', 7), zone('RNIE 2', 8), zone('RNIE 2', 9), zone('', 10)];

  expect(await apply(file, { dryRun: true })).toEqual(['added', 'added', 'added', 'added']);
  expect((await api.listZones()).items).toEqual([]);
  await apply(file);
  const { cursor } = await server.api.syncZones();
  expect(new Set(await apply(file))).toEqual(new Set(['unchanged']));
  expect((await server.api.syncZones({ query: { cursor } })).cursor).toBe(cursor);
  expect(await apply([zone('A', 7.5), zone('', 8, 70), zone('', 11)])).toEqual([
    'updated',
    'updated',
    'added',
  ]);

  const query = { bbox: '1.9,7.6,2.1,9.1', limit: 2 };
  const first = await api.listZones({ query });
  const second = await api.listZones({ query: { ...query, cursor: first.nextCursor } });
  expect(names({ items: [...first.items, ...second.items] })).toEqual(['A', 'RNIE 2', 'RNIE 2']);
  expect(second.nextCursor).toBeUndefined();
  expect((await api.listZones({ query: { source: 'posted' } })).items).toEqual([]);
});

test('a sample zone that was deleted does not come back at the next start', async () => {
  const { api } = await server.admin();
  await server.platform.store.transact(addSampleZones);
  const [deleted, kept] = (await api.listZones()).items;
  await api.deleteZone({ params: deleted });
  await server.platform.store.transact(addSampleZones);
  expect((await api.listZones()).items).toEqual([kept]);
});
