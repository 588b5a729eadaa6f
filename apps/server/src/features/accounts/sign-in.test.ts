import { createClient } from '@carpool/contract/client';
import { endpoints } from '@carpool/contract/endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@carpool/rules/time';
import { describe, expect, test } from 'vitest';
import { apiAt, refusal } from '../../../test/clients';
import { useTestServer } from '../../../test/server';
import { unlockSignIn } from './service';

const server = useTestServer({
  env: { TRUSTED_PROXIES: '127.0.0.1', COSTLY_RATE_LIMIT_PER_MINUTE: '150' },
});
const phone = '+2290197123456';

/** A person behind the proxy, at an address of their own. */
function from(address, deviceKey = undefined) {
  const api = createClient(endpoints, {
    baseUrl: server.url,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': address } }),
  });
  return {
    request: (number = phone) => api.requestCode({ body: { phone: number, deviceKey } }),
    verify: (code = '123456', extra = {}) =>
      api.verifyCode({ body: { phone, code, deviceKey, ...extra } }),
    async burnCode() {
      await this.request();
      for (let i = 0; i < 5; i++) expect(await refusal(this.verify('000000'))).toBe('wrong_code');
    },
  };
}
const owner = () => from('192.0.2.1');

describe('numbers', () => {
  test('every spelling of a Benin number, old form included, is one account; nine digits are refused', async () => {
    const ids = new Set();
    for (const typed of ['+229 01 97 12 34 56', '+229 97 12 34 56', '00229.01-97-12-34-56']) {
      await owner().request(typed);
      const { user, token } = await owner().verify('123456', { phone: typed });
      expect(user).toMatchObject({ phone, displayName: null, roles: ['passenger'] });
      expect(token).toContain(user.id);
      ids.add(user.id);
    }
    expect(ids.size).toBe(1);
    for (const typed of ['+229 197 12 34 56', '+33612345678', '97123456', '']) {
      expect(await refusal(owner().request(typed))).toBe('invalid_input');
    }
  });
});

describe('a code', () => {
  test('works once, and only after it was asked for', async () => {
    expect(await refusal(owner().verify())).toBe('code_expired');
    await owner().request();
    const outcomes = await Promise.all([1, 2, 3].map(() => refusal(owner().verify())));
    expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired']);
  });

  test('lasts five minutes', async () => {
    await owner().request();
    server.clock.advance(5 * MINUTE_MS + 1);
    expect(await refusal(owner().verify())).toBe('code_expired');
    await owner().request();
    server.clock.advance(5 * MINUTE_MS);
    expect(await refusal(owner().verify())).toBe('accepted');
  });

  test('can be sent again after 60 seconds', async () => {
    await owner().request();
    server.clock.advance(59 * SECOND_MS);
    await expect(owner().request()).rejects.toMatchObject({ status: 429, retryAfterS: 1 });
    server.clock.advance(SECOND_MS);
    expect(await refusal(owner().request())).toBe('accepted');
  });

  test('takes five guesses even when they arrive at once, and then not the right one', async () => {
    await owner().request();
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () => refusal(owner().verify('000000'))),
    );
    expect(outcomes.filter((code) => code === 'wrong_code')).toHaveLength(5);
    server.clock.advance(2 * MINUTE_MS);
    expect(await refusal(owner().verify())).toBe('too_many_attempts');
  });

  test("is found by its request's id after the phone's address changes", async () => {
    const { requestId } = await owner().request();
    expect(await refusal(from('192.0.2.2').verify())).toBe('code_expired');
    expect(await refusal(from('192.0.2.2').verify('123456', { requestId }))).toBe('accepted');
  });
});

