import type { accountsEndpoints } from '@carpool/contract/accounts/endpoints';
import { ApiError } from '@carpool/contract/errors';
import { CODE_LIFETIME_MS, RESEND_AFTER_MS } from '@carpool/rules/sign-in';
import { SECOND_MS, toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import { createWhatsAppSender } from '../../platform/whatsapp';
import { requestCode } from './request-code';
import { identifyRequester, issueDeviceKey } from './requester';
import { retentionJob } from './retention';
import { describeService } from './service-info';
import { endSessions } from './sessions';
import { announceAccountChange, getUser } from './users';
import { verifyCode } from './verify-code';
import { whatsappWebhook } from './whatsapp-webhook';

export function accountsFeature(
  platform: Platform,
): Feature<Omit<typeof accountsEndpoints, 'deleteMe'>> {
  const { store, bus, clock, keyedHash } = platform;
  const signIn = { ...platform, sendCode: createWhatsAppSender(platform.config, platform.log) };

  return {
    plugin: whatsappWebhook(signIn),
    jobs: [retentionJob(platform)],
    handlers: {
      async health() {
        if (!bus.listening) throw new ApiError('unavailable');
        await sql`select 1`.execute(store.db);
        return { status: 'ok' };
      },

      serviceInfo: () => describeService(platform),

      requestCode: async ({ body, address }) => ({
        requestId: await requestCode(signIn, body, identifyRequester(keyedHash, body, address())),
        resendAfterS: RESEND_AFTER_MS / SECOND_MS,
        expiresInS: CODE_LIFETIME_MS / SECOND_MS,
      }),

      codeDelivery: ({ params }) =>
        store.db
          .selectFrom('signInCodes')
          .select('delivery')
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(() => new ApiError('not_found')),

      async verifyCode({ body, address }) {
        const requester = identifyRequester(keyedHash, body, address());
        const { userId, token } = await verifyCode(platform, body, requester);
        const user = await getUser(store.db, userId);
        return { token, user, deviceKey: issueDeviceKey(keyedHash, body.phone) };
      },

      signOut: ({ caller }) => store.transact((tx) => endSessions(tx, caller.id, caller.sessionId)),

      getMe: ({ caller }) => getUser(store.db, caller.id),

      updateMe: ({ caller, body }) =>
        store.transact(async (tx) => {
          await tx.db.updateTable('users').set(body).where('id', '=', caller.id).execute();
          announceAccountChange(tx, caller.id);
          return getUser(tx.db, caller.id);
        }),

      sendContactMessage: ({ caller, body }) =>
        store.db
          .insertInto('contactMessages')
          .values({
            ...body,
            replyTo: body.replyTo || null,
            userId: caller?.id,
            createdAt: toIso(clock.now()),
          })
          .returning('id')
          .executeTakeFirstOrThrow(),
    },
  };
}
