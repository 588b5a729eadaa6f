import type { Person } from '@carpool/contract/office/schemas';
import { sql, type RawBuilder } from 'kysely';

/** The account that a column points to, or null. */
export const personAt = (column: string): RawBuilder<Person | null> => sql`(
  select json_build_object('id', id, 'phone', phone, 'displayName', display_name)
  from users where users.id = ${sql.ref(column)}
)`;

/** Takes a table and its condition: ``countOf(sql`reports where status = 'open'`)``. */
export const countOf = (rows: RawBuilder<unknown>): RawBuilder<number> =>
  sql`(select count(*) from ${rows})`;
