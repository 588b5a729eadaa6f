import { ApiError } from '@carpool/contract/errors';
import type { ContactMessage, MessageStatus } from '@carpool/contract/office/schemas';
import type { List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
import { personAt } from './columns';

const sender = personAt('contactMessages.userId').as('sender');

export function listMessages(
  db: Db,
  query: Paging & { status: MessageStatus },
): Promise<List<ContactMessage>> {
  const waiting = query.status === 'waiting';
  const messages = db
    .selectFrom('contactMessages')
    .selectAll()
    .select(sender)
    .where('handledAt', waiting ? 'is' : 'is not', null);
  return pageByAge(messages, waiting ? 'oldest' : 'newest', query);
}

/** Every step marks the message read, and a step that is repeated keeps its first time. */
export function markMessage(
  db: Db,
  id: string,
  step: 'read' | 'handled' | 'waiting',
  nowMs: number,
): Promise<ContactMessage> {
  const once = (column: string): RawBuilder<string> =>
    sql`coalesce(${sql.ref(column)}, ${toIso(nowMs)})`;
  const handledAt = { read: undefined, handled: once('handledAt'), waiting: null }[step];
  return db
    .updateTable('contactMessages')
    .set({ readAt: once('readAt'), handledAt })
    .where('id', '=', id)
    .returningAll()
    .returning(sender)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
