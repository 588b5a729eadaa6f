import { randomBytes } from 'node:crypto';
import { DAY_MS, toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/handlers';
import { channel } from '../../platform/bus';
import type { Platform } from '../../platform/platform';
import { sha256 } from '../../platform/secret';
import type { Tx } from '../../platform/store';
import { rolesColumn } from './users';

const IDLE_MS = 60 * DAY_MS;
const LIFETIME_MS = 365 * DAY_MS;

/** Some of this user's tokens have died, so their sockets must be checked again. */
export const sessionsEnded = channel<{ userId: string }>('sessions-ended');

export interface Session extends Caller {
  expiresAtMs: number;
}

/** Returns the token: the user's id and 256 random bits, of which only a hash is kept. */
export async function startSession(db: Db, userId: string, nowMs: number): Promise<string> {
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: sha256(token),
      createdAt: toIso(nowMs),
      expiresAt: toIso(nowMs + IDLE_MS),
    })
    .execute();
  return token;
}

export async function authenticate(
  { store: { db }, clock }: Pick<Platform, 'store' | 'clock'>,
  token: string,
): Promise<Session | undefined> {
  const nowMs = clock.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'sessions.id as sessionId',
      'sessions.createdAt',
      'expiresAt',
      rolesColumn,
    ])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', toIso(nowMs))
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return undefined;

  const { id, sessionId, roles } = row;
  const expiresAtMs = Date.parse(row.expiresAt);
  const renewedMs = Math.min(nowMs + IDLE_MS, Date.parse(row.createdAt) + LIFETIME_MS);
  // Use pushes the expiry back, at the cost of one write a day.
  if (renewedMs - expiresAtMs > DAY_MS) {
    const expiresAt = toIso(renewedMs);
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
  }
  return { id, sessionId, roles, expiresAtMs };
}

/** Which of these sessions have not been ended. */
export async function survivingSessions(db: Db, sessionIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where(sql<boolean>`id = any(${sessionIds}::uuid[])`)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Ends one of a user's sessions, or all of them. */
export async function endSessions(tx: Tx, userId: string, sessionId?: string): Promise<void> {
  const theirs = tx.db.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? theirs.where('id', '=', sessionId) : theirs).execute();
  tx.publish(sessionsEnded, { userId });
}
