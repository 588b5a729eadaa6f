import { once } from 'node:events';
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../apps/server/test/clients';
import { uploadDocument } from '../apps/server/test/drivers';
import { openLive } from '../apps/server/test/live-socket';
import { canReadMemory, growthMb, populate, sandboxOn, startServer } from './support/world';

const MB = 2 ** 20;

/** Sends a body with no end, and returns the status and how much had gone when the answer came. */
async function sendEndless(url, headers, start) {
  const outgoing = request(url, { method: 'POST', headers, agent: false });
  outgoing.on('error', () => undefined).write(start);
  const answered = once(outgoing, 'response').then(
    ([response]) => response.statusCode,
    (error) => error.code,
  );
  let sentMb = 0;
  let status;
  while (!status && sentMb < 500) {
    const written = new Promise((resolve) =>
      outgoing.write(Buffer.alloc(MB, 'a'), () => setImmediate(resolve)),
    );
    status = await Promise.race([answered, written]);
    sentMb++;
  }
  outgoing.destroy();
  return { status, sentMb };
}

/** A small PNG whose header claims billions of pixels. */
async function imageBomb() {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(60_000, 16);
  png.writeUInt32BE(60_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test.skipIf(!canReadMemory)(
  'oversized bodies, images, imports and subscriptions are refused early, under a 256 MB heap',
  { timeout: 180_000 },
  async () => {
    const server = await startServer(await sandboxOn('embedded'), {
      nodeOptions: ['--max-old-space-size=256'],
    });
    const { admin, driver } = await populate(server.url);
    const multipart = {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const filePart = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

    const growth = await growthMb(server, async () => {
      for (const [path, headers, start] of [
        ['/contact', { 'content-type': 'application/json' }, '{"subject":"'],
        ['/documents', multipart, filePart],
        ['/admin/imports/places', multipart, filePart],
      ]) {
        const { status, sentMb } = await sendEndless(server.url + path, headers, start);
        // Refusing JSON, the server hangs up, which a client still writing may notice first.
        expect([413, 'EPIPE', 'ECONNRESET'], path).toContain(status);
        expect(sentMb, path).toBeLessThan(60);
      }

      const nested = await fetch(`${server.url}/contact`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '['.repeat(100_000) + ']'.repeat(100_000),
      });
      expect(nested.status).toBe(400);
      expect(await refusal(uploadDocument(driver, 'id_card', Buffer.alloc(5 * MB + 1)))).toBe(
        'too_large',
      );
      expect(await refusal(uploadDocument(driver, 'id_card', await imageBomb()))).toBe(
        'too_many_pixels',
      );

      const live = await openLive(server.url);
      live.send({ type: 'subscribe', topics: Array(1_000_000).fill('catalogue') });
      await once(live.socket, 'close');
    });
    expect(growth).toBeLessThan(150);
    expect(await refusal(admin.api.health())).toBe('accepted');
  },
);
