import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { apiAt, newPhone, refusal, signInAt } from '../apps/server/test/clients';
import { createSandbox } from '../apps/server/test/databases';
import { WhatsAppMock } from '../apps/server/test/whatsapp-mock';
import {
  canReadMemory,
  ENGINES,
  full,
  growthMb,
  populate,
  sandboxOn,
  startServer,
} from './support/world';

const REQUESTS = full ? 1000 : 100;

test.for(ENGINES)(
  'on $engine, a hanging WhatsApp gives a clear error and holds up nothing else',
  { timeout: 180_000 },
  async ({ engine, missing }, { skip }) => {
    skip(missing || !canReadMemory);
    const whatsapp = await new WhatsAppMock().start();
    onTestFinished(() => whatsapp.stop());
    const sandbox = await createSandbox(engine);
    onTestFinished(() => sandbox.remove());
    const server = await startServer(sandbox, { args: ['serve'], env: whatsapp.settings });
    const guest = apiAt(server.url);
    const askForCode = () => refusal(guest.requestCode({ body: { phone: newPhone() } }));

    whatsapp.script.push(...Array(REQUESTS).fill('hang'));
    const growth = await growthMb(server, async () => {
      const outcomes = [];
      let settled = 0;
      for (let i = 0; i < REQUESTS; i++) {
        outcomes.push(askForCode().finally(() => settled++));
        if (i % 20 === 19)
          await expect.poll(() => whatsapp.requests, { timeout: 30_000 }).toBe(i + 1);
      }
      expect(await refusal(guest.health())).toBe('accepted');
      expect(settled).toBeLessThan(REQUESTS);
      expect(new Set(await Promise.all(outcomes))).toEqual(new Set(['code_not_sent']));
    });
    expect(growth).toBeLessThan(250);
    expect(await askForCode()).toBe('accepted');
  },
);

test.for(ENGINES)(
  'on $engine, a hanging push service delays no booking, and pushes wait in the database',
  { timeout: 180_000 },
  async ({ engine, missing }, { skip }) => {
    skip(missing || !canReadMemory);
    const open = new Set();
    const silent = createServer((socket) => {
      open.add(socket.resume());
      socket.on('close', () => open.delete(socket)).on('error', () => undefined);
    });
    await once(silent.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void silent.close());
    const env = { EXPO_PUSH_URL: `http://127.0.0.1:${silent.address().port}` };
    const server = await startServer(await sandboxOn(engine), { env });
    const { driver, publish } = await populate(server.url);
    await driver.api.registerPushToken({
      body: { token: 'ExponentPushToken[driver]', language: 'fr' },
    });
    const trip = await publish();

    const bookings = full ? 400 : 30;
    const growth = await growthMb(server, async () => {
      for (let i = 0; i < bookings; i++) {
        await (await signInAt(server.url)).api.createBooking({ params: trip, body: { seats: 1 } });
        expect(open.size).toBeLessThanOrEqual(2);
      }
    });
    await expect.poll(() => open.size, { timeout: 30_000 }).toBeGreaterThan(0);
    expect(growth).toBeLessThan(250);
    const { items } = await driver.api.listNotifications({ query: { limit: 30 } });
    expect(items.filter(({ tripId }) => tripId === trip.id)).toHaveLength(30);
  },
);
