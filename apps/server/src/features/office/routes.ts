import type { officeEndpoints } from '@carpool/contract/office/endpoints';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import { listAuditEntries } from './audit-log';
import { listMessages, markMessage } from './messages';
import { countWaiting, getOverview } from './overview';
import { listUsers } from './user-search';
import { getAccount, restore, suspend, unlock } from './users';

export function officeFeature({ store, clock }: Platform): Feature<typeof officeEndpoints> {
  const { db } = store;
  return {
    handlers: {
      countWaiting: () => countWaiting(db),
      getOverview: () => getOverview(db, clock.now()),
      listMessages: ({ query }) => listMessages(db, query),
      readMessage: ({ params }) => markMessage(db, params.id, 'read', clock.now()),
      handleMessage: ({ params }) => markMessage(db, params.id, 'handled', clock.now()),
      reopenMessage: ({ params }) => markMessage(db, params.id, 'waiting', clock.now()),
      listUsers: ({ query }) => listUsers(db, query),
      getUser: ({ params }) => getAccount(db, params.id),
      suspendUser: ({ params, caller }) =>
        store.transact((tx) => suspend(tx, params.id, caller.id)),
      restoreUser: ({ params }) => restore(db, params.id),
      unlockUser: ({ params }) => unlock(db, params.id),
      listAuditEntries: ({ query }) => listAuditEntries(db, query),
    },
  };
}
