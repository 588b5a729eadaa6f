import { COLLECTIONS, type Collection, type SyncPage } from '@carpool/contract/catalogue';
import { text } from '@carpool/contract/shapes';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';
import { channel } from './bus';
import type { Tx } from './store';

/** Reaches every process before the sockets hear of the same change. */
export const collectionChanged = channel<{ collection: Collection; stockOnly?: true }>('catalogue');

function announce(tx: Tx, collection: Collection, stockOnly?: true): void {
  tx.publish(collectionChanged, { collection, stockOnly });
  tx.live('catalogue', { type: 'catalogue_changed', collection, stockOnly });
}

/** Waits for the collection's other writers. For reading before knowing whether to write. */
export async function lockCollection(db: Db, collection: Collection): Promise<void> {
  await db
    .selectFrom('catalogue')
    .select('revision')
    .where('collection', '=', collection)
    .forNoKeyUpdate()
    .execute();
}

/**
 * The revision to stamp on every row that this transaction changes. Its row lock lasts until the
 * commit, so revisions become visible in order and a cursor never skips a slower writer, as it
 * could with a sequence or a timestamp.
 */
export async function nextRevision(
  tx: Tx,
  collection: Collection,
  { stockOnly }: { stockOnly?: true } = {},
): Promise<number> {
  const { revision } = await tx.db
    .updateTable('catalogue')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('collection', '=', collection)
    .returning('revision')
    .executeTakeFirstOrThrow();
  announce(tx, collection, stockOnly);
  return revision;
}

/** Makes phones drop these ids. An id that comes back needs only a later revision. */
export async function recordDeletions(
  db: Db,
  collection: Collection,
  ids: (string | number)[],
  revision: number,
): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    insert into tombstones (collection, id, revision)
    select ${collection}, id, ${revision} from unnest(${ids.map(String)}::text[]) id
    on conflict (collection, id) do update set revision = excluded.revision`.execute(db);
}

/** After a restore, revisions no longer mean what phones remember: all of them start afresh. */
export async function renewEpochs(tx: Tx): Promise<void> {
  await tx.db
    .updateTable('catalogue')
    .set({ epoch: sql`gen_random_uuid()` })
    .execute();
  for (const collection of COLLECTIONS) announce(tx, collection);
}

type Id = string | number;

/** Everything up to this revision has been sent; with an id, its last revision only up to that id. */
type Position = [revision: number, id: Id | null];

export interface SyncSource<Row> {
  collection: Collection;
  /** The type of the table's `id` column. A cursor is users' input, and holds one. */
  id: z.ZodType<Id>;
  pageSize: number;
  /** The live rows that meet the condition, ordered by `revision` and then `id`. */
  rows(condition: Expression<SqlBool>, limit: number): Promise<Row[]>;
}

const between = ([revision, id]: Position, head: number): Expression<SqlBool> =>
  id === null
    ? sql`revision > ${revision} and revision <= ${head}`
    : sql`(revision, id) > (${revision}, ${id}) and revision <= ${head}`;

/** Null for a cursor that this database did not issue, which a fresh start cures. */
function positionsIn(
  cursor: string,
  id: z.ZodType<Id>,
  { epoch, revision: head }: { epoch: string; revision: number },
): [changes: Position, deletions: Position] | null {
  const revision = z.number().int().min(0).max(head);
  const shape = z.tuple([
    z.literal(epoch),
    z.tuple([revision, id.nullable()]),
    z.tuple([revision, text(100).nullable()]),
  ]);
  try {
    const [, ...positions] = shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return positions;
  } catch {
    return null;
  }
}

/** One page of what changed since a cursor. Whatever commits meanwhile is left for the next. */
export async function readChanges<Row extends { id: Id; revision: number }>(
  db: Db,
  source: SyncSource<Row>,
  cursor: string | undefined,
): Promise<SyncPage<Row>> {
  const { collection, pageSize } = source;
  const state = await db
    .selectFrom('catalogue')
    .select([sql<string>`left(epoch::text, 8)`.as('epoch'), 'revision'])
    .where('collection', '=', collection)
    .executeTakeFirstOrThrow();
  const head = state.revision;
  const end: Position = [head, null];
  const held = cursor ? positionsIn(cursor, source.id, state) : null;
  // An empty copy has nothing to delete.
  const [changesFrom, deletionsFrom] = held ?? [[0, null], end];
  const isBehind = ([revision, id]: Position): boolean => revision < head || id !== null;
  const reached = (page: { id: Id; revision: number }[]): Position => {
    const last = page[pageSize - 1];
    return last ? [last.revision, last.id] : end;
  };

  const deleted = isBehind(deletionsFrom)
    ? await db
        .selectFrom('tombstones')
        .select(['id', 'revision'])
        .where('collection', '=', collection)
        .where(between(deletionsFrom, head))
        .orderBy('revision')
        .orderBy('id')
        .limit(pageSize)
        .execute()
    : [];
  // Deletions go first, so that none arrives after the row that has since taken its id.
  const changesWait = deleted.length === pageSize || !isBehind(changesFrom);
  const items = changesWait ? [] : await source.rows(between(changesFrom, head), pageSize);
  const positions = [changesWait ? changesFrom : reached(items), reached(deleted)];
  const present = new Set(items.map(({ id }) => String(id)));
  return {
    reset: !held,
    items,
    deleted: deleted.filter(({ id }) => !present.has(id)),
    cursor: Buffer.from(JSON.stringify([state.epoch, ...positions])).toString('base64url'),
    more: positions.some(isBehind),
  };
}
