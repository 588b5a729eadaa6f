import { wordNotice } from '@carpool/contract/notifications/wording';
import { DAY_MS, MINUTE_MS, SECOND_MS, toIso } from '@carpool/rules/time';
import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { sql } from 'kysely';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { PushService } from './expo';
import { toNotification } from './inbox';
import { pushExpiry, pushQueued } from './outbox';

type Pusher = Pick<Platform, 'store' | 'clock' | 'log'> & { service: PushService };

const RECEIPT_AFTER_MS = 15 * MINUTE_MS;
/** Refusals that may not happen a second time. */
const PASSING_ERRORS = ['MessageRateExceeded', 'ExpoError', 'ProviderError'];

/**
 * Takes rows that are due by moving them to their next attempt: 1, 2, 4, 8, then 16 minutes on.
 * Other processes leave them alone meanwhile, and a failure or a crash needs no further write.
 */
function claim({ store: { db }, clock }: Pusher, ticket: 'is' | 'is not', limit: number) {
  const now = toIso(clock.now());
  return db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('pushOutbox')
          .select('id')
          .where('ticketId', ticket, null)
          .where('dueAt', '<=', now)
          .where('expiresAt', '>', now)
          .orderBy('dueAt')
          .limit(limit)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('pushOutbox')
    .from(['due', 'notifications', 'pushDevices'])
    .set({
      attempts: sql`attempts + 1`,
      dueAt: sql`${now}::timestamptz + interval '1 minute' * 2 ^ least(attempts, 4)`,
    })
    .whereRef('pushOutbox.id', '=', 'due.id')
    .whereRef('notifications.id', '=', 'notificationId')
    .whereRef('pushDevices.token', '=', 'pushOutbox.token')
    .returning(['pushOutbox.id as pushId', 'pushOutbox.token', 'ticketId', 'expiresAt', 'language'])
    .returning(['notifications.id', 'notice', 'createdAt', 'readAt', 'position'])
    .execute();
}

type Push = Awaited<ReturnType<typeof claim>>[number];

async function drop({ store }: Pusher, { pushId }: Push): Promise<void> {
  await store.db.deleteFrom('pushOutbox').where('id', '=', pushId).execute();
}

/** Acts on a refusal, whether it came as a ticket or as a receipt. */
async function refused(pusher: Pusher, push: Push, { details }: ExpoPushErrorReceipt) {
  const { db } = pusher.store;
  const error = details?.error ?? 'ExpoError';
  if (error === 'DeviceNotRegistered') {
    await db.deleteFrom('pushDevices').where('token', '=', push.token).execute();
  } else if (PASSING_ERRORS.includes(error)) {
    const unsent = { ticketId: null, expiresAt: pushExpiry(Date.parse(push.createdAt)) };
    await db.updateTable('pushOutbox').set(unsent).where('id', '=', push.pushId).execute();
  } else {
    // Expo's own message quotes the token, so only the code is logged.
    pusher.log.error({ error }, 'push refused');
    await drop(pusher, push);
  }
}

async function sendDue(pusher: Pusher): Promise<boolean> {
  const { store, clock, service } = pusher;
  const claimed = await claim(pusher, 'is', Expo.pushNotificationChunkSizeLimit);
  for (const seen of claimed.filter((push) => push.readAt)) await drop(pusher, seen);
  const pushes = claimed.filter((push) => !push.readAt).sort((a, b) => a.position - b.position);
  if (pushes.length === 0) return claimed.length > 0;

  const tickets = await service.send(
    pushes.map((push) => ({
      to: push.token,
      ...wordNotice(push.notice, push.language),
      data: toNotification(push),
      ttl: Math.ceil((Date.parse(push.expiresAt) - clock.now()) / SECOND_MS),
      sound: 'default',
      priority: 'high',
      channelId: 'default',
    })),
  );
  for (const [i, push] of pushes.entries()) {
    const ticket = tickets[i];
    if (ticket?.status === 'error') await refused(pusher, push, ticket);
    if (ticket?.status !== 'ok') continue;
    await store.db
      .updateTable('pushOutbox')
      .set({
        ticketId: ticket.id,
        dueAt: toIso(clock.now() + RECEIPT_AFTER_MS),
        // Expo keeps a receipt for a day.
        expiresAt: toIso(clock.now() + DAY_MS),
      })
      .where('id', '=', push.pushId)
      .execute();
  }
  return true;
}

async function readReceipts(pusher: Pusher): Promise<boolean> {
  const pushes = await claim(pusher, 'is not', Expo.pushNotificationReceiptChunkSizeLimit);
  if (pushes.length === 0) return false;
  const receipts = await pusher.service.receipts(pushes.flatMap(({ ticketId }) => ticketId ?? []));
  for (const push of pushes) {
    const receipt = receipts[push.ticketId ?? ''];
    if (receipt?.status === 'ok') await drop(pusher, push);
    if (receipt?.status === 'error') await refused(pusher, push, receipt);
  }
  return true;
}

export function pushJobs(pusher: Pusher): Job[] {
  const drain = (step: (pusher: Pusher) => Promise<boolean>) => async (): Promise<void> => {
    try {
      while (await step(pusher));
    } catch (failure) {
      // The error's details may list tokens.
      const { message, code, cause } = failure as Error & { code?: string; cause?: Error };
      pusher.log.warn({ code, reason: cause?.message ?? message }, 'push postponed');
    }
  };
  return [
    { name: 'send pushes', everyMs: 15 * SECOND_MS, wakeOn: pushQueued, run: drain(sendDue) },
    { name: 'read push receipts', everyMs: MINUTE_MS, run: drain(readReceipts) },
  ];
}
