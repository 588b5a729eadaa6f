import type { notificationsEndpoints } from '@carpool/contract/notifications/endpoints';
import { NOTIFICATION_RETENTION_DAYS } from '@carpool/contract/notifications/schemas';
import { DAY_MS, HOUR_MS, toIso } from '@carpool/rules/time';
import type { Feature } from '../../http/feature';
import type { Job } from '../../platform/jobs';
import type { Platform } from '../../platform/platform';
import { openPushService } from './expo';
import { countUnread, listNotifications, markRead } from './inbox';
import { registerDevice } from './outbox';
import { pushJobs } from './push';

export function notificationsFeature(platform: Platform): Feature<typeof notificationsEndpoints> {
  const { store, clock, config } = platform;
  const { db } = store;
  const service = config.EXPO_PUSH_URL
    ? openPushService(config.EXPO_PUSH_URL, config.EXPO_ACCESS_TOKEN)
    : undefined;

  const retention: Job = {
    name: 'erase old notifications and pushes',
    everyMs: HOUR_MS,
    async run() {
      const oldest = toIso(clock.now() - NOTIFICATION_RETENTION_DAYS * DAY_MS);
      await db.deleteFrom('pushOutbox').where('expiresAt', '<=', toIso(clock.now())).execute();
      await db.deleteFrom('notifications').where('createdAt', '<', oldest).execute();
    },
  };

  return {
    jobs: [retention, ...(service ? pushJobs({ ...platform, service }) : [])],
    close: () => service?.close(),
    handlers: {
      listNotifications: async ({ caller, query }) => ({
        ...(await listNotifications(db, caller.id, query)),
        ...(await countUnread(db, caller.id)),
      }),
      countUnreadNotifications: ({ caller }) => countUnread(db, caller.id),
      markNotificationsRead: ({ caller, body }) =>
        store.transact((tx) => markRead(tx, caller.id, body.ids)),
      registerPushToken: ({ caller, body }) =>
        store.transact((tx) => registerDevice(tx, caller.sessionId, body)),
    },
  };
}
