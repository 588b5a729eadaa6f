import { isStale, outOfStock } from '@carpool/rules/stock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carpool/rules/time';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/clients';
import { createStation, makeManager, serviceAt, setStock } from '../../../test/places';
import { useTestServer } from '../../../test/server';
import { countPlaces } from './service';

const server = useTestServer();
const read = ({ id }) => server.api.getPlace({ params: { id } });

async function managedStation(fields = {}) {
  const admin = await server.admin();
  const place = await createStation(admin, fields);
  return { admin, place, manager: await makeManager(admin, await server.user(), place) };
}

test('check 3: a user without a link cannot change a service, and nothing changes', async () => {
  const { admin, place } = await managedStation();
  const other = await managedStation({ name: 'Station B' });
  const before = await read(place);
  const params = serviceAt(place, 'diesel');

  for (const user of [await server.user(), other.manager, admin]) {
    const attempts = [
      setStock(user, place, 'diesel', 'out_of_stock'),
      user.api.confirmStock({ params }),
      user.api.addService({ params, body: { type: 'air' } }),
      user.api.removeService({ params }),
    ];
    expect(await Promise.all(attempts.map(refusal))).toEqual(Array(4).fill('forbidden'));
  }
  const body = { status: 'out_of_stock' } as const;
  expect(await refusal(server.api.setServiceStatus({ params, body }))).toBe('unauthenticated');
  const throughOwnStation = { params: { ...params, id: other.place.id }, body };
  expect(await refusal(other.manager.api.setServiceStatus(throughOwnStation))).toBe('not_found');
  expect(await read(place)).toEqual(before);
});

test('a change reaches watchers whole, with a later revision and without its author', async () => {
  const { place, manager } = await managedStation();
  const live = await server.live({ topics: [`place:${place.id}`, 'catalogue'] });

  const saved = await setStock(manager, place, 'petrol', 'out_of_stock');

  expect(saved).toMatchObject({ status: 'out_of_stock', updatedAt: '2027-01-08T08:00:00.000Z' });
  expect(saved.place.revision).toBeGreaterThan(place.revision);
  expect((await live.next('place_changed')).place).toEqual(saved.place);
  expect(await live.next('catalogue_changed')).toMatchObject({ stockOnly: true });
  const nearby = await server.api.nearbyPlaces({ query: { lat: place.lat, lng: place.lng } });
  expect(nearby.items).toEqual([{ ...saved.place, distanceM: 0 }]);
  expect(JSON.stringify([saved, live.messages, nearby])).not.toContain(manager.id);
  const stored = await server.db.selectFrom('placeServices').selectAll().execute();
  expect(stored.find(({ id }) => id === saved.id).updatedBy).toBe(manager.id);
});

test('stock: old at A, out at B, not sold at C; then A reconfirms', async () => {
  const [a, b] = [await managedStation(), await managedStation({ name: 'Station B' })];
  const c = await createStation(a.admin, { name: 'Station C', services: [{ type: 'petrol' }] });
  await setStock(a.manager, a.place, 'diesel', 'available');
  server.clock.advance(25 * HOUR_MS - 5 * MINUTE_MS);
  await setStock(b.manager, b.place, 'diesel', 'out_of_stock');
  server.clock.advance(5 * MINUTE_MS);
  const now = server.clock.now();
  const diesel = async (place) => (await read(place)).services.find((it) => it.type === 'diesel');

  expect((await diesel(a.place)).status).toBe('available');
  expect(isStale(await diesel(a.place), now)).toBe(true);
  expect(outOfStock(await read(b.place))).toMatchObject([{ type: 'diesel' }]);
  expect(isStale(await diesel(b.place), now)).toBe(false);
  expect(await diesel(c)).toBeUndefined();
  expect(await countPlaces(server.db, now)).toMatchObject({ stations: 3, freshStations: 1 });

  const confirmed = await a.manager.api.confirmStock({ params: { id: a.place.id } });
  expect(isStale(await diesel(a.place), now)).toBe(false);
  expect(confirmed.services[0]).toMatchObject({ status: 'unconfirmed', updatedAt: null });

  server.clock.advance(2 * DAY_MS);
  const again = await setStock(a.manager, a.place, 'diesel', 'available');
  expect(isStale(again, server.clock.now())).toBe(false);
});

test('simultaneous changes to two services of a station both hold', async () => {
  const { place, manager } = await managedStation();
  await Promise.all([
    setStock(manager, place, 'petrol', 'available'),
    setStock(manager, place, 'diesel', 'out_of_stock'),
  ]);
  await server.restart();
  expect((await read(place)).services.map((it) => it.status)).toEqual([
    'available',
    'out_of_stock',
  ]);
});

test('a manager adds and removes services, and a retry adds nothing', async () => {
  const { place, manager } = await managedStation();
  const params = { id: place.id };
  await manager.api.addService({ params, body: { type: 'gas_cylinder', status: 'available' } });
  await manager.api.addService({ params, body: { type: 'gas_cylinder' } });
  await manager.api.removeService({ params: serviceAt(place, 'petrol') });

  expect((await manager.api.myStations()).items).toMatchObject([
    {
      services: [
        { type: 'diesel', status: 'unconfirmed' },
        { type: 'gas_cylinder', status: 'available' },
      ],
    },
  ]);
});

test('whoever waits for a service is told once when it is back', async () => {
  const { place, manager } = await managedStation();
  const [waiting, gaveUp, forgotten] = [
    await server.user(),
    await server.user(),
    await server.user(),
  ];
  const params = serviceAt(place, 'diesel');
  const notices = async (user) => (await user.api.listNotifications()).items;
  await setStock(manager, place, 'diesel', 'out_of_stock');
  await forgotten.api.setStockAlert({ params });
  server.clock.advance(20 * DAY_MS);
  for (const user of [waiting, waiting, gaveUp]) await user.api.setStockAlert({ params });
  await gaveUp.api.removeStockAlert({ params });
  for (const user of [manager, forgotten]) await user.api.getMe();
  server.clock.advance(11 * DAY_MS);
  await server.runJobs();
  expect((await waiting.api.myStockAlerts()).items).toMatchObject([{ type: 'diesel' }]);

  await setStock(manager, place, 'petrol', 'available');
  expect(await notices(waiting)).toEqual([]);
  await setStock(manager, place, 'diesel', 'available');
  await setStock(manager, place, 'diesel', 'available');

  expect(await notices(waiting)).toMatchObject([
    { kind: 'back_in_stock', placeId: place.id, placeName: 'Station A', service: 'diesel' },
  ]);
  expect([await notices(gaveUp), await notices(forgotten)]).toEqual([[], []]);
  expect(await refusal(waiting.api.setStockAlert({ params }))).toBe('already_in_stock');
});
