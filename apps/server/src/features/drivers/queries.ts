import type { driversEndpoints } from '@carpool/contract/drivers/endpoints';
import type { DocumentToReview, DriverDocument } from '@carpool/contract/drivers/schemas';
import type { ParsedInput } from '@carpool/contract/endpoint';
import type { List } from '@carpool/contract/shapes';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { pageByAge } from '../../db/by-age';
import type { Db } from '../../db/database';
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

export async function listDocumentsToReview(
  db: Db,
  { ownerId, status = ownerId ? undefined : 'pending', ...paging }: ReviewQuery,
): Promise<List<DocumentToReview>> {
  const documents = db
    .selectFrom('documents')
    .innerJoin('users', 'users.id', 'ownerId')
    .select([...DOCUMENT_COLUMNS, 'displayName', 'phone'])
    .where((eb) => eb.and({ status, ownerId }));
  // The queue is first come, first served; past decisions are looked up from the latest.
  const first = status === 'pending' ? 'oldest' : 'newest';
  const page = await pageByAge(documents, first, paging, 'documents');
  const items = page.items.map(({ displayName, phone, ...document }) => ({
    ...document,
    owner: { id: document.ownerId, displayName, phone },
  }));
  return { ...page, items };
}

/** Deletes documents and returns their images' paths, to be removed once that has committed. */
export async function deleteDocuments(
  db: Db,
  where: ExpressionOrFactory<Tables, 'documents', SqlBool>,
): Promise<string[]> {
  const rows = await db.deleteFrom('documents').where(where).returning('filePath').execute();
  return rows.flatMap(({ filePath }) => filePath ?? []);
}
