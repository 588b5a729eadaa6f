import { MAX_VEHICLES, type Vehicle, type VehicleInput } from '@carpool/contract/drivers/schemas';
import { ApiError } from '@carpool/contract/errors';
import { toIso } from '@carpool/rules/time';
import type { Db } from '../../db/database';
import type { Tx } from '../../platform/store';
import { lockDriver } from './driver-lock';
import type { TripHooks } from './trip-hooks';

const COLUMNS = ['id', 'ownerId', 'make', 'model', 'colour', 'plate', 'seats'] as const;

interface Owned {
  ownerId: string;
  id: string;
}

export function listVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  return db
    .selectFrom('vehicles')
    .select(COLUMNS)
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** One of a driver's vehicles, which cannot change until the transaction ends. */
export async function ownVehicle(tx: Tx, ownerId: string, id: string): Promise<Vehicle> {
  await lockDriver(tx, ownerId);
  return tx.db
    .selectFrom('vehicles')
    .select(COLUMNS)
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', { message: 'No such vehicle' }));
}

export async function addVehicle(
  tx: Tx,
  trips: TripHooks,
  ownerId: string,
  { id, ...input }: VehicleInput & { id?: string },
): Promise<Vehicle> {
  await lockDriver(tx, ownerId);
  const owned = await listVehicles(tx.db, ownerId);
  const retried = owned.find((vehicle) => vehicle.id === id?.toLowerCase());
  if (retried) return updateVehicle(tx, trips, retried, input);
  if (owned.length >= MAX_VEHICLES) throw new ApiError('too_many_vehicles');
  return tx.db
    .insertInto('vehicles')
    .values({ ...input, id, ownerId, createdAt: toIso(tx.nowMs) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden'));
}

export async function updateVehicle(
  tx: Tx,
  trips: TripHooks,
  { ownerId, id }: Owned,
  changes: Partial<VehicleInput>,
): Promise<Vehicle> {
  const next = { ...(await ownVehicle(tx, ownerId, id)), ...changes };
  await trips.vehicleChanging(tx, id, next);
  const { id: _id, ownerId: _ownerId, ...description } = next;
  await tx.db.updateTable('vehicles').set(description).where('id', '=', id).execute();
  return next;
}

export async function deleteVehicle(
  tx: Tx,
  trips: TripHooks,
  { ownerId, id }: Owned,
): Promise<void> {
  await ownVehicle(tx, ownerId, id);
  await trips.vehicleChanging(tx, id, null);
  await tx.db.deleteFrom('vehicles').where('id', '=', id).execute();
}
