import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, describe, expect, inject, onTestFinished, test } from 'vitest';
import { apiAt, refusal, signInAt } from '../../test/clients';
import { createSandbox, hasPostgres } from '../../test/databases';
import { openLive } from '../../test/live-socket';
import { runCarpool, startCarpool } from '../../test/process';
import { WhatsAppMock } from '../../test/whatsapp-mock';

const phone = '+22890112345';
let whatsapp;
beforeAll(async () => void (whatsapp = await new WhatsAppMock().start()));
afterAll(() => whatsapp.stop());

async function sandboxFor(from) {
  const sandbox = await createSandbox(from);
  onTestFinished(() => sandbox.remove());
  return sandbox;
}

async function start(sandbox, args, env = {}) {
  const server = await startCarpool(sandbox, args, { env });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('serve names each setting that is missing or wrong', async () => {
  const sandbox = await sandboxFor('embedded');
  const failure = async (args, env) => {
    const { code, output } = await runCarpool(sandbox, args, { env });
    expect(code).toBe(1);
    return output;
  };
  expect(await failure(['serve'], {})).toMatch(
    /required: WHATSAPP_PHONE_NUMBER_ID, WHATSAPP_ACCESS_TOKEN/,
  );
  expect(
    await failure(['serve'], {
      ...whatsapp.settings,
      DAILY_CODE_CAP: 'many',
      TRUSTED_PROXIES: 'true',
    }),
  ).toMatch(/TRUSTED_PROXIES: .*\n.*DAILY_CODE_CAP: /);
});

describe.each(['embedded', 'postgres'])('on %s', (engine) => {
  test.skipIf(engine === 'postgres' && !hasPostgres)(
    'serve signs in by WhatsApp, takes commands while it runs, and finishes its requests on SIGTERM',
    async () => {
      const sandbox = await sandboxFor(engine);
      const server = await start(sandbox, ['serve'], whatsapp.settings);
      const guest = apiAt(server.url);
      await guest.requestCode({ body: { phone } });
      expect(await refusal(guest.verifyCode({ body: { phone, code: '123456' } }))).toBe(
        'wrong_code',
      );
      const { token } = await guest.verifyCode({ body: { phone, code: whatsapp.last.code } });

      const live = await openLive(server.url, { token });
      expect(await runCarpool(sandbox, ['admin', 'add', '00228 90 11 23 45'])).toMatchObject({
        code: 0,
      });
      await live.next('account_changed');
      expect((await apiAt(server.url, token).getMe()).roles).toContain('admin');

      await guest.requestCode({ body: { phone } });
      expect(await refusal(guest.requestCode({ body: { phone } }))).toBe('resend_too_soon');
      await runCarpool(sandbox, ['admin', 'unlock', phone]);
      expect(await refusal(guest.requestCode({ body: { phone } }))).toBe('accepted');

      const headers = { 'content-type': 'application/json', expect: '100-continue' };
      const slow = request(`${server.url}/contact`, { method: 'POST', headers, agent: false });
      await once(slow, 'continue');
      const stopped = server.stop();
      await once(live.socket, 'close');
      slow.end(JSON.stringify({ subject: 'Objet', body: 'Texte' }));
      expect((await once(slow, 'response'))[0].resume().statusCode).toBe(201);
      expect(await stopped).toBe(0);
      for (const line of server.output().trim().split('\n'))
        expect(JSON.parse(line)).toHaveProperty('msg');

      expect(await runCarpool(sandbox, ['demo'])).toEqual({
        code: 1,
        output: expect.stringContaining('This is a production database'),
      });
    },
    120_000,
  );
});

test('an embedded folder has one server at a time, survives its kill, and stays a demo', async () => {
  const sandbox = await sandboxFor(inject('template'));
  const first = await start(sandbox, ['demo', '--empty']);
  const { token } = await signInAt(first.url, { name: 'Avant la panne' });
  expect(await runCarpool(sandbox, ['demo', '--port', '0'])).toEqual({
    code: 1,
    output: expect.stringContaining('Another carpool process'),
  });

  await first.stop('SIGKILL');
  expect(await runCarpool(sandbox, ['serve'], { env: whatsapp.settings })).toEqual({
    code: 1,
    output: expect.stringContaining('This is a demo database'),
  });
  const second = await start(sandbox, ['demo', '--empty']);
  expect((await apiAt(second.url, token).getMe()).displayName).toBe('Avant la panne');
}, 120_000);
