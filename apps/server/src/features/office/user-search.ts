import type { Account, UserGroup } from '@carpool/contract/office/schemas';
import type { List } from '@carpool/contract/shapes';
import { nameWords } from '@carpool/rules/names';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { rolesColumn } from '../accounts/service';
import { pageByAge, type Paging } from './keyset';

/** Whole or partial, with or without its dial code, and with or without Benin's leading 01. */
function byPhone(digits: string): RawBuilder<boolean> {
  const dialled = digits.replace(/^00(?=22)/, '');
  const starts = [
    `+${dialled}`,
    `+${dialled.replace(/^229/, '22901')}`,
    `+229${digits}`,
    `+22901${digits}`,
    `+228${digits}`,
  ];
  const matches = [
    ...starts.map((start) => sql`phone like ${`${start}%`}`),
    sql`reverse(phone) like ${`${[...digits].reverse().join('')}%`}`,
  ];
  return sql`(${sql.join(matches, sql` or `)})`;
}

function matching(typed: string): RawBuilder<boolean> {
  const words = nameWords(typed);
  if (words.length === 0) return sql.lit(typed === '');
  if (/^\d+$/.test(words.join(''))) return byPhone(words.join(''));
  // The words hold letters and digits only, so none can be read as an operator.
  return sql`name_words(display_name) @@ ${words.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}

const GROUPS: Record<UserGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  suspended: sql`suspended_at is not null`,
  admins: sql`is_admin`,
};

export function listUsers(
  db: Db,
  query: Paging & { q: string; group: UserGroup },
): Promise<List<Account>> {
  const found = db
    .selectFrom('users')
    .selectAll()
    .where(GROUPS[query.group])
    .where(matching(query.q));
  return pageByAge(found.select(rolesColumn), 'newest', query);
}
