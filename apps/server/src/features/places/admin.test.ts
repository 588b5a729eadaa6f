import { weekOf } from '@carpool/rules/hours';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newPhone, refusal, signInAt } from '../../../test/clients';
import { createStation, makeManager, serviceAt, setStock } from '../../../test/places';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const by = ({ id }) => ({ params: { id } });
const kinds = async (user) => (await user.api.listNotifications()).items.map(({ kind }) => kind);

async function photo() {
  const create = { width: 2400, height: 1600, channels: 3, background: 'teal' } as const;
  return new Blob([await sharp({ create }).jpeg().toBuffer()]);
}

test('a place is created, edited, closed and reopened, and phones hear each step', async () => {
  const admin = await server.admin();
  expect(await refusal(createStation(admin, { lat: 6.45, lng: 3.39 }))).toBe('outside_countries');
  const place = await createStation(admin, { name: '', brand: 'Oryx' });
  expect(place).toMatchObject({ unnamed: true, country: 'BJ', city: 'Cotonou', hours: null });
  expect(place.name).toBe(`Oryx · ${place.locality}`);
  await setStock(
    await makeManager(admin, await server.user(), place),
    place,
    'diesel',
    'available',
  );
  const live = await server.live({ topics: [`place:${place.id}`] });

  const body = {
    name: 'Station du Port',
    lat: 6.14,
    lng: 1.23,
    phone: '00228 90 11 23 45',
    hours: { fri: [['06:00', '02:00']] },
    services: [{ type: 'diesel' }, { type: 'air' }],
  };
  await admin.api.updatePlace({ ...by(place), body });
  expect((await live.next('place_changed')).place).toMatchObject({
    name: 'Station du Port',
    brand: 'Oryx',
    country: 'TG',
    city: 'Lomé',
    phone: '+22890112345',
    hours: weekOf((day) => body.hours[day] ?? []),
    services: [
      { type: 'diesel', status: 'available' },
      { type: 'air', status: 'unconfirmed' },
    ],
  });

  await admin.api.closePlace(by(place));
  expect((await live.next('place_removed')).id).toBe(place.id);
  expect(await refusal(server.api.getPlace(by(place)))).toBe('not_found');
  expect(
    (await server.api.nearbyPlaces({ query: { lat: place.lat, lng: place.lng } })).items,
  ).toEqual([]);
  expect((await admin.api.adminPlaces({ query: { closed: true } })).items).toHaveLength(1);

  await admin.api.reopenPlace(by(place));
  expect(await server.api.getPlace(by(place))).toEqual((await live.next('place_changed')).place);
});

test('a merge keeps what either place knew, with its managers, photos and alerts', async () => {
  const admin = await server.admin();
  const kept = await createStation(admin, { name: '' });
  const duplicate = await createStation(admin, {
    name: 'Station Étoile',
    lat: 6.3655,
    phone: '+2290197123456',
    services: [{ type: 'diesel' }, { type: 'gas_cylinder' }],
  });
  await createStation(admin, { name: 'Lavage Étoile', category: 'car_wash' });
  await createStation(admin, { name: 'Station Lune', lat: 6.3662 });
  const manager = await makeManager(admin, await server.user(), duplicate);
  await setStock(manager, duplicate, 'diesel', 'out_of_stock');
  await admin.api.addPlacePhoto({ ...by(duplicate), file: await photo() });
  const waiting = await server.user();
  await waiting.api.setStockAlert({ params: serviceAt(duplicate, 'diesel') });
  await waiting.api.claimPlace(by(duplicate));
  for (const query of [{}, { placeId: kept.id }]) {
    expect((await admin.api.duplicatePlaces({ query })).items).toMatchObject([
      { a: { id: kept.id }, b: { id: duplicate.id }, distanceM: 11 },
    ]);
  }

  const merged = await admin.api.mergePlaces({ ...by(kept), body: { duplicateId: duplicate.id } });

  expect(merged).toMatchObject({ name: 'Station Étoile', phone: '+2290197123456', lat: 6.3654 });
  expect(merged.services.map(({ type, status }) => `${type} ${status}`)).toEqual([
    'petrol unconfirmed',
    'diesel out_of_stock',
    'gas_cylinder unconfirmed',
  ]);
  expect(await admin.api.adminPlace(by(kept))).toEqual(merged);
  expect([merged.photos.length, merged.managerCount]).toEqual([1, 1]);
  expect((await server.api.getPlace(by(duplicate))).id).toBe(kept.id);
  expect((await admin.api.duplicatePlaces()).items).toEqual([]);
  expect((await admin.api.adminClaims()).items).toMatchObject([{ placeId: kept.id }]);
  expect(await refusal(admin.api.reopenPlace(by(duplicate)))).toBe('not_found');
  await setStock(manager, merged, 'diesel', 'available');
  expect(await kinds(waiting)).toEqual(['back_in_stock']);
});

