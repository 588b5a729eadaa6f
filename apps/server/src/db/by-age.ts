import { id, timestamp, type List } from '@carpool/contract/shapes';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from './paging';

const key = z.tuple([timestamp, id]);

export interface Paging {
  cursor?: string;
  limit: number;
}

type First = 'newest' | 'oldest';

/**
 * The rows beyond a cursor, in the order in which they were created or the reverse. A
 * query with joins names the `table` whose rows these are.
 */
export function byAge<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  first: First,
  cursor?: string,
  table?: From & string,
): SelectQueryBuilder<Tables, From, Row> {
  const after = readCursor(cursor, key);
  const [direction, beyond] =
    first === 'newest' ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const column = (name: string): RawBuilder<unknown> => sql.ref(table ? `${table}.${name}` : name);
  const [age, tie] = [column('createdAt'), column('id')];
  const rest = after
    ? query.where(sql`(${age}, ${tie})`, beyond, sql`(${sql.join(after)})`)
    : query;
  return rest.orderBy(age, direction).orderBy(tie, direction);
}

export async function pageByAge<
  Tables,
  From extends keyof Tables,
  Row extends { id: string; createdAt: string },
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  first: First,
  { cursor, limit }: Paging,
  table?: From & string,
): Promise<List<Row>> {
  const rows = await byAge(query, first, cursor, table)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
