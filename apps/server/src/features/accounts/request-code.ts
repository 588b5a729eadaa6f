import { randomUUID } from 'node:crypto';
import { ApiError } from '@carpool/contract/errors';
import type { Language } from '@carpool/rules/language';
import {
  MAX_CODES_PER_OWNER,
  MAX_UNUSED_CODES_PER_NUMBER,
  MAX_UNUSED_CODES_PER_REQUESTER,
  RESEND_AFTER_MS,
} from '@carpool/rules/sign-in';
import { DAY_MS, SECOND_MS, toIso } from '@carpool/rules/time';
import type { Db } from '../../db/database';
import { deliver, newCode, type SignInDeps } from './code-delivery';
import { returnMessage, takeMessage } from './daily-cap';
import type { Requester } from './requester';
import { lockNumber, refuseIfBlocked, secondsUntil } from './sign-in-records';

/** Refuses a resend inside the cooldown, and a flood of messages to one person. */
async function refuseIfTooOften(
  db: Db,
  phone: string,
  from: Requester,
  { nowMs, paid }: { nowMs: number; paid: boolean },
): Promise<void> {
  const codes = await db
    .selectFrom('signInCodes')
    .select(['requester', 'knownDevice', 'signedIn', 'createdAt'])
    .where('phone', '=', phone)
    .where('createdAt', '>', toIso(nowMs - DAY_MS))
    .orderBy('createdAt', 'desc')
    .execute();
  const unused = codes.filter((code) => !code.signedIn);
  const owners = paid ? codes.filter((code) => code.signedIn || code.knownDevice) : [];
  const own = unused.filter((code) => code.requester === from.requester);
  const strangers = from.knownDevice ? [] : unused.filter((code) => !code.knownDevice);
  const after = (code: { createdAt: string } | undefined, waitMs: number): number =>
    code ? Date.parse(code.createdAt) + waitMs : 0;
  const freeAtMs = Math.max(
    after(own[0], RESEND_AFTER_MS),
    after(own[MAX_UNUSED_CODES_PER_REQUESTER - 1], DAY_MS),
    after(owners[MAX_CODES_PER_OWNER - 1], DAY_MS),
    after(strangers[MAX_UNUSED_CODES_PER_NUMBER - 1], DAY_MS),
  );
  if (nowMs < freeAtMs) {
    throw new ApiError('resend_too_soon', { retryAfterS: secondsUntil(freeAtMs, nowMs) });
  }
}

/** Issues a code and sends it. Returns the request's id. */
export async function requestCode(
  deps: SignInDeps,
  { phone, language }: { phone: string; language: Language },
  from: Requester,
): Promise<string> {
  const { store, config, mode, log, keyedHash } = deps;
  const nowMs = deps.clock.now();
  const request = { id: randomUUID(), phone, language };
  const code = newCode(deps);
  const paid = mode === 'production';

  await store.transact(async ({ db }) => {
    await lockNumber(db, phone);
    await refuseIfBlocked(db, phone, from, nowMs);
    await refuseIfTooOften(db, phone, from, { nowMs, paid });
    if (paid && !(await takeMessage(db, config, phone, nowMs))) {
      log.error('the daily cap on sign-in codes is reached: see DAILY_CODE_CAP');
      throw new ApiError('rate_limited');
    }
    await db
      .updateTable('signInCodes')
      .set({ codeHash: null })
      .where('phone', '=', phone)
      .where('requester', '=', from.requester)
      .execute();
    const codeHash = keyedHash('code', request.id, code);
    await db
      .insertInto('signInCodes')
      .values({ ...request, ...from, codeHash, createdAt: toIso(nowMs) })
      .execute();
  });
  if (!paid) return request.id;

  const outcome = await deliver(deps, request, code);
  if (outcome === 'sent') return request.id;
  if (outcome !== 'unknown') await returnMessage(store.db, nowMs);
  throw new ApiError(outcome === 'not_on_whatsapp' ? outcome : 'code_not_sent', {
    retryAfterS: RESEND_AFTER_MS / SECOND_MS,
  });
}
