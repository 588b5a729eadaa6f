import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Gazetteer } from './gazetteer';
import { distanceM } from './geo';
import { Lexicon } from './lexicon';
import { NameIndex } from './name-index';
import { createPlaceSearch } from './place-search';
import { PlaceSet } from './place-set';

const COTONOU = { lat: 6.37, lng: 2.42 };
const locality = (name, kind, lat, lng, city = name, countryCode = 'BJ') => ({
  name,
  kind,
  lat,
  lng,
  city,
  countryCode,
});
const station = (name, lat, fields) => ({
  ...{ id: name + lat, name, brand: null, category: 'fuel', locality: 'Akpakpa', city: 'Cotonou' },
  ...{ country: 'BJ', lat, lng: 2.42, services: [], revision: 1, ...fields },
});

const gazetteer = new Gazetteer(
  [
    locality('Lomé', 'city', 6.13, 1.22, 'Lomé', 'TG'),
    locality('Porto-Novo', 'city', 6.5, 2.6),
    locality("N'Dali", 'town', 9.86, 2.72),
    locality('Akpakpa', 'neighbourhood', 6.36, 2.45, 'Cotonou'),
  ],
  [
    locality('Lomé', 'hamlet', 6.4, 2.4, 'Cotonou'),
    locality('Porto Novo', 'town', 6.49, 2.62),
    locality('Akpakpa', 'neighbourhood', 6.365, 2.445, 'Cotonou'),
    locality('Gare de N’Dali', 'meeting_point', 9.85, 2.72, "N'Dali"),
    locality('Kpɔta', 'village', 7, 2),
  ],
);
const places = new PlaceSet([
  station('Lomé', 6.37),
  station('Total Nord', 9, { city: 'Parakou', locality: 'Zongo' }),
  station('Total Sud', 6.38),
  station('Station-service · Akpakpa', 6.39, { unnamed: true }),
]);
const search = (query, near = COTONOU, language = 'fr') =>
  createPlaceSearch({ gazetteer, places, language }).search(query, near);
const names = (...args) => search(...args).map(({ name }) => name);

test.each([
  ['porto novo', 'Porto-Novo'],
  ['PORTONOVO', 'Porto-Novo'],
  ['novo', 'Porto-Novo'],
  ['ndali', "N'Dali"],
  ['n dali', "N'Dali"],
  ['n’da', "N'Dali"],
  ['ndali gare', 'Gare de N’Dali'],
  ['kpota', 'Kpɔta'],
  ['akpapka', 'Akpakpa'],
  ['potro novo', 'Porto-Novo'],
  ['Akpakpa, Cotonou', 'Akpakpa'],
  ['total parakou', 'Total Nord'],
])('%s finds %s first', (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test('a town comes before the nearer shop and hamlet that share its name', () => {
  expect(search('lome').map(({ kind }) => kind)).toEqual(['city', 'station', 'hamlet']);
});

test('equal matches are ranked by distance, and a short word allows no slip', () => {
  expect(names('tot')).toEqual(['Total Sud', 'Total Nord']);
  expect(names('tot', { lat: 10, lng: 2 })).toEqual(['Total Nord', 'Total Sud']);
  expect([names('lume'), names('parakou'), names(' ')]).toEqual([[], [], []]);
});

test('what both lists hold appears once, and an unnamed station in the reader’s language', () => {
  expect(names('porto')).toEqual(['Porto-Novo']);
  expect(search('akpakpa', COTONOU, 'en')).toMatchObject([
    { name: 'Akpakpa', lat: 6.365 },
    { name: 'Fuel station · Akpakpa' },
  ]);
  expect(gazetteer.nearest({ lat: 6.13, lng: 1.3 }, 'BJ').countryCode).toBe('BJ');
});

const word = (options) => fc.string({ unit: fc.constantFrom('a', 'b', 'c'), ...options });

test('slips equal a search by edit distance', () => {
  const withinOne = (a, b) => {
    let i = 0;
    while (i < a.length && a[i] === b[i]) i++;
    const swapped = a.slice(0, i) + a.charAt(i + 1) + a.charAt(i) + a.slice(i + 2);
    const [x, y] = [a.slice(i), b.slice(i)];
    return swapped === b || x.slice(1) === y.slice(1) || x.slice(1) === y || x === y.slice(1);
  };
  const terms = fc.array(word({ minLength: 1, maxLength: 8, size: 'max' }), {
    minLength: 60,
    maxLength: 60,
  });
  fc.assert(
    fc.property(terms, word({ minLength: 5, maxLength: 6 }), (all, typed) => {
      const lexicon = new Lexicon(all.map((term) => [term]));
      const found = lexicon.corrections(typed).map((prefix) => lexicon.startingWith(prefix));
      const expected = all.flatMap((term, i) =>
        [...term].some((_, end) => withinOne(typed, term.slice(0, end + 1))) ? [i] : [],
      );
      expect(new Set(found.flatMap((run) => [...run]))).toEqual(new Set(expected));
    }),
  );
});

test('the few best are the start of the whole ranking', () => {
  const point = fc.record({
    lat: fc.integer({ min: 6000, max: 12_000 }).map((it) => it / 1000),
    lng: fc.integer({ min: -100, max: 3800 }).map((it) => it / 1000),
  });
  const entry = fc.tuple(point, word({ minLength: 1, maxLength: 2 }), fc.nat(2));
  fc.assert(
    fc.property(fc.array(entry, { minLength: 50 }), point, (list, near) => {
      const entries = list.map(([at, name, standing]) => ({
        ...at,
        name,
        standing,
        aliases: '',
        surroundings: '',
      }));
      const expected = entries
        .filter(({ name }) => name.startsWith('a'))
        .map((it) => [
          it.name === 'a' ? it.standing : 3 + Math.min(it.standing, 1),
          distanceM(near, it),
        ])
        .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
      const hits = new NameIndex(entries).search('a', near, 8);
      expect(hits.map((hit) => [hit.rank, hit.distanceM])).toEqual(expected.slice(0, 8));
    }),
  );
});
