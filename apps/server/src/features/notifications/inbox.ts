import type { Notice, Notification } from '@carpool/contract/notifications/schemas';
import type { List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import type { Tx } from '../../platform/store';

type Row = Pick<Notification, 'id' | 'createdAt' | 'readAt'> & { notice: Notice };

export const toNotification = ({ id, createdAt, readAt, notice }: Row): Notification => ({
  ...notice,
  id,
  createdAt,
  readAt,
});

export async function listNotifications(
  db: Db,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<List<Notification>> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('position', '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => row.position);
  return { ...page, items: page.items.map(toNotification) };
}

export function countUnread(db: Db, userId: string): Promise<{ unreadCount: number }> {
  return db
    .selectFrom('notifications')
    .select(db.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** Marks the user's notifications with these ids, or all of them. */
export async function markRead(
  tx: Tx,
  userId: string,
  ids?: string[],
): Promise<{ unreadCount: number }> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ readAt: toIso(tx.nowMs) })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where('id', '=', sql<string>`any(${ids})`))
    .executeTakeFirstOrThrow();
  const unread = await countUnread(tx.db, userId);
  if (numUpdatedRows > 0) tx.live(`user:${userId}`, { type: 'notifications_read', ...unread });
  return unread;
}
