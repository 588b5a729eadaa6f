import { ApiError } from '@carpool/contract/errors';
import type { Manager } from '@carpool/contract/places/admin-schemas';
import { id, timestamp, type List } from '@carpool/contract/shapes';
import { toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { announceAccountChange, ensureUser } from '../accounts/service';
import { notify } from '../notifications/service';
import { requireOpen } from './change';
import { loadRecord } from './queries';
import { publicName } from './record';
import type { Station } from './stock';

export async function listManagers(
  db: Db,
  query: Partial<Station> & { cursor?: string; limit: number },
): Promise<List<Manager>> {
  const after = readCursor(query.cursor, z.tuple([timestamp, id, id]));
  let select = db
    .selectFrom('managerLinks')
    .innerJoin('users', 'users.id', 'userId')
    .innerJoin('places', 'places.id', 'placeId')
    .select(['userId', 'users.phone', 'displayName', 'managerLinks.createdAt as linkedAt'])
    .select(['placeId', 'name', 'brand', 'category', 'locality'])
    .orderBy('managerLinks.createdAt', 'desc')
    .orderBy('userId', 'desc')
    .orderBy('placeId', 'desc')
    .limit(query.limit + 1);
  if (query.placeId) select = select.where('placeId', '=', query.placeId);
  if (query.userId) select = select.where('userId', '=', query.userId);
  if (after) {
    select = select.where(
      sql<boolean>`(manager_links.created_at, user_id, place_id) < (${sql.join(after)})`,
    );
  }
  const rows = (await select.execute()).map((row) => ({ ...row, placeName: publicName(row) }));
  return toPage(rows, query.limit, (row) => [row.linkedAt, row.userId, row.placeId]);
}

/** Links a manager, tells them, and settles their waiting request. Linking twice does nothing. */
export async function link(tx: Tx, { userId, placeId }: Station): Promise<void> {
  await lockCollection(tx.db, 'places');
  const record = requireOpen(await loadRecord(tx.db, placeId));
  const linked = await tx.db
    .insertInto('managerLinks')
    .values({ userId, placeId, createdAt: toIso(tx.nowMs) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  const claim = await tx.db
    .updateTable('placeClaims')
    .set({ status: 'approved' })
    .where('userId', '=', userId)
    .where('placeId', '=', placeId)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  if (!linked) return;
  await tx.db.updateTable('places').set({ curated: true }).where('id', '=', placeId).execute();
  announceAccountChange(tx, userId);
  const kind = claim ? 'claim_approved' : 'manager_linked';
  await notify(tx, userId, { kind, placeId, placeName: publicName(record) });
}

export async function linkByPhone(tx: Tx, placeId: string, phone: string): Promise<Manager> {
  const station = { userId: (await ensureUser(tx.db, phone, tx.nowMs)).id, placeId };
  await link(tx, station);
  return (await listManagers(tx.db, { ...station, limit: 1 })).items[0] as Manager;
}

export async function unlink(tx: Tx, { userId, placeId }: Station): Promise<void> {
  await tx.db
    .deleteFrom('managerLinks')
    .where('userId', '=', userId)
    .where('placeId', '=', placeId)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  announceAccountChange(tx, userId);
}
