import { ApiError } from '@carpool/contract/errors';
import type { AdminClaim } from '@carpool/contract/places/admin-schemas';
import type { Claim } from '@carpool/contract/places/schemas';
import type { List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import { pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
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
  paging: Paging,
  first: 'oldest' | 'newest' = 'oldest',
): Promise<List<AdminClaim>> {
  const claims = db
    .selectFrom('placeClaims as claims')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('places', 'places.id', 'placeId')
    .selectAll('claims')
    .select(['users.phone', 'displayName', 'places.phone as placePhone', 'city as placeCity'])
    .select(['name', 'brand', 'category', 'locality'])
    .where(condition);
  const page = await pageByAge(claims, first, paging, 'claims');
  return { ...page, items: page.items.map((row) => ({ ...row, placeName: publicName(row) })) };
}

async function getClaim(db: Db, claimId: string): Promise<AdminClaim> {
  const [claim] = (await findClaims(db, sql`claims.id = ${claimId}`, { limit: 1 })).items;
  if (!claim) throw new ApiError('not_found');
  return claim;
}

export async function listOwnClaims(db: Db, userId: string): Promise<Claim[]> {
  const paging = { limit: MAX_SHOWN_TO_THEIR_AUTHOR };
  return (await findClaims(db, sql`user_id = ${userId}`, paging, 'newest')).items;
}

export const listClaims = (
  db: Db,
  { status, ...paging }: Paging & { status: Claim['status'] },
): Promise<List<AdminClaim>> => findClaims(db, sql`status = ${status}`, paging);

export async function claimPlace(tx: Tx, station: Station, note: string): Promise<Claim> {
  const { userId, placeId } = station;
  await lockCollection(tx.db, 'places');
  requireOpen(await loadRecord(tx.db, placeId));
  if (await manages(tx.db, station)) throw new ApiError('already_manager');
  const mine = sql<boolean>`user_id = ${userId} and status = 'pending'`;
  const { items: waiting } = await findClaims(tx.db, mine, { limit: MAX_WAITING });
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
