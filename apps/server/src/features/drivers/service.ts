import type { Tx } from '../../platform/store';
import { lockDriver } from './driver-lock';
import { deleteDocuments } from './queries';

export type { TripHooks } from './trip-hooks';
export { listVehicles, ownVehicle } from './vehicles';

/** The answer holds until the transaction ends. */
export async function hasApprovedLicence(tx: Tx, userId: string): Promise<boolean> {
  await lockDriver(tx, userId);
  const licence = await tx.db
    .selectFrom('documents')
    .select('id')
    .where((eb) => eb.and({ ownerId: userId, kind: 'licence', status: 'approved' }))
    .executeTakeFirst();
  return licence !== undefined;
}

/**
 * The first step of deleting an account, after which it can publish and upload nothing more.
 * Returns the files to remove once the transaction has committed. Vehicles go with the user's row.
 */
export async function eraseDriver(tx: Tx, userId: string): Promise<string[]> {
  await lockDriver(tx, userId);
  return deleteDocuments(tx.db, (eb) => eb('ownerId', '=', userId));
}
