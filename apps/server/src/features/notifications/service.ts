import type { Notice, TripNotice } from '@carpool/contract/notifications/schemas';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { jsonb } from '../../db/database';
import type { Tx } from '../../platform/store';
import { toNotification } from './inbox';
import { queuePushes } from './outbox';

/**
 * Tells people something. The record, the live event and the push all stand or fall with the
 * caller's transaction. An account that has just been deleted is passed over.
 */
export async function notify(tx: Tx, to: string | string[], notice: Notice): Promise<void> {
  const userIds = [to].flat();
  if (userIds.length === 0) return;
  const createdAt = sql`${toIso(tx.nowMs)}::timestamptz`;
  const rows = await tx.db
    .insertInto('notifications')
    .columns(['userId', 'notice', 'createdAt'])
    .expression(
      tx.db
        .selectFrom('users')
        .select(['id', jsonb(notice).as('notice'), createdAt.as('createdAt')])
        .where('id', '=', sql<string>`any(${userIds})`)
        .forKeyShare(),
    )
    .returningAll()
    .execute();
  for (const row of rows) {
    tx.live(`user:${row.userId}`, { type: 'notification', notification: toNotification(row) });
  }
  await queuePushes(
    tx,
    rows.map(({ id }) => id),
  );
}

/** Rewrites what someone was told about a booking, to take out what must not be kept. */
export async function amendNotices(
  { db }: Tx,
  { userId, bookingId }: { userId: string; bookingId: string },
  changes: Partial<TripNotice>,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ notice: sql`notice || ${jsonb(changes)}` })
    .where('userId', '=', userId)
    .where(sql`notice ->> 'bookingId'`, '=', bookingId)
    .execute();
}
