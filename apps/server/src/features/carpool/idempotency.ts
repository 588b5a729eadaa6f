import { ApiError } from '@carpool/contract/errors';
import { toIso } from '@carpool/rules/time';
import { sha256 } from '../../platform/secret';
import type { Tx } from '../../platform/store';
import { lockUser } from './rows';

export interface Attempt {
  userId: string;
  /** The request's Idempotency-Key. */
  key: string | undefined;
}

/**
 * Creates something for a user, or on a retry gives the ids that the first attempt created. The
 * key is saved with them, so a refusal does not use it up. Holds the user's lock from then on.
 */
export async function createOnce(
  tx: Tx,
  { userId, key }: Attempt,
  request: unknown,
  create: () => Promise<string[]>,
): Promise<string[]> {
  await lockUser(tx, userId);
  if (key === undefined) return create();

  const fingerprint = sha256(JSON.stringify(request));
  const earlier = await tx.db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'resultIds'])
    .where((eb) => eb.and({ userId, key }))
    .executeTakeFirst();
  if (earlier?.fingerprint === fingerprint) return earlier.resultIds;
  if (earlier) throw new ApiError('idempotency_key_reused');

  const resultIds = await create();
  await tx.db
    .insertInto('idempotencyKeys')
    .values({ userId, key, fingerprint, resultIds, createdAt: toIso(tx.nowMs) })
    .execute();
  return resultIds;
}
