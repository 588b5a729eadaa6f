import { ApiError } from '@carpool/contract/errors';
import { lock } from '../../db/database';
import type { Tx } from '../../platform/store';

/**
 * Makes changes to one driver's documents, vehicles and published trips take turns, so that no
 * trip slips past a revocation or the deletion of its vehicle. Take it before locking any trip.
 */
export async function lockDriver(tx: Tx, userId: string): Promise<void> {
  await lock(tx.db, `driver:${userId}`);
  // The account may have been deleted while this transaction waited.
  await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