describe('guessing', () => {
  test('waits grow across resends', async () => {
    for (const waitMinutes of [1, 4, 16]) {
      await owner().burnCode();
      await expect(owner().request()).rejects.toMatchObject({ retryAfterS: waitMinutes * 60 });
      server.clock.advance(waitMinutes * MINUTE_MS);
    }
  });

  test("a stranger spoils neither the owner's code nor their cooldown", async () => {
    await owner().request();
    await from('198.51.100.1').burnCode();
    expect(await refusal(owner().verify())).toBe('accepted');
  });

  test('a whole IPv6 network counts as one stranger', async () => {
    await from('2001:db8::1').burnCode();
    expect(await refusal(from('2001:db8:0:0:ffff::2').request())).toBe('too_many_attempts');
    expect(await refusal(from('2001:db8:0:1::1').request())).toBe('accepted');
  });

  test('100 wrong guesses stop all unknown devices until an unlock, but not a known one', async () => {
    await owner().request();
    const { deviceKey } = await owner().verify();
    for (let i = 0; i < 20; i++) await from(`198.51.100.${i}`).burnCode();
    server.clock.advance(30 * DAY_MS);

    expect(await refusal(owner().request())).toBe('too_many_attempts');
    expect(await refusal(from('192.0.2.1', `${deviceKey}x`).request())).toBe('too_many_attempts');
    expect(await refusal(from('198.51.100.0', deviceKey).request())).toBe('accepted');
    await unlockSignIn(server.db, phone);
    expect(await refusal(owner().request())).toBe('accepted');
  });

  test('one requester gets ten unused codes a day for a number', async () => {
    for (let i = 0; i < 10; i++) {
      await owner().request();
      server.clock.advance(MINUTE_MS);
    }
    expect(await refusal(owner().request())).toBe('resend_too_soon');
    server.clock.advance(DAY_MS);
    expect(await refusal(owner().request())).toBe('accepted');
  });

  test('an address over its limit is refused, and its neighbour is not', async () => {
    for (let i = 0; i < 150; i++) expect(await refusal(owner().request('x'))).toBe('invalid_input');
    expect(await refusal(owner().request())).toBe('rate_limited');
    expect(await refusal(from('192.0.2.2').request())).toBe('accepted');
  });
});

describe('a token', () => {
  test('dies on sign-out, on suspension, and after 60 idle days or a year of use', async () => {
    const [out, suspended, idle, busy] = await Promise.all([1, 2, 3, 4].map(() => server.user()));
    await out.api.signOut();
    await server.db
      .updateTable('users')
      .set({ suspendedAt: '2027-01-01' })
      .where('id', '=', suspended.id)
      .execute();
    expect(await refusal(out.api.getMe())).toBe('unauthenticated');
    expect(await refusal(suspended.api.getMe())).toBe('unauthenticated');
    await owner().request(suspended.phone);
    expect(await refusal(owner().verify('123456', { phone: suspended.phone }))).toBe(
      'account_suspended',
    );

    for (let month = 1; month <= 12; month++) {
      server.clock.advance(30 * DAY_MS);
      expect(await refusal(busy.api.getMe())).toBe('accepted');
      if (month === 2) expect(await refusal(idle.api.getMe())).toBe('unauthenticated');
    }
    server.clock.advance(5 * DAY_MS);
    expect(await refusal(busy.api.getMe())).toBe('unauthenticated');
  });

  test('is stored only as a hash, and changes nothing but the name', async () => {
    await owner().request();
    const { token } = await owner().verify();
    expect(
      JSON.stringify(await server.db.selectFrom('sessions').selectAll().execute()),
    ).not.toContain(token.split('.')[1]);
    const me = await apiAt(server.url, token).updateMe({
      body: { displayName: ' Nom ', isAdmin: true },
    });
    expect(me).toMatchObject({ displayName: 'Nom', roles: ['passenger'] });
  });
});

test('messages are stored as typed, and erased with old codes when their time is up', async () => {
  const message = { subject: "<b>'; drop table users; --", body: '=1+1\nÉcrivez-moi' };
  await server.api.sendContactMessage({ body: message });
  await owner().request();
  const left = async () => [
    await server.db.selectFrom('contactMessages').select(['subject', 'body']).execute(),
    (await server.db.selectFrom('signInCodes').select('id').execute()).length,
  ];
  await server.runJobs();
  expect(await left()).toEqual([[message], 1]);
  server.clock.advance(364 * DAY_MS);
  await server.runJobs();
  expect(await left()).toEqual([[message], 0]);
  server.clock.advance(2 * DAY_MS);
  await server.runJobs();
  expect(await left()).toEqual([[], 0]);
});
