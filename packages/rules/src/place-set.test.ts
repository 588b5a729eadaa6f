import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import KDBush from 'kdbush';
import { distanceM } from './geo';
import { CATEGORIES, placeName, SERVICE_STATUSES, SERVICE_TYPES, serviceIdOf } from './place';
import { matchesFilter } from './place-filter';
import { PlaceSet } from './place-set';
import { isStale } from './stock';

const place = (fields) => ({
  id: 'a',
  name: 'Station A',
  unnamed: false,
  brand: null,
  category: 'fuel',
  locality: 'Akpakpa',
  city: 'Cotonou',
  lat: 6.36,
  lng: 2.43,
  services: [],
  revision: 1,
  ...fields,
});
const selling = (stock) => Object.entries(stock).map(([type, status]) => ({ type, status }));

afterEach(() => vi.restoreAllMocks());

test.each([
  [{ category: 'gas' }, true],
  [{ category: 'car_wash' }, false],
  [{ category: 'gas', available: true }, false],
  [{ category: 'fuel', available: true }, true],
  [{ category: 'fuel', service: 'diesel' }, true],
  [{ category: 'fuel', service: 'diesel', available: true }, false],
  [{ service: 'air' }, false],
  [{ available: true }, true],
])('petrol in, diesel unconfirmed and gas out: %j finds it: %s', (filter, found) => {
  const services = selling({
    petrol: 'available',
    diesel: 'unconfirmed',
    gas_cylinder: 'out_of_stock',
  });
  expect(matchesFilter(place({ services }), filter)).toBe(found);
});

test('a status is stale after 24 hours, and one never confirmed is not', () => {
  const updatedAt = '2027-01-08T08:00:00.000Z';
  const dayLater = Date.parse('2027-01-09T08:00:00Z');
  expect([isStale({ updatedAt }, dayLater), isStale({ updatedAt }, dayLater + 1)]).toEqual([
    false,
    true,
  ]);
  expect(isStale({ updatedAt: null }, dayLater)).toBe(false);
});

test('an unnamed place shows its brand, else its category, with its locality', () => {
  expect(placeName(place({ unnamed: true }), 'fr')).toBe('Station-service · Akpakpa');
  expect(placeName(place({ unnamed: true }), 'en')).toBe('Fuel station · Akpakpa');
  expect(placeName(place({ unnamed: true, brand: 'Oryx' }), 'en')).toBe('Oryx · Akpakpa');
  expect(placeName(place({ brand: 'Oryx' }), 'en')).toBe('Station A');
});

test('a place and its services have ids that all differ', () => {
  const id = '3f0c1c1e-8d5b-4c56-9f0e-6a7b8c9d0e02';
  expect(new Set([id, ...SERVICE_TYPES.map((type) => serviceIdOf(id, type))]).size).toBe(7);
});

test('whatever the order of arrival, the latest word on a place stands', () => {
  const history = fc.array(fc.boolean(), { minLength: 1, maxLength: 6 }).chain((removals) => {
    const events = removals.map((removed, i) => ({ removed, revision: i + 1 }));
    const arrivals = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });
    return fc.tuple(fc.constant(events.at(-1)), arrivals);
  });
  fc.assert(
    fc.property(history, ([last, arrivals]) => {
      const set = new PlaceSet();
      for (const { removed, revision } of arrivals) {
        if (removed) set.remove('a', revision);
        else set.put(place({ revision }));
      }
      expect(set.get('a')?.revision).toBe(last.removed ? undefined : last.revision);
    }),
  );
});

test('the nearest equal a brute-force search, through any run of changes', () => {
  const point = fc.record({
    lat: fc.integer({ min: 6000, max: 11_000 }).map((it) => it / 1000),
    lng: fc.integer({ min: 0, max: 3500 }).map((it) => it / 1000),
  });
  const category = fc.constantFrom(...CATEGORIES);
  const service = fc.constantFrom(...SERVICE_TYPES);
  const status = fc.constantFrom(...SERVICE_STATUSES);
  const whole = fc.tuple(
    point,
    fc.record({ category, services: fc.dictionary(service, status).map(selling) }),
  );
  const filter = fc.record({ category, service, available: fc.boolean() }, { requiredKeys: [] });
  const step = fc.tuple(fc.nat(79), fc.oneof(status, whole, fc.constant(null)));
  fc.assert(
    fc.property(
      fc.array(whole, { minLength: 80, maxLength: 80 }),
      fc.array(step),
      fc.tuple(point, filter, fc.integer({ min: 1, max: 12 })),
      (start, steps, [from, wanted, limit]) => {
        const model = new Map(
          start.map(([at, rest], n) => [`${n}`, place({ id: `${n}`, ...at, ...rest })]),
        );
        const set = new PlaceSet(model.values());
        for (const [i, [n, change]] of steps.entries()) {
          const held = { ...(model.get(`${n}`) ?? place({ id: `${n}` })), revision: i + 2 };
          const next = Array.isArray(change)
            ? Object.assign(held, ...change)
            : { ...held, services: held.services.map((it) => ({ ...it, status: change })) };
          if (change === null) model.delete(next.id);
          else model.set(next.id, next);
          if (change === null) set.remove(next.id, next.revision);
          else set.put(next);
          const matching = [...model.values()].filter((it) => matchesFilter(it, wanted));
          const distances = matching.map((it) => distanceM(from, it)).sort((a, b) => a - b);
          const found = set.nearest(from, wanted, limit);
          expect(found.map((it) => it.distanceM.toFixed(3))).toEqual(
            distances.slice(0, limit).map((it) => it.toFixed(3)),
          );
          expect(set.within({ west: 0, south: 6, east: 4, north: 11 }, wanted)).toHaveLength(
            matching.length,
          );
        }
      },
    ),
  );
});

test('a change of stock rebuilds no index, and a new name is found', () => {
  const set = new PlaceSet([place({ services: selling({ diesel: 'out_of_stock' }) })]);
  const look = () => [
    set.nearest(place(), { available: true }, 5).length,
    set.named('station').length,
  ];
  expect(look()).toEqual([0, 1]);
  const [trees, names] = [vi.spyOn(KDBush.prototype, 'finish'), set['names']];

  set.put(place({ services: selling({ diesel: 'available' }), revision: 2 }));

  expect(look()).toEqual([1, 1]);
  expect(trees).not.toHaveBeenCalled();
  expect(set['names']).toBe(names);
  set.put(place({ name: 'Relais', brand: 'Oryx', revision: 3 }));
  expect([set.named('station'), set.named('oryx').length]).toEqual([[], 1]);
});
