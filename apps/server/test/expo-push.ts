import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import compress from '@fastify/compress';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { z } from 'zod';

export const EXPO_ACCESS_TOKEN = 'test-access-token';

const message = z
  .strictObject({
    to: z.string().regex(/^Expo(nent)?PushToken\[.+\]$/),
    title: z.string(),
    body: z.string(),
    data: z.record(z.string(), z.unknown()),
    ttl: z.int().positive(),
    sound: z.literal('default'),
    priority: z.enum(['default', 'normal', 'high']),
    channelId: z.string(),
  })
  .refine((whole) => Buffer.byteLength(JSON.stringify(whole)) <= 4096, 'Over 4096 bytes');
const sendBody = z.array(message).min(1).max(100);
const receiptsBody = z.strictObject({ ids: z.array(z.uuid()).min(1).max(1000) });

type Message = z.infer<typeof message>;

interface Behaviour {
  /** Answers every request with this status, or never answers. */
  outage?: number | 'hang';
  /** Error codes by token. A receipt may also be `late`, and so missing from the reply. */
  ticketErrors: Record<string, string>;
  receiptErrors: Record<string, string>;
  /** The messages that got an `ok` ticket. */
  taken: Message[];
  requests: number;
}

const fresh = (): Behaviour => ({
  outage: undefined,
  ticketErrors: {},
  receiptErrors: {},
  taken: [],
  requests: 0,
});

const failure = (token: string, error: string): object => ({
  status: 'error',
  message: `"${token}" was refused`,
  details: { error },
});

/**
 * A stand-in for Expo's push service, built from the types and errors of its SDK. A malformed
 * request fails the test. Tokens that contain `foreign` belong to another Expo project.
 */
export function useExpoPush(): Behaviour & { url: string } {
  const expo = { ...fresh(), url: '' };
  const tokenOfTicket = new Map<string, string>();
  const malformed: unknown[] = [];
  let stop: () => Promise<void>;

  beforeAll(async () => {
    const app = Fastify({ forceCloseConnections: true });
    await app.register(compress);
    app.setErrorHandler((error, _request, reply) => {
      malformed.push(error);
      return reply.code(400).send({ errors: [{ code: 'VALIDATION_ERROR', message: 'Invalid' }] });
    });
    app.addHook('preHandler', async (request, reply) => {
      expo.requests++;
      z.literal(`Bearer ${EXPO_ACCESS_TOKEN}`).parse(request.headers.authorization);
      if (expo.outage === 'hang') return reply.hijack();
      if (expo.outage) return reply.code(expo.outage).send({ errors: [{ message: 'Outage' }] });
    });

    app.post('/expo/--/api/v2/push/send', (request, reply) => {
      const messages = sendBody.parse(request.body);
      const foreign = messages.map(({ to }) => to).filter((to) => to.includes('foreign'));
      const ours = messages.map(({ to }) => to).filter((to) => !foreign.includes(to));
      if (foreign.length > 0 && ours.length > 0) {
        const details = { '@us/app': ours, '@them/app': foreign };
        const error = { code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed', details };
        return reply.code(400).send({ errors: [error] });
      }
      const data = messages.map((one) => {
        const error = expo.ticketErrors[one.to];
        if (error) return failure(one.to, error);
        const id = randomUUID();
        tokenOfTicket.set(id, one.to);
        expo.taken.push(one);
        return { status: 'ok', id };
      });
      return { data };
    });

    app.post('/expo/--/api/v2/push/getReceipts', (request) => {
      const receipts = receiptsBody.parse(request.body).ids.flatMap((id): [string, object][] => {
        const token = z.string().parse(tokenOfTicket.get(id));
        const error = expo.receiptErrors[token];
        return error === 'late' ? [] : [[id, error ? failure(token, error) : { status: 'ok' }]];
      });
      return { data: Object.fromEntries(receipts) };
    });

    expo.url = `${await app.listen({ port: 0, host: '127.0.0.1' })}/expo`;
    stop = () => app.close();
  });

  afterEach(() => {
    Object.assign(expo, fresh());
    expect(malformed.splice(0)).toEqual([]);
  });
  afterAll(() => stop());
  return expo;
}
