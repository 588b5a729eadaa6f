import type { driversEndpoints } from '@carpool/contract/drivers/endpoints';
import type { DocumentToReview, DriverDocument } from '@carpool/contract/drivers/schemas';
import type { ParsedInput } from '@carpool/contract/endpoint';
import { id, timestamp, type List } from '@carpool/contract/shapes';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import type { Tables } from '../../db/tables';

export const DOCUMENT_COLUMNS = [
  'documents.id',
  'ownerId',
  'kind',
  'status',
  'reason',
  'documents.createdAt',
  'reviewedAt',
  sql<boolean>`file_path is not null`.as('hasFile'),
] as const;

export function listDocuments(db: Db, ownerId: string): Promise<DriverDocument[]> {
  return db
    .selectFrom('documents')
    .select(DOCUMENT_COLUMNS)
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

type ReviewQuery = ParsedInput<typeof driversEndpoints.listDocumentsToReview>['query'];

const sortKey = z.tuple([timestamp.regex(/^2/), id]);

export async function listDocumentsToReview(
  db: Db,
  { ownerId, status = ownerId ? undefined : 'pending', cursor, limit }: ReviewQuery,
): Promise<List<DocumentToReview>> {
  const after = readCursor(cursor, sortKey);
  // The queue is first come, first served; past decisions are looked up from the latest.
  const [direction, beyond] =
    status === 'pending' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  let query = db
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'ownerId')
    .select([...DOCUMENT_COLUMNS, 'displayName', 'phone'])
    .orderBy('documents.createdAt', direction)
    .orderBy('documents.id', direction)
    .limit(limit + 1);
  if (status) query = query.where('status', '=', status);
  if (ownerId) query = query.where('ownerId', '=', ownerId);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple('documents.createdAt', 'documents.id'), beyond, eb.tuple(...after)),
    );
  }
  const rows = (await query.execute()).map(({ displayName, phone, ...document }) => ({
    ...document,
    owner: { id: document.ownerId, displayName, phone },
  }));
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Deletes documents and returns their images' paths, to be removed once that has committed. */
export async function deleteDocuments(
  db: Db,
  where: ExpressionOrFactory<Tables, 'documents', SqlBool>,
): Promise<string[]> {
  const rows = await db.deleteFrom('documents').where(where).returning('filePath').execute();
  return rows.flatMap(({ filePath }) => filePath ?? []);
}
