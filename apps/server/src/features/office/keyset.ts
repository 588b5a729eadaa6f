import { id, timestamp, type List } from '@carpool/contract/shapes';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';

const key = z.tuple([timestamp, id]);

export interface Paging {
  cursor?: string;
  limit: number;
}

/** One page of a query, in the order in which its rows were created or the reverse. */
export async function pageByAge<
  Tables,
  From extends keyof Tables,
  Row extends { id: string; createdAt: string },
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  first: 'newest' | 'oldest',
  { cursor, limit }: Paging,
): Promise<List<Row>> {
  const after = readCursor(cursor, key);
  const [direction, beyond] =
    first === 'newest' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const rest = after
    ? query.where(sql`(created_at, id)`, beyond, sql`(${after[0]}, ${after[1]})`)
    : query;
  const rows = await rest
    .orderBy(sql`created_at`, direction)
    .orderBy(sql`id`, direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
