import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carpool/rules/time';
import { afterEach, expect, it } from 'vitest';
import { refusal, type TestUser } from '../../../test/clients';
import { EXPO_ACCESS_TOKEN, useExpoPush } from '../../../test/expo-push';
import { useTestServer } from '../../../test/server';
import { openPushService } from './expo';
import { notify } from './service';

const expo = useExpoPush();
const server = useTestServer({
  env: () => ({ EXPO_PUSH_URL: expo.url, EXPO_ACCESS_TOKEN }),
  shared: true,
});
afterEach(() => server.db.deleteFrom('pushDevices').execute());

const token = (name: string) => `ExponentPushToken[${name}]`;
async function device(name: string, language: 'fr' | 'en' = 'fr', phone?: string) {
  const user = await server.user({ phone });
  await user.api.registerPushToken({ body: { token: token(name), language } });
  return user;
}
const tell = (...users: TestUser[]) =>
  server.platform.store.transact((tx) =>
    notify(
      tx,
      users.map(({ id }) => id),
      { kind: 'document_approved', documentKind: 'licence' },
    ),
  );
async function after(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
}
const reached = () => expo.taken.map(({ to }) => to.slice(18, -1)).sort();
const tokensIn = async (table: 'pushDevices' | 'pushOutbox') =>
  (await server.db.selectFrom(table).select('token').execute()).map((row) => row.token).sort();

it('pushes to each device in its own language, then clears the outbox by receipt', async () => {
  const user = await device('a');
  await device('b', 'fr', user.phone);
  await user.api.registerPushToken({ body: { token: token('a'), language: 'en' } });
  const invalid = user.api.registerPushToken({ body: { token: 'abc', language: 'en' } });
  expect(await refusal(invalid)).toBe('invalid_input');
  await tell(user);
  await after(0);

  const [data] = (await user.api.listNotifications()).items;
  expect(expo.taken.sort((a, b) => a.to.localeCompare(b.to))).toMatchObject([
    { to: token('a'), title: 'Document approved', body: 'Driving licence', data },
    { to: token('b'), title: 'Document validé', body: 'Permis de conduire', data },
  ]);
  await after(14 * MINUTE_MS);
  expect(expo.requests).toBe(1);
  await after(MINUTE_MS);
  expect(await tokensIn('pushOutbox')).toEqual([]);
});

it('forgets dead tokens, retries passing refusals and isolates a foreign token', async () => {
  const names = ['dead', 'dies', 'busy', 'slow', 'unpaid', 'foreign'];
  const users = await Promise.all(names.map((name) => device(name)));
  expo.ticketErrors = {
    [token('dead')]: 'DeviceNotRegistered',
    [token('busy')]: 'MessageRateExceeded',
    [token('unpaid')]: 'InvalidCredentials',
  };
  expo.receiptErrors = { [token('dies')]: 'DeviceNotRegistered', [token('slow')]: 'late' };
  await tell(...users);
  await after(0);
  expect(reached()).toEqual(['dies', 'foreign', 'slow']);

  expo.ticketErrors = {};
  await after(15 * MINUTE_MS);
  await after(15 * MINUTE_MS);
  expect(reached()).toEqual(['busy', 'dies', 'foreign', 'slow']);
  expect(await tokensIn('pushDevices')).toEqual(['busy', 'foreign', 'slow', 'unpaid'].map(token));
  expect(await tokensIn('pushOutbox')).toEqual([token('slow')]);
  expect(server.logs.join()).toContain('InvalidCredentials');
  expect(server.logs.join()).not.toContain('PushToken');
  await after(DAY_MS);
  expect(await tokensIn('pushOutbox')).toEqual([]);
});

it('backs off through an outage, survives a restart and gives up after six hours', async () => {
  const user = await device('a');
  await tell(user);
  expo.outage = 503;
  const requests = [];
  for (let minute = 0; minute < 8; minute++) {
    await after(minute === 0 ? 0 : MINUTE_MS);
    requests.push(expo.requests);
  }
  expect(requests).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);

  await server.restart();
  expo.outage = undefined;
  await after(8 * MINUTE_MS);
  expect(reached()).toEqual(['a']);
  await tell(user);
  await after(6 * HOUR_MS);
  expect(reached()).toEqual(['a']);
});

it('pushes nothing after a sign-out, to a phone that changed hands, or once read', async () => {
  const [left, sold, read] = [await device('left'), await device('sold'), await device('read')];
  await tell(left, sold, read);
  await left.api.signOut();
  await device('sold');
  await read.api.markNotificationsRead();
  await tell(left, sold);
  await after(0);
  expect(expo.requests).toBe(0);

  server.clock.advance(61 * DAY_MS);
  await tell(read);
  await after(0);
  expect(expo.requests).toBe(0);
});

it('sends each push once, in batches of 100, when several workers run at once', async () => {
  const users = await Promise.all(Array.from({ length: 10 }, (_, i) => device(`d${i}`)));
  for (let round = 0; round < 23; round++) await tell(...users);
  await Promise.all([after(0), after(0), after(0)]);
  expect(new Set(expo.taken.map(({ data }) => data.id)).size).toBe(230);
  expect(expo.taken).toHaveLength(230);
});

it('stops waiting for a service that hangs', async () => {
  expo.outage = 'hang';
  const service = openPushService(expo.url, EXPO_ACCESS_TOKEN, 50);
  await expect(service.send([{ to: token('a') }])).rejects.toMatchObject({
    cause: { code: 'UND_ERR_HEADERS_TIMEOUT' },
  });
  await service.close();
});
