import { setTimeout as sleep } from 'node:timers/promises';
import type { Language } from '@carpool/rules/language';
import { z } from 'zod';
import type { Config } from './config';
import type { Log } from './log';
import { OperatorError } from './operator-error';

/** `unknown` means that no answer came, so the message may still arrive. */
export type SendResult =
  { outcome: 'sent'; messageId: string } | { outcome: 'not_on_whatsapp' | 'refused' | 'unknown' };

export type SendCode = (to: string, code: string, language: Language) => Promise<SendResult>;

const REQUIRED = [
  'WHATSAPP_PHONE_NUMBER_ID',
  'WHATSAPP_ACCESS_TOKEN',
  'WHATSAPP_APP_SECRET',
  'WHATSAPP_VERIFY_TOKEN',
] as const;

export const NOT_ON_WHATSAPP = 131026;
/** Throughput, unknown error, outage, maintenance. */
const WORTH_RETRYING = [130429, 131000, 131016, 131057];
/** Rate limits of the app, the account and the recipient. Other refusals need the operator. */
const PASSING = [...WORTH_RETRYING, 4, 80007, 131056];
const RETRY_WAITS_MS = [250, 750];
/** For all attempts together, and well inside the phone's own time-out. */
const TIMEOUT_MS = 8000;

const reply = z.union([
  z.object({ messages: z.tuple([z.object({ id: z.string() })]) }),
  z.object({ error: z.object({ code: z.number() }) }),
]);

export function requireWhatsAppSettings(config: Config): void {
  const missing = REQUIRED.filter((name) => !config[name]);
  if (missing.length === 0) return;
  throw new OperatorError(
    `Sign-in codes are sent by WhatsApp, so these settings are required: ${missing.join(', ')}.\n` +
      'See docs/whatsapp.md, or run "carpool demo" to try the product without them.',
  );
}

export function logRefusal(log: Log, whatsappCode: number | undefined): void {
  if (whatsappCode === NOT_ON_WHATSAPP) return;
  if (whatsappCode !== undefined && PASSING.includes(whatsappCode)) {
    log.warn({ whatsappCode }, 'WhatsApp could not send a code for now');
  } else {
    log.error({ whatsappCode }, 'WhatsApp refuses codes: check the token, template and billing');
  }
}

/** Sends codes through the Cloud API, as an authentication template with a copy-code button. */
export function createWhatsAppSender(config: Config, log: Log): SendCode {
  const { WHATSAPP_API_URL, WHATSAPP_API_VERSION, WHATSAPP_PHONE_NUMBER_ID } = config;
  const url = `${WHATSAPP_API_URL}/${WHATSAPP_API_VERSION}/${WHATSAPP_PHONE_NUMBER_ID}/messages`;

  return async (to, code, language) => {
    const parameters = [{ type: 'text', text: code }];
    const request: RequestInit = {
      method: 'POST',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      headers: {
        authorization: `Bearer ${config.WHATSAPP_ACCESS_TOKEN}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to: to.replace('+', ''),
        type: 'template',
        template: {
          name: config.WHATSAPP_TEMPLATE,
          language: { code: config.WHATSAPP_TEMPLATE_IN_ENGLISH ? language : 'fr' },
          components: [
            { type: 'body', parameters },
            { type: 'button', sub_type: 'url', index: '0', parameters },
          ],
        },
      }),
    };

    try {
      for (let attempt = 0; ; attempt++) {
        const body = reply.parse(await (await fetch(url, request)).json());
        if ('messages' in body) return { outcome: 'sent', messageId: body.messages[0].id };
        const waitMs = WORTH_RETRYING.includes(body.error.code) && RETRY_WAITS_MS[attempt];
        if (!waitMs) {
          logRefusal(log, body.error.code);
          return { outcome: body.error.code === NOT_ON_WHATSAPP ? 'not_on_whatsapp' : 'refused' };
        }
        await sleep(waitMs);
      }
    } catch (err) {
      log.warn({ err }, 'WhatsApp did not answer');
      return { outcome: 'unknown' };
    }
  };
}
