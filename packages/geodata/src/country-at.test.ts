import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { find } from 'geo-tz/all';
import { expect, test } from 'vitest';
import { countryAt } from './country-at';
import { BUNDLED_LOCALITIES } from './gazetteer';

const realData = process.env.REAL_DATA_DIR;

test.skipIf(!realData)('tells the two sides of each border post apart', () => {
  const points = JSON.parse(readFileSync(`${realData}/border-points.json`, 'utf8'));
  expect(points.length).toBeGreaterThan(0);
  for (const point of points) expect(countryAt(point), point.name).toBe(point.expect);
});

test.each([
  ['the beach at Fidjrossè', 6.347, 2.36, 'BJ'],
  ["Cotonou's breakwater", 6.338, 2.435, 'BJ'],
  ['Ganvié, on its lake', 6.467, 2.417, 'BJ'],
  ['the beach at Grand-Popo', 6.276, 1.82, 'BJ'],
  ["the end of Lomé's port", 6.128, 1.295, 'TG'],
  ["Kpémé's wharf", 6.2, 1.52, 'TG'],
  ['the sea off Cotonou', 6.3, 2.42, null],
  ['the sea off Lomé', 6.08, 1.24, null],
  ['the sea off the common border', 6.2, 1.64, null],
])('%s', (_name, lat, lng, country) => expect(countryAt({ lat, lng })).toBe(country));

test('inland, agrees with the outlines that it was simplified from', () => {
  const countries = { 'Africa/Porto-Novo': 'BJ', 'Africa/Lome': 'TG' };
  const degrees = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((units) => units / 1e5);
  fc.assert(
    fc.property(degrees(6.36, 13), degrees(-1, 4), (lat, lng) => {
      const step = 0.0003;
      const around = [0, step, -step].flatMap((north) =>
        [0, step, -step].map((east) => countries[find(lat + north, lng + east)[0]] ?? null),
      );
      expect(around).toContain(countryAt({ lat, lng }));
    }),
    { numRuns: 2000 },
  );
});

test('every bundled locality lies in its country and has an id of its own', () => {
  expect(BUNDLED_LOCALITIES.filter((at) => countryAt(at) !== at.countryCode)).toEqual([]);
  expect(new Set(BUNDLED_LOCALITIES.map(({ id }) => id)).size).toBe(BUNDLED_LOCALITIES.length);
});

test.each([
  'Lomé',
  'Porto-Novo',
  "N'Dali",
  'Dassa-Zoumé',
  'Savè',
  'Cinkassé',
  'Kouandé',
  'Akpakpa',
])('the bundle has %s once, spelt as on the signs', (name) =>
  expect(BUNDLED_LOCALITIES.filter((at) => at.name === name)).toHaveLength(1),
);
