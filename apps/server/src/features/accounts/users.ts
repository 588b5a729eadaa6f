import type { Role, User } from '@carpool/contract/accounts/schemas';
import { ApiError } from '@carpool/contract/errors';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { channel } from '../../platform/bus';
import type { Tx } from '../../platform/store';

/**
 * A `roles` column for any query on `users`. Roles are derived, so they cannot drift. With `exists`
 * in place of `limit 1`, PostgreSQL may read a whole table to serve one page of users.
 */
export const rolesColumn = sql<Role[]>`array_remove(array[
  'passenger',
  (select 'driver' from documents where documents.owner_id = users.id
    and documents.kind = 'licence' and documents.status = 'approved' limit 1),
  (select 'manager' from manager_links where manager_links.user_id = users.id limit 1),
  case when users.is_admin then 'admin' end
], null)`.as('roles');

export async function getUser(db: Db, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'phone', 'displayName', 'ratingAvg', 'ratingCount', 'createdAt', rolesColumn])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

/** The account of a number, made if need be: a manager can be linked before they first sign in. */
export function ensureUser(
  db: Db,
  phone: string,
  nowMs: number,
): Promise<{ id: string; suspendedAt: string | null }> {
  return (
    db
      .insertInto('users')
      .values({ phone, createdAt: toIso(nowMs) })
      // Setting the number itself would lock the row against everything that refers to the user.
      .onConflict((conflict) =>
        conflict.column('phone').doUpdateSet({ createdAt: sql`users.created_at` }),
      )
      .returning(['id', 'suspendedAt'])
      .executeTakeFirstOrThrow()
  );
}

export const accountChanged = channel<{ userId: string }>('account-changed');

/** Makes the user's open apps refetch their account. Call it when a role or the name changes. */
export function announceAccountChange(tx: Tx, userId: string): void {
  tx.publish(accountChanged, { userId });
  tx.live(`user:${userId}`, { type: 'account_changed' });
}

export async function makeAdmin(tx: Tx, phone: string): Promise<string> {
  const { id } = await ensureUser(tx.db, phone, tx.nowMs);
  await tx.db.updateTable('users').set({ isAdmin: true }).where('id', '=', id).execute();
  announceAccountChange(tx, id);
  return id;
}
