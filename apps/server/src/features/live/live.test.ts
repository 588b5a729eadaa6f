import { once } from 'node:events';
import { MAX_CLIENT_MESSAGE_BYTES, MAX_TOPICS } from '@carpool/contract/live';
import { DAY_MS } from '@carpool/rules/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const place = `place:${crypto.randomUUID()}`;
const publish = (topics, message = { type: 'resync' }) =>
  server.platform.store.transact(async (tx) => tx.live(topics, message));
const count = (live, type) => live.messages.filter((message) => message.type === type).length;

test('an event reaches each subscriber once, and nobody else', async () => {
  const both = await server.live({ topics: [place, 'catalogue'] });
  const left = await server.live({ topics: [place] });
  left.send({ type: 'subscribe', topics: [] });
  await left.next('subscribed');

  await publish([place, 'catalogue']);
  await Promise.all([both.flush(), left.flush()]);
  expect([count(both, 'resync'), count(left, 'resync')]).toEqual([1, 0]);
});

test('a transaction that rolls back sends nothing', async () => {
  const live = await server.live({ topics: [place] });
  const failing = server.platform.store.transact(async (tx) => {
    tx.live(place, { type: 'account_changed' });
    throw new Error('no');
  });
  await expect(failing).rejects.toThrow('no');
  await publish(place);
  await live.next('resync');
  expect(count(live, 'account_changed')).toBe(0);
});

test("a user's events reach only sockets that proved to be theirs", async () => {
  const user = await server.user();
  const own = await server.live({ token: user.token });
  const forged = await server.live({ token: `${user.id}.guess` });
  const nosy = await server.live();
  nosy.send({ type: 'subscribe', topics: [`user:${user.id}`] });
  expect(await nosy.next('error')).toMatchObject({ code: 'invalid_input' });
  await forged.next('signed_out');

  await user.api.updateMe({ body: { displayName: 'Autre nom' } });
  await Promise.all([own, forged, nosy].map((live) => live.flush()));
  expect([own, forged, nosy].map((live) => count(live, 'account_changed'))).toEqual([1, 0, 0]);
});

test("signing out ends that token's socket and spares the user's other device", async () => {
  const first = await server.user();
  const second = await server.user({ phone: first.phone });
  const [gone, kept] = [await server.live(first), await server.live(second)];

  await first.api.signOut();
  await gone.next('signed_out');
  await second.api.updateMe({ body: { displayName: 'Autre nom' } });
  await kept.next('account_changed');
  await gone.flush();
  expect([count(gone, 'account_changed'), count(kept, 'signed_out')]).toEqual([0, 0]);
});

test('a socket is signed out when its token expires', async () => {
  const live = await server.live(await server.user());
  server.clock.advance(61 * DAY_MS);
  await server.runJobs();
  expect(await live.next('signed_out')).toBeDefined();
});

test('a silent socket is dropped after three heartbeats, and one that pings is kept', async () => {
  const [silent, pinging] = [await server.live(), await server.live()];
  const dropped = once(silent.socket, 'close');
  for (let beat = 0; beat < 4; beat++) {
    await pinging.flush();
    await server.runJobs();
  }
  await dropped;
  await pinging.flush();
  expect(count(pinging, 'pong')).toBe(5);
});

test('too many topics are refused, and an oversized message or a flood closes the socket', async () => {
  const live = await server.live();
  live.send({ type: 'subscribe', topics: Array(MAX_TOPICS + 1).fill('catalogue') });
  await live.next('error');
  live.socket.send('x'.repeat(MAX_CLIENT_MESSAGE_BYTES + 1));
  await once(live.socket, 'close');

  const flood = await server.live();
  for (let i = 0; i < 300; i++) flood.send({ type: 'ping' });
  expect((await once(flood.socket, 'close'))[0]).toBe(1008);
});

test('a socket that never reads is dropped, and those that read miss nothing', async () => {
  const [deaf, reading] = [
    await server.live({ topics: [place] }),
    await server.live({ topics: [place] }),
  ];
  const { openSockets } = server.app.features.find((feature) => 'openSockets' in feature);
  deaf.socket.pause();
  let sent = 0;
  // The kernel's buffers take some megabytes first.
  for (; openSockets() === 2 && sent < 10_000; sent += 20) {
    await server.platform.store.transact(async (tx) => {
      for (let i = 0; i < 20; i++)
        tx.live(place, { type: 'error', code: `${i}`, message: 'x'.repeat(7000) });
    });
    if (sent % 200 === 0) await reading.flush();
  }
  await reading.flush();
  expect([openSockets(), count(reading, 'error')]).toEqual([1, sent]);
});

test('after events were interrupted, sockets refetch and a session that ended meanwhile is out', async () => {
  const [ended, other] = [await server.user(), await server.user()];
  const [gone, kept] = [await server.live(ended), await server.live(other)];
  await server.db.deleteFrom('sessions').where('userId', '=', ended.id).execute();
  await sql`select pg_notify('carpool', 'not an event')`.execute(server.db);

  await Promise.all([gone.next('resync'), kept.next('resync')]);
  expect([count(gone, 'signed_out'), count(kept, 'signed_out')]).toEqual([1, 0]);
});
