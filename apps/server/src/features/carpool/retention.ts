import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';

/** Days for which each kind of record is kept. */
export const CARPOOL_RETENTION_DAYS = { idempotencyKeys: 7, resolvedReports: 365 };

export const retentionJob = ({ store: { db }, clock }: Pick<Platform, 'store' | 'clock'>): Job => ({
  name: 'erase old trip alerts, idempotency keys and reports',
  everyMs: HOUR_MS,
  async run() {
    const nowMs = clock.now();
    const keysBefore = toIso(nowMs - CARPOOL_RETENTION_DAYS.idempotencyKeys * DAY_MS);
    const reportsBefore = toIso(nowMs - CARPOOL_RETENTION_DAYS.resolvedReports * DAY_MS);
    await db.deleteFrom('tripAlerts').where('endAt', '<=', toIso(nowMs)).execute();
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', keysBefore).execute();
    await db.deleteFrom('reports').where('resolvedAt', '<', reportsBefore).execute();
  },
});
