import { id, timestamp, type List } from '@carpool/contract/shapes';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';

const key = z.tuple([timestamp, id]);

export interface Paging {
  cursor?: string;
  limit: number;
}

type First = 'newest' | 'oldest';

/** The rows beyond a cursor, in the order in which they were created or the reverse. */
export function byAge<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  first: First,
  cursor?: string,
): SelectQueryBuilder<Tables, From, Row> {
  const after = readCursor(cursor, key);
  const [direction, beyond] =
    first === 'newest' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const rest = after
    ? query.where(sql`(created_at, id)`, beyond, sql`(${after[0]}, ${after[1]})`)
    : query;
  return rest.orderBy(sql`created_at`, direction).orderBy(sql`id`, direction);
}

export async function pageByAge<
  Tables,
  From extends keyof Tables,
  Row extends { id: string; createdAt: string },
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  first: First,
  { cursor, limit }: Paging,
): Promise<List<Row>> {
  const rows = await byAge(query, first, cursor)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
