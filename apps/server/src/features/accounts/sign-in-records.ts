import { ApiError } from '@carpool/contract/errors';
import { MAX_FAILURES_PER_NUMBER, waitAfterFailuresMs } from '@carpool/rules/sign-in';
import { SECOND_MS, toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { lock, type Db } from '../../db/database';
import type { Requester } from './requester';

export const secondsUntil = (atMs: number, nowMs: number): number =>
  Math.ceil((atMs - nowMs) / SECOND_MS);

/** Makes everything about one number's sign-in happen in turn, across processes. */
export const lockNumber = (db: Db, phone: string): Promise<void> => lock(db, `sign-in ${phone}`);

/** Refuses a requester who must wait, and unknown devices once a number has reached its ceiling. */
export async function refuseIfBlocked(
  db: Db,
  phone: string,
  { requester, knownDevice }: Requester,
  nowMs: number,
): Promise<void> {
  const rows = await db
    .selectFrom('signInFailures')
    .selectAll()
    .where('phone', '=', phone)
    .execute();
  const byStrangers = rows.reduce((sum, row) => sum + (row.knownDevice ? 0 : row.failures), 0);
  if (!knownDevice && byStrangers >= MAX_FAILURES_PER_NUMBER) {
    throw new ApiError('too_many_attempts', {
      message: 'Too many wrong codes; use a phone that has signed in before, or contact us',
    });
  }
  const own = rows.find((row) => row.requester === requester);
  const freeAtMs = own ? Date.parse(own.lastFailedAt) + waitAfterFailuresMs(own.failures) : 0;
  if (nowMs < freeAtMs) {
    throw new ApiError('too_many_attempts', { retryAfterS: secondsUntil(freeAtMs, nowMs) });
  }
}

export async function recordFailure(
  db: Db,
  phone: string,
  { requester, knownDevice }: Requester,
  nowMs: number,
): Promise<void> {
  const lastFailedAt = toIso(nowMs);
  await db
    .insertInto('signInFailures')
    .values({ phone, requester, knownDevice, failures: 1, lastFailedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['phone', 'requester'])
        .doUpdateSet({ failures: sql`sign_in_failures.failures + 1`, lastFailedAt }),
    )
    .execute();
}

/** Ends the run of wrong guesses. The requester's codes are kept only to be counted. */
export async function recordSuccess(
  db: Db,
  phone: string,
  { requester }: Requester,
): Promise<void> {
  await db.deleteFrom('signInFailures').where('phone', '=', phone).execute();
  await db
    .updateTable('signInCodes')
    .set({ codeHash: null, signedIn: true })
    .where((eb) => eb.and({ phone, requester }))
    .execute();
}

/** Forgets a number's wrong guesses and codes, and with them every wait. */
export async function unlockSignIn(db: Db, phone: string): Promise<void> {
  await db.deleteFrom('signInFailures').where('phone', '=', phone).execute();
  await db.deleteFrom('signInCodes').where('phone', '=', phone).execute();
}