test('a photo is served in two sizes, cacheable, until it is removed', async () => {
  const admin = await server.admin();
  const place = await createStation(admin);
  const upload = (file) => admin.api.addPlacePhoto({ ...by(place), file });
  expect(await refusal(upload(new Blob(['<svg/>'])))).toBe('invalid_image');
  const { photos, photoIds } = await upload(await photo());

  for (const [query, width] of [
    ['', 1080],
    ['?size=small', 360],
  ]) {
    const reply = await fetch(server.url + photos[0] + query);
    expect(reply.headers.get('cache-control')).toContain('immutable');
    const image = await sharp(Buffer.from(await reply.arrayBuffer())).metadata();
    expect(image).toMatchObject({ format: 'webp', width });
  }

  await server.platform.files.put('photos', 'webp', Buffer.from('left by a crash'));
  server.clock.set(Date.now() + 48 * 3_600_000);
  await server.runJobs();
  expect(await server.platform.files.list('photos')).toHaveLength(2);

  const again = await server.admin();
  await again.api.removePlacePhoto({ params: { id: place.id, photoId: photoIds[0] } });
  expect((await server.api.getPlace(by(place))).photos).toEqual([]);
  expect((await fetch(server.url + photos[0])).status).toBe(404);
  expect(await server.platform.files.list('photos')).toEqual([]);
});

test('a number linked before its first sign-in is a manager until it is unlinked', async () => {
  const admin = await server.admin();
  const place = await createStation(admin);
  const phone = newPhone();
  const link = () => admin.api.linkManager({ ...by(place), body: { phone } });
  expect(await link()).toEqual(await link());
  await makeManager(admin, await server.user(), place);

  const manager = await signInAt(server.url, { phone });
  expect(manager.user.roles).toContain('manager');
  expect(await kinds(manager)).toEqual(['manager_linked']);
  const first = await admin.api.adminManagers({ query: { placeId: place.id, limit: 1 } });
  const second = await admin.api.adminManagers({ query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map((it) => it.phone)).size).toBe(2);
  expect(second.items).toHaveLength(1);

  const live = await server.live({ token: manager.token });
  await admin.api.unlinkManager({ params: { id: place.id, userId: manager.id } });
  await live.next('account_changed');
  expect(await refusal(setStock(manager, place, 'diesel', 'available'))).toBe('forbidden');
});

test('claims wait in a queue, and their authors hear the answer', async () => {
  const admin = await server.admin();
  const place = await createStation(admin);
  const [owner, stranger] = [await server.user(), await server.user()];
  const claim = await owner.api.claimPlace({ ...by(place), body: { note: 'Depuis 2019' } });
  expect(await owner.api.claimPlace(by(place))).toEqual(claim);
  server.clock.advance(1000);
  const other = await stranger.api.claimPlace(by(place));

  const queue = await admin.api.adminClaims({ query: { limit: 1 } });
  expect(queue.items).toMatchObject([{ phone: owner.phone, note: 'Depuis 2019' }]);
  const rest = await admin.api.adminClaims({ query: { cursor: queue.nextCursor } });
  expect(rest.items).toMatchObject([{ id: other.id }]);

  const review = (which, body) => admin.api.reviewClaim({ ...by(which), body });
  await review(claim, { status: 'approved' });
  await review(other, { status: 'rejected', reason: 'Inconnu à la station' });
  expect(await refusal(review(other, { status: 'approved' }))).toBe('claim_already_reviewed');
  expect([await kinds(owner), await kinds(stranger)]).toEqual([
    ['claim_approved'],
    ['claim_rejected'],
  ]);
  expect((await owner.api.myStations()).items).toHaveLength(1);
  expect((await stranger.api.myClaims()).items).toMatchObject([{ reason: 'Inconnu à la station' }]);
  expect(await refusal(owner.api.claimPlace(by(place)))).toBe('already_manager');
});

test('the table is searched as people type, and paged without gaps', async () => {
  const admin = await server.admin();
  for (const name of ["Gare de N'Dali", 'Étoile Rouge', 'Total', 'Total', 'Total']) {
    await createStation(admin, { name, address: name === 'Total' ? 'Rue 12' : '' });
  }
  const find = async (query) => (await admin.api.adminPlaces({ query })).items.map((it) => it.name);

  expect(await find({ q: 'ndali' })).toEqual(["Gare de N'Dali"]);
  expect(await find({ q: 'ROU etoi cotonou' })).toEqual(['Étoile Rouge']);
  expect(await find({ q: "'rue:* & | !12\\" })).toHaveLength(3);
  expect(await find({ q: 'total', country: 'TG' })).toEqual([]);

  const ids = [];
  let cursor;
  do {
    const page = await admin.api.adminPlaces({ query: { limit: 2, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([5, 5]);
});

test('a search of the table puts names that start as typed first, across pages', async () => {
  const admin = await server.admin();
  for (const name of ['Avenue du Port', 'Port Sud', 'Zone du port', 'Garage', 'Pòrt Nord']) {
    await createStation(admin, { name });
  }
  const names = [];
  let cursor;
  do {
    const page = await admin.api.adminPlaces({ query: { q: 'PORT', limit: 1, cursor } });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  expect(names).toEqual(['Pòrt Nord', 'Port Sud', 'Avenue du Port', 'Zone du port']);
});
