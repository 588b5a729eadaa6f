import type { Account, UserGroup } from '@carpool/contract/office/schemas';
import type { List } from '@carpool/contract/shapes';
import { nameWords } from '@carpool/rules/names';
import { sql, type RawBuilder } from 'kysely';
import { byAge, pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
import { rolesColumn } from '../accounts/service';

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
  if (words.length === 0) return sql`false`;
  if (/^\d+$/.test(words.join(''))) return byPhone(words.join(''));
  // The words hold letters and digits only, so none can be read as an operator.
  return sql`name_words(display_name) @@ ${words.map((word) => `${word}:*`).join(' & ')}::tsquery`;
}

const GROUPS: Record<UserGroup, RawBuilder<boolean>> = {
  all: sql`true`,
  suspended: sql`suspended_at is not null`,
  admins: sql`is_admin`,
};

/** How many pages of users a search reads in order before it turns to the indexes. */
const GLANCE_PAGES = 12;

/**
 * A common search fills its page from the next few users, and a rare one has few matches to sort.
 * PostgreSQL cannot tell which a prefix is, and would read every user in order for a rare one.
 */
export async function listUsers(
  db: Db,
  query: Paging & { q: string; group: UserGroup },
): Promise<List<Account>> {
  const group = db.selectFrom('users').selectAll().where(GROUPS[query.group]);
  const pageOf = (users: typeof group, condition = sql<boolean>`true`): Promise<List<Account>> =>
    pageByAge(
      db.selectFrom(users.as('users')).selectAll().select(rolesColumn).where(condition),
      'newest',
      query,
    );
  if (!query.q) return pageOf(group);

  const match = matching(query.q);
  const glance = await pageOf(
    byAge(group, 'newest', query.cursor).limit(query.limit * GLANCE_PAGES),
    match,
  );
  // An offset, even of zero, has the matches found on their own, before they are sorted.
  return glance.nextCursor ? glance : pageOf(group.where(match).offset(0));
}
