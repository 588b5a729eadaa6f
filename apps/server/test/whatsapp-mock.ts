import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const SETTINGS = {
  WHATSAPP_PHONE_NUMBER_ID: '1020304050',
  WHATSAPP_ACCESS_TOKEN: 'test-access-token',
  WHATSAPP_APP_SECRET: 'test-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'test-verify-token',
};

const parameters = z.tuple([
  z.strictObject({ type: z.literal('text'), text: z.string().regex(/^\d{6}$/) }),
]);

/** Exactly what Meta documents for an authentication template, and nothing more. */
const sendRequest = z.strictObject({
  messaging_product: z.literal('whatsapp'),
  recipient_type: z.literal('individual'),
  to: z.string().regex(/^22[89]\d{8,10}$/),
  type: z.literal('template'),
  template: z.strictObject({
    name: z.literal('sign_in_code'),
    language: z.strictObject({ code: z.enum(['fr', 'en']) }),
    components: z
      .tuple([
        z.strictObject({ type: z.literal('body'), parameters }),
        z.strictObject({
          type: z.literal('button'),
          sub_type: z.literal('url'),
          index: z.literal('0'),
          parameters,
        }),
      ])
      .refine(([body, button]) => body.parameters[0].text === button.parameters[0].text),
  }),
});

export interface SentMessage {
  id: string;
  to: string;
  code: string;
  language: string;
}

/** A local stand-in for the Cloud API. It refuses any request that is not as documented. */
export class WhatsAppMock {
  readonly sent: SentMessage[] = [];
  /** What to do with the next well-formed requests instead of accepting: an error code, or hang. */
  readonly script: (number | 'hang')[] = [];
  requests = 0;

  readonly #server = createServer((request, response) => {
    void this.#answer(request).then((answer) => {
      if (answer === 'hang') return;
      const failed = typeof answer === 'number';
      response.writeHead(failed ? (answer === 190 ? 401 : 400) : 200, {
        'content-type': 'application/json',
      });
      response.end(
        JSON.stringify(
          failed ? { error: { message: 'Refused', type: 'OAuthException', code: answer } } : answer,
        ),
      );
    });
  });

  async start(): Promise<this> {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  stop(): void {
    this.#server.close().closeAllConnections();
  }

  get settings(): Record<string, string> {
    const { port } = this.#server.address() as AddressInfo;
    return { ...SETTINGS, WHATSAPP_API_URL: `http://127.0.0.1:${port}` };
  }

  get last(): SentMessage {
    const message = this.sent.at(-1);
    if (!message) throw new Error('No message was sent');
    return message;
  }

  /** Posts a status to a server's webhook, as Meta would. */
  report(
    serverUrl: string,
    status: { id: string; status: string; errors?: { code: number; title: string }[] },
    secret = SETTINGS.WHATSAPP_APP_SECRET,
  ): Promise<Response> {
    const value = {
      messaging_product: 'whatsapp',
      statuses: [{ ...status, timestamp: '1799395200' }],
    };
    // Indented, so that a signature checked against re-serialised JSON would fail.
    const body = JSON.stringify({ entry: [{ changes: [{ field: 'messages', value }] }] }, null, 1);
    const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
    return fetch(`${serverUrl}/webhooks/whatsapp`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-hub-signature-256': signature },
      body,
    });
  }

  async #answer(request: IncomingMessage): Promise<object | number | 'hang'> {
    this.requests++;
    const { data } = sendRequest.safeParse(await json(request).catch(() => null));
    if (request.headers.authorization !== `Bearer ${SETTINGS.WHATSAPP_ACCESS_TOKEN}`) return 190;
    const asDocumented =
      request.method === 'POST' &&
      request.url === `/v25.0/${SETTINGS.WHATSAPP_PHONE_NUMBER_ID}/messages` &&
      request.headers['content-type'] === 'application/json';
    if (!data || !asDocumented) return 100;
    const scripted = this.script.shift();
    if (scripted !== undefined) return scripted;

    const { to, template } = data;
    const id = `wamid.${this.requests}`;
    this.sent.push({
      id,
      to,
      code: template.components[0].parameters[0].text,
      language: template.language.code,
    });
    return {
      messaging_product: 'whatsapp',
      contacts: [{ input: to, wa_id: to }],
      messages: [{ id }],
    };
  }
}
