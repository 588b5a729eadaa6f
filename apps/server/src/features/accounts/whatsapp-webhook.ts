import { createHmac } from 'node:crypto';
import { ApiError } from '@carpool/contract/errors';
import { text } from '@carpool/contract/shapes';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { sameSecret } from '../../platform/secret';
import { applyStatus, type SignInDeps } from './code-delivery';

const PATH = '/webhooks/whatsapp';
/** Meta documents payloads of up to 3 MB. */
const MAX_BYTES = 3 * 1024 * 1024;

const subscription = z.object({
  'hub.mode': z.literal('subscribe'),
  'hub.verify_token': z.string(),
  'hub.challenge': z.string(),
});

const status = z.object({
  id: text(500),
  status: z.string(),
  errors: z.array(z.object({ code: z.number() })).optional(),
});
const change = z.object({ value: z.object({ statuses: z.array(status).default([]) }) });
const delivery = z.object({ entry: z.array(z.object({ changes: z.array(change).default([]) })) });

function statusesIn(body: Buffer): z.infer<typeof status>[] {
  try {
    const { entry } = delivery.parse(JSON.parse(body.toString()));
    return entry.flatMap(({ changes }) => changes.flatMap(({ value }) => value.statuses));
  } catch {
    // Meta would resend for days whatever is not answered with 200.
    return [];
  }
}

/** Where Meta reports what became of each message: its HTTP 200 does not mean delivered. */
export const whatsappWebhook =
  (deps: SignInDeps): FastifyPluginAsync =>
  (app) => {
    const { WHATSAPP_VERIFY_TOKEN: verifyToken, WHATSAPP_APP_SECRET: appSecret } = deps.config;

    app.get(PATH, (request, reply) => {
      const { data } = subscription.safeParse(request.query);
      if (!data || !verifyToken || !sameSecret(data['hub.verify_token'], verifyToken)) {
        throw new ApiError('forbidden');
      }
      return reply.type('text/plain').send(data['hub.challenge']);
    });

    // The signature covers the bytes as they were sent.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    app.post<{ Body?: Buffer }>(PATH, { bodyLimit: MAX_BYTES }, async (request, reply) => {
      const { body = Buffer.alloc(0), headers } = request;
      const expected = appSecret && createHmac('sha256', appSecret).update(body).digest('hex');
      if (!expected || !sameSecret(String(headers['x-hub-signature-256']), `sha256=${expected}`)) {
        throw new ApiError('forbidden');
      }
      for (const { id, status, errors } of statusesIn(body)) {
        await applyStatus(deps, { messageId: id, status, errorCode: errors?.[0]?.code });
      }
      return reply.send();
    });
    return Promise.resolve();
  };
