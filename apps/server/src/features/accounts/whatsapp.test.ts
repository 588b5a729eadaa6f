import { MAX_CODES_PER_OWNER } from '@carpool/rules/sign-in';
import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { newPhone, refusal } from '../../../test/clients';
import { useTestServer } from '../../../test/server';
import { WhatsAppMock } from '../../../test/whatsapp-mock';

let whatsapp;
beforeEach(async () => void (whatsapp = await new WhatsAppMock().start()));
afterEach(() => whatsapp.stop());
const server = useTestServer({
  mode: 'production',
  env: () => ({ ...whatsapp.settings, DAILY_CODE_CAP: '10' }),
});

const benin = '+2290197123456';
const togo = '+22890112345';
const request = (phone) => server.api.requestCode({ body: { phone } });
const verify = (phone, code) => server.api.verifyCode({ body: { phone, code } });
const delivery = async (id) => (await server.api.codeDelivery({ params: { id } })).delivery;
const undeliverable = (id) => ({
  id,
  status: 'failed',
  errors: [{ code: 131026, title: 'Undeliverable' }],
});

test('the code that WhatsApp received signs in; 123456 and a replaced code do not', async () => {
  await request(togo);
  const replaced = whatsapp.last.code;
  server.clock.advance(MINUTE_MS);
  await request(togo);
  const { to, code } = whatsapp.last;
  expect(to).toBe('22890112345');
  expect(
    JSON.stringify(await server.db.selectFrom('signInCodes').selectAll().execute()),
  ).not.toContain(`"${code}"`);

  expect(await refusal(verify(togo, '123456'))).toBe('wrong_code');
  expect(await refusal(verify(togo, replaced))).toBe('wrong_code');
  expect((await verify(togo, code)).user.phone).toBe(togo);
});

test('logs hold no number, code, token or position', async () => {
  await request(togo);
  const { token } = await verify(togo, whatsapp.last.code);
  await fetch(`${server.url}/places/nearby?lat=6.3712&lng=2.3987`, {
    headers: { authorization: `Bearer ${token}` },
  });
  await fetch(`${server.url}/nowhere/${togo}?lat=6.3712`);
  server.platform.log.error({ err: new Error(`no ${togo} at 6.3712 for Bearer ${token}`) }, 'test');

  const logs = server.logs.map((line) => line.replace(/"(time|pid)":\d+/g, '')).join('');
  expect(logs).toContain('/auth/otp/verify');
  for (const secret of ['90112345', whatsapp.last.code, token, '6.3712'])
    expect(logs).not.toContain(secret);
});

test('a forwarded address is ignored unless a proxy is trusted', async () => {
  await request(togo);
  const again = await fetch(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '198.51.100.7' },
    body: JSON.stringify({ phone: togo, channel: 'whatsapp' }),
  });
  expect([again.status, again.headers.get('retry-after')]).toEqual([429, '60']);
});

describe('when WhatsApp refuses', () => {
  test.each([
    { script: [130429, 131016], outcome: 'accepted', requests: 3 },
    { script: [131000, 131057, 131000], outcome: 'code_not_sent', requests: 3 },
    { script: [131056], outcome: 'code_not_sent', requests: 1 },
    { script: [131026], outcome: 'not_on_whatsapp', requests: 1 },
    { script: [132001], outcome: 'code_not_sent', requests: 1, alertsOperator: true },
    { script: [190], outcome: 'code_not_sent', requests: 1, alertsOperator: true },
  ])(
    '$script gives $outcome and keeps the cooldown',
    async ({ script, outcome, requests, alertsOperator = false }) => {
      whatsapp.script.push(...script);
      expect(await refusal(request(togo))).toBe(outcome);
      expect(await refusal(request(togo))).toBe('resend_too_soon');
      expect(whatsapp.requests).toBe(requests);
      expect(server.logs.some((line) => line.includes('check the token'))).toBe(alertsOperator);
    },
  );

  test("Benin's old form is tried once", async () => {
    whatsapp.script.push(131026);
    const { requestId } = await request(benin);
    expect(whatsapp.last.to).toBe('22997123456');
    await whatsapp.report(server.url, undeliverable(whatsapp.last.id));
    expect([whatsapp.requests, await delivery(requestId)]).toEqual([2, 'not_on_whatsapp']);
  });
});

describe('the webhook', () => {
  test('answers the challenge only for the right token', async () => {
    const subscribe = (token) =>
      fetch(
        `${server.url}/webhooks/whatsapp?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=<i>42`,
      );
    const accepted = await subscribe('test-verify-token');
    expect([await accepted.text(), accepted.headers.get('content-type')]).toEqual([
      '<i>42',
      'text/plain',
    ]);
    expect((await subscribe('other')).status).toBe(403);
  });

  test('records a signed status, and neither a forged nor a late one', async () => {
    const { requestId } = await request(togo);
    const { id } = whatsapp.last;
    expect((await whatsapp.report(server.url, undeliverable(id), 'other')).status).toBe(403);
    expect(await delivery(requestId)).toBe('sent');
    await whatsapp.report(server.url, { id, status: 'delivered' });
    await whatsapp.report(server.url, { id, status: 'sent' });
    expect(await delivery(requestId)).toBe('delivered');
  });

  test('an undeliverable Benin message goes once to the old form, however often it is reported', async () => {
    await request(benin);
    const failure = undeliverable(whatsapp.last.id);
    await Promise.all([1, 2, 3].map(() => whatsapp.report(server.url, failure)));
    expect(whatsapp.sent.map(({ to }) => to)).toEqual(['2290197123456', '22997123456']);
    expect((await verify(benin, whatsapp.last.code)).user.phone).toBe(benin);
  });
});

test('the daily cap keeps a part for existing accounts, and ignores refused messages', async () => {
  whatsapp.script.push(132015);
  await refusal(request(newPhone()));
  const strangers = await Promise.all(
    Array.from({ length: 12 }, () => refusal(request(newPhone()))),
  );
  expect(strangers.filter((outcome) => outcome === 'accepted')).toHaveLength(7);

  const members = [];
  for (let i = 0; i < 4; i++) members.push(await refusal(request((await server.user()).phone)));
  expect(members).toEqual(['accepted', 'accepted', 'accepted', 'rate_limited']);
  server.clock.advance(DAY_MS);
  expect(await refusal(request(newPhone()))).toBe('accepted');
});

test("signing in again and again cannot use up everybody's cap", async () => {
  for (let i = 1; i <= MAX_CODES_PER_OWNER; i++) {
    await server.db.deleteFrom('signInDays').execute();
    await request(togo);
    await verify(togo, whatsapp.last.code);
  }
  expect(await refusal(request(togo))).toBe('resend_too_soon');
  server.clock.advance(DAY_MS);
  expect(await refusal(request(togo))).toBe('accepted');
});
