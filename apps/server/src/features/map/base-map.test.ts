import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import Pbf from 'pbf';
import { expect, test } from 'vitest';
import { runImport, smallBenin, square } from '../../../test/osm';
import { useTestServer } from '../../../test/server';
import { tilesOver } from './tile-grid';

const server = useTestServer({ shared: true });

/** Fetches the tile under a point as MapLibre would, and lists each layer's names and kinds. */
async function tileAt(lng: number, lat: number, z: number) {
  const [tile] = tilesOver({ west: lng, east: lng, south: lat, north: lat }, z);
  const { sources } = await server.api.mapStyle();
  const reply = await fetch(
    server.url + sources.base.tiles[0].replace(/{(\w)}/g, (_, axis) => tile[axis]),
  );
  expect(reply.headers.get('cache-control')).toContain('immutable');
  const { layers } = new VectorTile(new Pbf(await reply.arrayBuffer()));
  const contents = (layer) =>
    Array.from({ length: layer.length }, (_, i) => layer.feature(i).properties).map(
      ({ name, kind }) => name ?? kind ?? 'shape',
    );
  return Object.fromEntries(Object.entries(layers).map(([name, layer]) => [name, contents(layer)]));
}

test.each(['light', 'dark'] as const)(
  'the %s style is valid, credited, and needs no other host',
  async (theme) => {
    const style = await server.api.mapStyle({ query: { theme } });
    expect(validateStyleMin(style)).toEqual([]);
    const { attribution, ...source } = style.sources.base;
    expect(attribution).toMatch(/OpenStreetMap.*GeoNames/);
    expect(JSON.stringify({ ...style, sources: source })).not.toMatch(/https?:|glyphs|sprite/);
  },
);

test('the bundle alone gives land, water, borders and towns', async () => {
  const tile = await tileAt(2.42, 6.37, 7);
  expect(Object.keys(tile).sort()).toEqual(['borders', 'labels', 'land', 'water']);
  expect(tile.labels).toContain('Cotonou');
  expect(tile.labels).not.toContain('Akpakpa');
  expect((await tileAt(2.452, 6.37, 12)).labels).toContain('Akpakpa');
  expect(await tileAt(100, 40, 9)).toEqual({});
});

test('an import adds roads and water under a new address, with streets only close up', async () => {
  const before = await server.api.mapStyle();
  const extract = smallBenin()
    .way(
      500,
      [
        [2.3, 7],
        [2.302, 7.001],
      ],
      { highway: 'residential', name: 'Rue-Test' },
    )
    .way(501, square([2.302, 7.003], 0.0004), { natural: 'water' });
  await runImport(server, [extract]);
  expect((await server.api.mapStyle()).sources).not.toEqual(before.sources);

  expect(await tileAt(2.301, 7.001, 12)).toEqual({
    land: ['shape'],
    roads: ['Route du Nord'],
    labels: ['Village-Test'],
  });
  expect(await tileAt(2.301, 7.001, 13)).toMatchObject({
    water: ['shape'],
    roads: ['Route du Nord', 'Rue-Test'],
  });
  expect((await tileAt(2.42, 6.37, 7)).labels.filter((name) => name === 'Cotonou')).toHaveLength(1);
});

test.each([
  ['2/4/0', 404],
  ['14/0/0', 400],
  ['5/-1/0', 400],
  ['5/x/0', 400],
])('tile %s is refused', async (path, status) => {
  expect((await fetch(`${server.url}/map/tiles/${path}`)).status).toBe(status);
});
