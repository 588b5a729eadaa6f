import { toPoint, type LngLat } from '@carpool/rules/geo';
import { measureLine, projectOnLine } from '@carpool/rules/line';
import { expect, test } from 'vitest';
import { square } from '../../../test/osm';
import { measureRing } from './geometry';
import { postedLimitOf } from './limits';
import { builtUpTest } from './settlements';
import { zonesOf } from './zones';

const road = (id: number, line: LngLat[], tags = {}) => ({
  id,
  tags: { highway: 'primary', ...tags },
  refs: line.map(([lng, lat]) => Math.round(lng * 1e3) * 1e6 + Math.round(lat * 1e3)),
  coords: line.flat().map((degrees) => Math.round(degrees * 1e7)),
});

function site(at: LngLat, tags, halfWidth?: number) {
  const rings = halfWidth ? [square(at, halfWidth)] : [];
  const areaM2 = rings[0] ? measureRing(rings[0]).areaM2 : 0;
  return { id: 'n1', country: 'BJ' as const, ...toPoint(at), tags, rings, areaM2 };
}

/** The limits at some kilometres north of 2°E 9°N, on a road that runs that way. */
function limitsAt(sites, kilometres: number[]) {
  const zones = zonesOf(
    [
      road(1, [
        [2, 8.7],
        [2, 9.3],
      ]),
    ],
    builtUpTest(sites),
  );
  return kilometres.map((km) => {
    const at = { lng: 2, lat: 9 + km / 111.2 };
    return zones.find(({ line }) => projectOnLine(measureLine(line), at).offsetM < 1)?.limitKmh;
  });
}

const HERE: LngLat = [2, 9];
const town = { place: 'town', name: 'Ville' };

test.each([
  ['a village', [site(HERE, { place: 'village' })], 0.5, 0.7],
  ['a town', [site(HERE, town)], 1.4, 1.6],
  ['a populous town', [site(HERE, { ...town, population: '100 000' })], 3.5, 3.7],
  [
    'a town with outskirts',
    [site(HERE, town), site([2.017, 9], { place: 'neighbourhood' })],
    1.8,
    2,
  ],
  ['a town with an outline', [site(HERE, town), site(HERE, town, 0.005)], 0.6, 0.8],
  [
    'a town with one block of housing',
    [site(HERE, town), site(HERE, { landuse: 'residential' }, 0.001)],
    1.4,
    1.6,
  ],
  [
    'a village with its housing',
    [site(HERE, { place: 'village' }), site(HERE, { landuse: 'residential' }, 0.001)],
    0.2,
    0.4,
  ],
  ['a town outlined as its commune', [site(HERE, town, 0.2)], 1.4, 1.6],
])('the limit is 50 through %s, and 90 beyond', (_what, sites, insideKm, outsideKm) => {
  expect(limitsAt(sites, [-outsideKm, -insideKm, insideKm, outsideKm])).toEqual([90, 50, 50, 90]);
});

test('a short gap between two villages stays at 50', () => {
  const villages = [9, 9.014, 9.04].map((lat) => site([2, lat], { place: 'village' }));
  expect(limitsAt(villages, [0.8, 3])).toEqual([50, 90]);
});

test('ways join into one zone, which ends at a sign or a border, and streets get no estimate', () => {
  const zones = zonesOf(
    [
      road(1, [
        [1.4, 8],
        [1.5, 8],
      ]),
      road(2, [
        [1.8, 8],
        [1.5, 8],
      ]),
      road(
        3,
        [
          [1.8, 8],
          [1.9, 8],
        ],
        { maxspeed: '70' },
      ),
      road(
        4,
        [
          [1.9, 8],
          [1.9, 8.1],
        ],
        { highway: 'residential' },
      ),
      road(
        5,
        [
          [1.8, 8],
          [1.8, 8.1],
        ],
        { highway: 'residential', maxspeed: '30' },
      ),
      road(6, [
        [3.5, 8],
        [3.6, 8],
      ]),
    ],
    () => false,
  );
  expect(zones.map(({ country, source, limitKmh }) => `${country} ${source} ${limitKmh}`)).toEqual([
    'TG estimated 100',
    'BJ estimated 90',
    'BJ posted 70',
    'BJ posted 30',
  ]);
});

test.each([
  [{ maxspeed: '50' }, 50],
  [{ maxspeed: '50 km/h' }, 50],
  [{ maxspeed: '30 mph' }, 48],
  [{ maxspeed: '70; 50' }, 50],
  [{ maxspeed: 'BJ:urban' }, 50],
  [{ 'maxspeed:forward': '70', 'maxspeed:backward': '30' }, 30],
  ...['none', 'signals', 'walk', 'TG:rural', '0', '500', ''].map((maxspeed) => [
    { maxspeed },
    undefined,
  ]),
])('%o is a posted limit of %s', (tags, limitKmh) => expect(postedLimitOf(tags)).toBe(limitKmh));
