import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Config } from '../../platform/config';

const dayOf = (nowMs: number): string => toIso(nowMs).slice(0, 10);

/**
 * Takes one paid message from today's allowance, if any is left for this number. The last part
 * is kept for existing accounts, so that a flood of made-up numbers cannot shut them out.
 */
export async function takeMessage(
  db: Db,
  config: Config,
  phone: string,
  nowMs: number,
): Promise<boolean> {
  const account = await db.selectFrom('users').select('id').where('phone', '=', phone).execute();
  const share = account.length > 0 ? 100 : 100 - config.DAILY_CODE_RESERVE_PERCENT;
  const allowance = Math.floor((config.DAILY_CODE_CAP * share) / 100);
  if (allowance === 0) return false;
  const taken = await db
    .insertInto('signInDays')
    .values({ day: dayOf(nowMs), sent: 1 })
    .onConflict((conflict) =>
      conflict
        .column('day')
        .doUpdateSet({ sent: sql`sign_in_days.sent + 1` })
        .where('signInDays.sent', '<', allowance),
    )
    .returning('sent')
    .execute();
  return taken.length > 0;
}

/** A message that WhatsApp refused cost nothing, and an outage must not use up the day. */
export async function returnMessage(db: Db, takenAtMs: number): Promise<void> {
  await db
    .updateTable('signInDays')
    .set({ sent: sql`greatest(sent - 1, 0)` })
    .where('day', '=', dayOf(takenAtMs))
    .execute();
}
