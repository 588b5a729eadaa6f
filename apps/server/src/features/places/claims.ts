import { ApiError } from '@carpool/contract/errors';
import type { AdminClaim } from '@carpool/contract/places/admin-schemas';
import type { Claim } from '@carpool/contract/places/schemas';
import { id, timestamp, type List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { notify } from '../notifications/service';
import { requireOpen } from './change';
import { link } from './managers';
import { loadRecord } from './queries';
import { publicName } from './record';
import { manages, type Station } from './stock';

const MAX_WAITING = 10;
const MAX_SHOWN_TO_THEIR_AUTHOR = 50;

async function findClaims(
  db: Db,
  condition: Expression<SqlBool>,
  limit: number,
  order: 'asc' | 'desc' = 'asc',
): Promise<AdminClaim[]> {
  const rows = await db
    .selectFrom('placeClaims as claims')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('places', 'places.id', 'placeId')
    .selectAll('claims')
    .select(['users.phone', 'displayName', 'places.phone as placePhone', 'city as placeCity'])
    .select(['name', 'brand', 'category', 'locality'])
    .where(condition)
    .orderBy('claims.createdAt', order)
    .orderBy('claims.id', order)
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, placeName: publicName(row) }));
}

async function getClaim(db: Db, claimId: string): Promise<AdminClaim> {
  const [claim] = await findClaims(db, sql`claims.id = ${claimId}`, 1);
  if (!claim) throw new ApiError('not_found');
  return claim;
}

export const listOwnClaims = (db: Db, userId: string): Promise<Claim[]> =>
  findClaims(db, sql`user_id = ${userId}`, MAX_SHOWN_TO_THEIR_AUTHOR, 'desc');

export async function listClaims(
  db: Db,
  { status, cursor, limit }: { status: Claim['status']; cursor?: string; limit: number },
): Promise<List<AdminClaim>> {
  const key = readCursor(cursor, z.tuple([timestamp, id]));
  const after = key ? sql`and (claims.created_at, claims.id) > (${sql.join(key)})` : sql``;
  const claims = await findClaims(db, sql`status = ${status} ${after}`, limit + 1);
  return toPage(claims, limit, (claim) => [claim.createdAt, claim.id]);
}

export async function claimPlace(tx: Tx, station: Station, note: string): Promise<Claim> {
  const { userId, placeId } = station;
  await lockCollection(tx.db, 'places');
  requireOpen(await loadRecord(tx.db, placeId));
  if (await manages(tx.db, station)) throw new ApiError('already_manager');
  const mine = sql<boolean>`user_id = ${userId} and status = 'pending'`;
  const waiting = await findClaims(tx.db, mine, MAX_WAITING);
  const same = waiting.find((claim) => claim.placeId === placeId);
  if (same) return same;
  if (waiting.length >= MAX_WAITING) throw new ApiError('too_many_claims');
  const claim = await tx.db
    .insertInto('placeClaims')
    .values({ userId, placeId, note, createdAt: toIso(tx.nowMs) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('places').set({ curated: true }).where('id', '=', placeId).execute();
  return getClaim(tx.db, claim.id);
}

export async function reviewClaim(
  tx: Tx,
  claimId: string,
  { status, reason }: { status: 'approved' | 'rejected'; reason?: string },
): Promise<AdminClaim> {
  await lockCollection(tx.db, 'places');
  const claim = await getClaim(tx.db, claimId);
  if (claim.status === status) return claim;
  if (claim.status !== 'pending') throw new ApiError('claim_already_reviewed');
  if (status === 'approved') {
    await link(tx, claim);
  } else {
    const { userId, placeId, placeName } = claim;
    const answer = { status, reason: reason || null };
    await tx.db.updateTable('placeClaims').set(answer).where('id', '=', claimId).execute();
    await notify(tx, userId, { kind: 'claim_rejected', placeId, placeName, reason: answer.reason });
  }
  return getClaim(tx.db, claimId);
}
