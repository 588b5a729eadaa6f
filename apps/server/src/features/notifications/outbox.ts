import type { PushRegistration } from '@carpool/contract/notifications/schemas';
import { HOUR_MS, toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { channel } from '../../platform/bus';
import type { Tx } from '../../platform/store';

/** Later than this, news of a trip misleads more than it helps. The list still has it. */
export const pushExpiry = (createdAtMs: number): string => toIso(createdAtMs + 6 * HOUR_MS);

export const pushQueued = channel<null>('push-queued');

/** A phone that changes hands keeps its token, so the latest session to present one takes it. */
export async function registerDevice(
  { db }: Tx,
  sessionId: string,
  { token, language }: PushRegistration,
): Promise<void> {
  await db
    .deleteFrom('pushDevices')
    .where((eb) => eb.or([eb('token', '=', token), eb('sessionId', '=', sessionId)]))
    .where((eb) => eb.not(eb.and({ token, sessionId })))
    .execute();
  await db
    .insertInto('pushDevices')
    .values({ token, sessionId, language })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .updateTable('pushDevices')
    .set({ language })
    .where('sessionId', '=', sessionId)
    .execute();
}

/** Queues one push for each signed-in device of each notification's reader. */
export async function queuePushes(tx: Tx, notificationIds: string[]): Promise<void> {
  const now = toIso(tx.nowMs);
  const { numAffectedRows } = await sql`
    insert into push_outbox (notification_id, token, due_at, expires_at)
    select notifications.id, push_devices.token, ${now}, ${pushExpiry(tx.nowMs)}
    from notifications
    join sessions on sessions.user_id = notifications.user_id and sessions.expires_at > ${now}
    join push_devices on push_devices.session_id = sessions.id
    where notifications.id = any(${notificationIds})
    for key share of push_devices`.execute(tx.db);
  if (numAffectedRows) tx.publish(pushQueued, null);
}
