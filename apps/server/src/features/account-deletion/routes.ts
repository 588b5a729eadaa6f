import type { accountsEndpoints } from '@carpool/contract/accounts/endpoints';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import { eraseUser } from '../accounts/service';
import { anonymiseAuditEntries } from '../audit/service';
import { eraseCarpooler } from '../carpool/service';
import { eraseDriver } from '../drivers/service';

export function accountDeletionFeature({
  store,
  files,
}: Pick<Platform, 'store' | 'files'>): Feature<Pick<typeof accountsEndpoints, 'deleteMe'>> {
  return {
    handlers: {
      async deleteMe({ caller }) {
        const paths = await store.transact(async (tx) => {
          const images = await eraseDriver(tx, caller.id);
          await eraseCarpooler(tx, caller.id);
          await anonymiseAuditEntries(tx, caller.id);
          await eraseUser(tx, caller.id);
          return images;
        });
        // A crash here leaves files without a row, which the documents' timed work erases.
        await Promise.all(paths.map((path) => files.remove(path)));
      },
    },
  };
}
