import type { Role } from '@carpool/contract/accounts/schemas';
import type { Platform } from '../../platform/platform';
import { ensureUser, makeAdmin } from './users';

export const SAMPLE_ACCOUNTS: Record<Role, { phone: string; displayName: string }> = {
  admin: { phone: '+2290190000001', displayName: 'Admin (exemple)' },
  manager: { phone: '+2290190000002', displayName: 'Gérant (exemple)' },
  driver: { phone: '+2290190000003', displayName: 'Conducteur (exemple)' },
  passenger: { phone: '+2290190000004', displayName: 'Passager (exemple)' },
};

/** Makes a sample account if it is missing, and returns its id. */
export function ensureSampleAccount(
  { store }: Pick<Platform, 'store'>,
  role: Role,
): Promise<string> {
  const { phone, displayName } = SAMPLE_ACCOUNTS[role];
  return store.transact(async (tx) => {
    const { id } = await ensureUser(tx.db, phone, tx.nowMs);
    await tx.db
      .updateTable('users')
      .set({ displayName })
      .where('id', '=', id)
      .where('displayName', 'is', null)
      .execute();
    if (role === 'admin') await makeAdmin(tx, phone);
    return id;
  });
}
