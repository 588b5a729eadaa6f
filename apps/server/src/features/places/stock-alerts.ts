import { ApiError } from '@carpool/contract/errors';
import type { StockAlert } from '@carpool/contract/places/schemas';
import { SERVICE_TYPES, serviceIdOf, type Place } from '@carpool/rules/place';
import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import type { Db } from '../../db/database';
import { lockCollection } from '../../platform/catalogue';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import type { Tx } from '../../platform/store';
import { notify } from '../notifications/service';
import { requireOpen } from './change';
import { loadRecord } from './queries';
import { toPlace } from './record';

const MAX_ALERTS = 50;
/** By then, whoever was waiting has filled up elsewhere. */
const ALERT_LIFETIME_MS = 30 * DAY_MS;

interface ServicePath {
  id: string;
  serviceId: string;
}

export async function listStockAlerts(db: Db, userId: string): Promise<StockAlert[]> {
  const alerts = await db
    .selectFrom('stockAlerts')
    .innerJoin('places', 'places.id', 'placeId')
    .select(['placeId', 'type'])
    .where('userId', '=', userId)
    .where('closed', '=', false)
    .orderBy('createdAt', 'desc')
    .execute();
  return alerts.map((alert) => ({ ...alert, serviceId: serviceIdOf(alert.placeId, alert.type) }));
}

export async function setStockAlert(
  tx: Tx,
  userId: string,
  { id: placeId, serviceId }: ServicePath,
): Promise<StockAlert> {
  // Otherwise the stock could return between the check and the insert, and nobody be told.
  await lockCollection(tx.db, 'places');
  const { services } = toPlace(requireOpen(await loadRecord(tx.db, placeId)));
  const service = services.find(({ id }) => id === serviceId);
  if (!service) throw new ApiError('not_found');
  if (service.status === 'available') throw new ApiError('already_in_stock');
  const others = (await listStockAlerts(tx.db, userId)).filter((it) => it.serviceId !== serviceId);
  if (others.length >= MAX_ALERTS) throw new ApiError('too_many_stock_alerts');
  const [type, createdAt] = [service.type, toIso(tx.nowMs)];
  await tx.db
    .insertInto('stockAlerts')
    .values({ userId, placeId, type, createdAt })
    .onConflict((it) => it.columns(['userId', 'placeId', 'type']).doUpdateSet({ createdAt }))
    .execute();
  return { placeId, serviceId, type };
}

export async function removeStockAlert(
  db: Db,
  userId: string,
  { id, serviceId }: ServicePath,
): Promise<void> {
  const type = SERVICE_TYPES.find((each) => serviceIdOf(id, each) === serviceId);
  if (!type) throw new ApiError('not_found');
  await db
    .deleteFrom('stockAlerts')
    .where('userId', '=', userId)
    .where('placeId', '=', id)
    .where('type', '=', type)
    .execute();
}

/** Notifies, once, everyone who waits for something that this place now has. */
export async function tellThoseWaiting(tx: Tx, place: Place): Promise<void> {
  const types = place.services.filter((it) => it.status === 'available').map(({ type }) => type);
  if (types.length === 0) return;
  const alerts = await tx.db
    .deleteFrom('stockAlerts')
    .where('placeId', '=', place.id)
    .where('type', 'in', types)
    .returning(['userId', 'type'])
    .execute();
  const about = { kind: 'back_in_stock', placeId: place.id, placeName: place.name } as const;
  for (const service of new Set(alerts.map(({ type }) => type))) {
    const userIds = alerts.filter(({ type }) => type === service).map(({ userId }) => userId);
    await notify(tx, userIds, { ...about, service });
  }
}

export const expireStockAlerts = ({ store, clock }: Pick<Platform, 'store' | 'clock'>): Job => ({
  name: 'expire stock alerts',
  everyMs: HOUR_MS,
  run: () =>
    store.db
      .deleteFrom('stockAlerts')
      .where('createdAt', '<', toIso(clock.now() - ALERT_LIFETIME_MS))
      .execute(),
});
