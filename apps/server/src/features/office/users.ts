import { ApiError } from '@carpool/contract/errors';
import type { AccountDetail } from '@carpool/contract/office/schemas';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { lock, type Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { endSessions, getUser, rolesColumn, unlockSignIn } from '../accounts/service';
import { withdrawUser } from '../carpool/service';
import { countOf } from './columns';

export function getAccount(db: Db, id: string): Promise<AccountDetail> {
  return db
    .selectFrom('users')
    .selectAll()
    .select([
      rolesColumn,
      countOf(sql`trips where driver_id = users.id`).as('trips'),
      countOf(sql`bookings where passenger_id = users.id`).as('bookings'),
      countOf(sql`reports where reported_id = users.id`).as('reportsAgainst'),
      sql<number>`(select coalesce(sum(failures), 0) from sign_in_failures where phone = users.phone)`.as(
        'wrongCodes',
      ),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}

export async function suspend(tx: Tx, id: string, adminId: string): Promise<AccountDetail> {
  if (id === adminId) throw new ApiError('own_account');
  // Two administrators who suspend each other at once must not leave the service without any.
  await lock(tx.db, 'suspensions');
  if ((await getAccount(tx.db, adminId)).suspendedAt) throw new ApiError('unauthenticated');
  await tx.db
    .updateTable('users')
    .set({ suspendedAt: toIso(tx.nowMs) })
    .where('id', '=', id)
    .where('suspendedAt', 'is', null)
    .execute();
  await endSessions(tx, id);
  await withdrawUser(tx, id);
  return getAccount(tx.db, id);
}

export async function restore(db: Db, id: string): Promise<AccountDetail> {
  await db.updateTable('users').set({ suspendedAt: null }).where('id', '=', id).execute();
  return getAccount(db, id);
}

export async function unlock(db: Db, id: string): Promise<AccountDetail> {
  await unlockSignIn(db, (await getUser(db, id)).phone);
  return getAccount(db, id);
}
