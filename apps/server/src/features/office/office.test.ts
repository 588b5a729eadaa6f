import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import { expect, test } from 'vitest';
import { idsOf, newDriver, on, publish } from '../../../test/carpool';
import { refusal } from '../../../test/clients';
import { uploadDocument } from '../../../test/drivers';
import { createStation, makeManager, setStock } from '../../../test/places';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const body = { subject: 'Bonjour', body: 'Une question' };

test('the overview counts what waits, and stock stops being fresh after a day', async () => {
  const [admin, user, driver] = [
    await server.admin(),
    await server.user(),
    await newDriver(server),
  ];
  const [managed, claimed] = [await createStation(admin), await createStation(admin)];
  await createStation(admin, { category: 'garage', services: [] });
  await setStock(await makeManager(admin, user, managed), managed, 'diesel', 'out_of_stock');
  await user.api.claimPlace({ ...on(claimed), body: {} });
  await uploadDocument(user);
  await user.api.createReport({ body: { tripId: (await publish(driver)).id, reason: 'fraud' } });
  await user.api.sendContactMessage({ body });

  expect(await admin.api.countWaiting()).toEqual({
    documents: 1,
    claims: 1,
    reports: 1,
    messages: 1,
  });
  expect(await admin.api.getOverview()).toEqual({
    places: 3,
    stations: 2,
    freshStations: 1,
    users: 4,
    upcomingTrips: 1,
  });
  server.clock.advance(DAY_MS + 1);
  expect(await admin.api.getOverview()).toMatchObject({ freshStations: 0, upcomingTrips: 0 });
});

test('messages wait oldest first until they are handled, and can be put back', async () => {
  const [{ api }, user] = [await server.admin(), await server.user()];
  const first = await server.api.sendContactMessage({ body });
  server.clock.advance(MINUTE_MS);
  const second = await user.api.sendContactMessage({ body });
  const page = await api.listMessages({ query: { limit: 1 } });
  expect(page.items).toMatchObject([{ ...first, ...body, sender: null, readAt: null }]);
  expect((await api.listMessages({ query: { cursor: page.nextCursor } })).items).toMatchObject([
    { ...second, sender: { id: user.id, phone: user.phone } },
  ]);

  const { readAt } = await api.readMessage(on(first));
  expect(idsOf(await api.listMessages())).toEqual([first.id, second.id]);
  server.clock.advance(MINUTE_MS);
  expect(await api.handleMessage(on(first))).toMatchObject({
    readAt,
    handledAt: expect.any(String),
  });
  await api.readMessage(on(first));
  expect(idsOf(await api.listMessages())).toEqual([second.id]);
  expect(idsOf(await api.listMessages({ query: { status: 'handled' } }))).toEqual([first.id]);

  expect(await api.reopenMessage(on(first))).toMatchObject({ readAt, handledAt: null });
  expect(await refusal(api.readMessage(on(user)))).toBe('not_found');
});

test('the audit log names who and what each action was about, until an account is deleted', async () => {
  const [admin, user] = [await server.admin(), await server.user({ name: 'Compte visé' })];
  const later = async <T>(action: Promise<T>) => action.finally(() => server.clock.advance(1));
  const place = await later(createStation(admin));
  const claim = await user.api.claimPlace({ ...on(place), body: {} });
  await later(admin.api.reviewClaim({ ...on(claim), body: { status: 'approved' } }));
  await later(admin.api.unlinkManager({ params: { id: place.id, userId: user.id } }));
  await later(
    admin.api.reviewDocument({
      ...on(await uploadDocument(user)),
      body: { status: 'rejected', reason: 'Floue' },
    }),
  );
  await uploadDocument(user);
  await refusal(admin.api.suspendUser(on(admin)));

  const log = async (query = {}) =>
    (await admin.api.listAuditEntries({ query })).items.map(({ action, subjects }) => [
      action,
      ...subjects.map(({ name }) => name),
    ]);
  expect(await log()).toEqual([
    ['reviewDocument', 'Compte visé'],
    ['unlinkManager', 'Station A', 'Compte visé'],
    ['reviewClaim', 'Compte visé', 'Station A'],
    ['createPlace', 'Station A'],
  ]);
  expect(
    (await admin.api.listAuditEntries({ query: { action: 'reviewDocument' } })).items,
  ).toMatchObject([
    {
      admin: { id: admin.id },
      confirmed: true,
      details: { kind: 'licence', status: 'rejected', reason: 'Floue' },
    },
  ]);

  await user.api.deleteMe();
  expect(await log({ subjectId: place.id })).toEqual([
    ['unlinkManager', 'Station A'],
    ['createPlace', 'Station A'],
  ]);
});
