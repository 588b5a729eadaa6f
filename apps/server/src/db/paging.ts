import { ApiError } from '@carpool/contract/errors';
import type { List } from '@carpool/contract/shapes';
import type { z } from 'zod';

/** The sort key that a page starts after. `key` is its schema, since a cursor is users' input. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', { message: 'cursor: Not a cursor of this list' });
  }
}

/** Makes a page from rows fetched with a limit of `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): List<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (rows.length <= limit || last === undefined) return { items };
  return { items, nextCursor: Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') };
}
