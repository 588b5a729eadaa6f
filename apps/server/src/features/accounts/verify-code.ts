import { ApiError } from '@carpool/contract/errors';
import { ATTEMPTS_PER_CODE, CODE_LIFETIME_MS } from '@carpool/rules/sign-in';
import type { Platform } from '../../platform/platform';
import { sameSecret } from '../../platform/secret';
import type { Requester } from './requester';
import { startSession } from './sessions';
import { lockNumber, recordFailure, recordSuccess, refuseIfBlocked } from './sign-in-records';
import { ensureUser } from './users';

/** Checks a guess and starts a session, creating the account the first time. */
export async function verifyCode(
  { store, clock, keyedHash }: Pick<Platform, 'store' | 'clock' | 'keyedHash'>,
  { phone, code, requestId }: { phone: string; code: string; requestId?: string },
  from: Requester,
): Promise<{ userId: string; token: string }> {
  const nowMs = clock.now();
  const session = await store.transact(async ({ db }) => {
    await lockNumber(db, phone);
    const issued = await db
      .selectFrom('signInCodes')
      .selectAll()
      .where('phone', '=', phone)
      .where(requestId ? 'id' : 'requester', '=', requestId ?? from.requester)
      .where('codeHash', 'is not', null)
      .executeTakeFirst();
    // Guesses count against whoever asked for the code, so a change of address gains nothing.
    await refuseIfBlocked(db, phone, issued ?? from, nowMs);
    if (!issued?.codeHash || nowMs > Date.parse(issued.createdAt) + CODE_LIFETIME_MS) {
      throw new ApiError('code_expired');
    }
    if (issued.attempts >= ATTEMPTS_PER_CODE) throw new ApiError('too_many_attempts');

    if (!sameSecret(issued.codeHash, keyedHash('code', issued.id, code))) {
      const attempts = issued.attempts + 1;
      await db.updateTable('signInCodes').set({ attempts }).where('id', '=', issued.id).execute();
      await recordFailure(db, phone, issued, nowMs);
      // Throwing here would roll the count back.
      return undefined;
    }

    const user = await ensureUser(db, phone, nowMs);
    if (user.suspendedAt) throw new ApiError('account_suspended');
    await recordSuccess(db, phone, issued);
    return { userId: user.id, token: await startSession(db, user.id, nowMs) };
  });
  if (!session) throw new ApiError('wrong_code');
  return session;
}
