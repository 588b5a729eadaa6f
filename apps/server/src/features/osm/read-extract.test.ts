import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { createOSMStream } from 'osm-pbf-parser-node';
import { afterAll, expect, test } from 'vitest';
import { blockEnds, smallBenin } from '../../../test/osm';
import { hasRealData, realData } from '../../../test/real-data';
import { lineOf } from './extract';
import { decodeBlock } from './pbf/decode';
import { ExtractError } from './pbf/elements';
import { readExtract } from './read-extract';
import { roadClassOf, TELLING_KEYS } from './tags';

const folder = mkdtempSync(join(tmpdir(), 'carpool-pbf-'));
afterAll(() => rmSync(folder, { recursive: true }));

const whole = readFileSync(await smallBenin().save(join(folder, 'whole.osm.pbf')));
const [headerEnd, nodesEnd] = blockEnds(whole);

function read(bytes: Uint8Array) {
  writeFileSync(join(folder, 'given.osm.pbf'), bytes);
  return readExtract(join(folder, 'given.osm.pbf'));
}

test.skipIf(!hasRealData).each([
  ['monaco', 14, 1],
  ['andorra', 19, 0],
  ['krems', 3, 4],
])(
  'reads %s as another parser does, stations drawn as areas included',
  async (name, points, areas) => {
    const file = realData(`osm/${name}.osm.pbf`);
    const { nodes, ways, looksCut } = await readExtract(file);
    const stations = (elements) => elements.filter(({ tags }) => tags.amenity === 'fuel').length;
    expect([stations(nodes), stations(ways), looksCut]).toEqual([points, areas, false]);

    const [positions, expected] = [new Map(), new Map()];
    const rounded = (vertex) => vertex.map((degrees) => degrees.toFixed(7)).join();
    for await (const { type, id, lon, lat, refs, tags } of createOSMStream(file)) {
      if (type === 'node') positions.set(id, rounded([lon, lat]));
      if (type !== 'way' || !tags || !roadClassOf(tags)) continue;
      const line = refs.map((ref) => positions.get(ref));
      if (line.length > 1 && line.every(Boolean)) expected.set(id, { tags, line });
    }
    const found = ways.filter(({ id }) => expected.has(id));
    expect(expected.size).toBeGreaterThan(100);
    expect(
      new Map(found.map((way) => [way.id, { tags: way.tags, line: lineOf(way).map(rounded) }])),
    ).toEqual(expected);
  },
);

test.each([
  ['an empty file', Buffer.alloc(0), 'not an OpenStreetMap PBF'],
  [
    'XML',
    Buffer.from('<?xml version="1.0"?><osm version="0.6"></osm>'),
    'not an OpenStreetMap PBF',
  ],
  ['a header alone', whole.subarray(0, headerEnd), 'holds no map data'],
  ['a file cut inside a block', whole.subarray(0, -10), 'cut short'],
  ['a file cut inside a block header', whole.subarray(0, nodesEnd + 6), 'cut short'],
  ['a file padded with zeros', Buffer.concat([whole, Buffer.alloc(64)]), 'damaged'],
  ['two files joined end to end', Buffer.concat([whole, whole.subarray(headerEnd)]), 'not sorted'],
])('names what is wrong with %s', async (_what, bytes, message) => {
  await expect(read(bytes)).rejects.toThrow(message);
});

const damage = (bytes: Uint8Array) =>
  fc
    .array(fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    })
    .map((changes) => {
      const copy = Buffer.from(bytes);
      for (const [at, value] of changes) copy[at] = value;
      return copy;
    });

test('a damaged file is refused in words, or reads as the whole one does', async () => {
  const expected = await read(whole);
  await fc.assert(
    fc.asyncProperty(damage(whole), async (bytes) => {
      const result = await read(bytes).catch((error) => error);
      if (!(result instanceof ExtractError)) expect(result).toEqual(expected);
    }),
    { numRuns: 30 },
  );
});

test('damage that the checksum would miss never makes the decoder run away', () => {
  const ZLIB_START = Buffer.from([0x78, 0x01]);
  const blocks = [headerEnd, nodesEnd].map((at) =>
    inflateSync(whole.subarray(whole.indexOf(ZLIB_START, at))),
  );
  fc.assert(
    fc.property(fc.oneof(...blocks.map(damage)), (bytes) => {
      let calls = 0;
      const count = () => void calls++;
      const visitor = {
        keys: TELLING_KEYS,
        entering() {},
        node: count,
        way: count,
        relation: count,
      };
      try {
        decodeBlock(bytes, visitor);
      } catch (error) {
        expect(error).toBeInstanceOf(Error);
      }
      expect(calls).toBeLessThan(bytes.length);
    }),
    { numRuns: 3000 },
  );
});
