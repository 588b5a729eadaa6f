import { MINUTE_MS } from '@carpool/rules/time';
import { DEMO_CODE } from '@carpool/rules/sign-in';
import { expect, test } from 'vitest';
import { bookAndAccept, idsOf, newDriver, on, publish, tripNotices } from '../../../test/carpool';
import { refusal, signInAt, type Api } from '../../../test/clients';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

async function readAll(
  api: Api,
  query: { q?: string; limit: number; cursor?: string },
): Promise<string[]> {
  const page = await api.listUsers({ query });
  const rest = page.nextCursor ? await readAll(api, { ...query, cursor: page.nextCursor }) : [];
  return [...idsOf(page), ...rest];
}

test('a user is found by any word of their name and by their number however it is typed', async () => {
  const { api } = await server.admin();
  const benin = await server.user({ phone: '+2290166123456', name: 'Élève N’Dali-Test' });
  const togo = await server.user({ phone: '+22890118877', name: 'Ɖɔ̌ Cœur Essai' });
  const searches = {
    [benin.id]: [
      'eleve',
      'ÉLÈ',
      'ndali',
      "n'dali",
      'dali él',
      '+229 01 66 12 34 56',
      '66 12 34 56',
      '0022966123456',
      '229 66 12',
      '01.66.12',
      '…3456',
    ],
    [togo.id]: ['do', 'ɖɔ', 'coeur', 'CŒUR essai', '90 11 88 77', '+228', '(00228) 90-11', '8877'],
  };
  for (const [id, typed] of Object.entries(searches)) {
    for (const q of typed) expect(idsOf(await api.listUsers({ query: { q } })), q).toEqual([id]);
  }
  for (const q of ['leve', 'eleve essai', '1234', '%', "' | z:* !", '\\']) {
    expect(idsOf(await api.listUsers({ query: { q } })), q).toEqual([]);
  }
});

test('pages list everyone once, newest first, also those who joined in the same instant', async () => {
  const admin = await server.admin();
  for (let i = 0; i < 6; i++) await server.user();
  server.clock.advance(MINUTE_MS);
  const newest = await server.user();

  const seen = await readAll(admin.api, { limit: 3 });
  expect(seen[0]).toBe(newest.id);
  expect([seen.length, new Set(seen).size]).toEqual([8, 8]);
  expect(idsOf(await admin.api.listUsers({ query: { group: 'admins' } }))).toEqual([admin.id]);
  expect(await refusal(admin.api.listUsers({ query: { cursor: 'x' } }))).toBe('invalid_input');
});

test('a search pages through every match, whether they are close together or far apart', async () => {
  const { api } = await server.admin();
  const wanted: string[] = [];
  for (let i = 0; i < 30; i++) {
    server.clock.advance(MINUTE_MS);
    const matches = i === 0 || i > 26;
    const { id } = await server.user({ name: matches ? 'Compte cherché' : 'Compte test' });
    if (matches) wanted.unshift(id);
  }
  expect(await readAll(api, { q: 'cherche', limit: 1 })).toEqual(wanted);
});

test('suspension ends tokens and sockets, cancels trips and bookings, and can be lifted', async () => {
  const { api } = await server.admin();
  const [suspect, other, passenger] = [
    await newDriver(server),
    await newDriver(server),
    await server.user(),
  ];
  const booking = await bookAndAccept(passenger, suspect, await publish(suspect));
  const othersTrip = await publish(other);
  await bookAndAccept(suspect, other, othersTrip, { seats: 3 });
  const socket = await server.live({ token: suspect.token });

  expect(await api.suspendUser(on(suspect))).toMatchObject({
    suspendedAt: expect.any(String),
    trips: 1,
    bookings: 1,
  });

  await socket.next('signed_out');
  expect(await refusal(suspect.api.getMe())).toBe('unauthenticated');
  expect(await refusal(signInAt(server.url, suspect))).toBe('account_suspended');
  expect(await passenger.api.getBooking(on(booking))).toMatchObject({ status: 'cancelled' });
  expect(await tripNotices(passenger)).toContain('trip_cancelled');
  expect(await other.api.getTrip(on(othersTrip))).toMatchObject({ status: 'open', seatsLeft: 3 });
  expect(idsOf(await api.listUsers({ query: { group: 'suspended' } }))).toEqual([suspect.id]);

  expect(await api.restoreUser(on(suspect))).toMatchObject({ suspendedAt: null });
  server.clock.advance(MINUTE_MS);
  expect(await refusal(suspect.api.getMe())).toBe('unauthenticated');
  expect((await signInAt(server.url, suspect)).id).toBe(suspect.id);
});

test('suspension always leaves an administrator', async () => {
  const [first, second] = [await server.admin(), await server.admin()];
  expect(await refusal(first.api.suspendUser(on(first)))).toBe('own_account');
  const outcomes = await Promise.all([
    refusal(first.api.suspendUser(on(second))),
    refusal(second.api.suspendUser(on(first))),
  ]);
  expect(outcomes.sort()).toEqual(['accepted', 'unauthenticated']);
});

test('unlocking lets someone who guessed wrong five times sign in at once', async () => {
  const [{ api }, user] = [await server.admin(), await server.user()];
  const verify = (code: string) =>
    refusal(server.api.verifyCode({ body: { phone: user.phone, code } }));
  await server.api.requestCode({ body: { phone: user.phone } });
  for (let i = 0; i < 5; i++) await verify('000000');
  expect(await verify(DEMO_CODE)).toBe('too_many_attempts');
  expect(await api.getUser(on(user))).toMatchObject({ wrongCodes: 5 });

  expect(await api.unlockUser(on(user))).toMatchObject({ wrongCodes: 0 });
  expect((await signInAt(server.url, user)).id).toBe(user.id);
});
