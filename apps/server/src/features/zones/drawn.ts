import { randomUUID } from 'node:crypto';
import { ApiError } from '@carpool/contract/errors';
import type { ImportAction } from '@carpool/contract/imports/schemas';
import { packGeometry } from '@carpool/contract/zones/packed';
import type { Zone, ZoneInput } from '@carpool/contract/zones/schemas';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { liveZones, removeZones, saveZones, toZone, zoneCountry } from './queries';

export function drawnZone(
  { name, limitKmh, geometry }: ZoneInput,
  id: string = randomUUID(),
): Zone {
  const country = zoneCountry(geometry);
  if (!country) throw new ApiError('outside_countries');
  return { id, name, limitKmh, geometry, country, source: 'admin' };
}

async function lockZone({ db }: Tx, id: string): Promise<Zone> {
  await lockCollection(db, 'zones');
  const row = await liveZones(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw new ApiError('not_found');
  return toZone(row);
}

/** Returns the zone as it is kept, with its vertices rounded to a metre. */
export async function saveDrawnZone(tx: Tx, zone: Zone): Promise<Zone> {
  await saveZones(tx, [zone]);
  return lockZone(tx, zone.id);
}

export async function updateZone(tx: Tx, id: string, changes: Partial<ZoneInput>): Promise<Zone> {
  return saveDrawnZone(tx, drawnZone({ ...(await lockZone(tx, id)), ...changes }, id));
}

export async function deleteZone(tx: Tx, id: string): Promise<void> {
  await lockZone(tx, id);
  await removeZones(tx, [id], 'dismissed');
}

const shapeKey = ({ geometry }: ZoneInput): string => JSON.stringify(packGeometry(geometry));

/** Those of some zones whose name no other of them has. */
function byUniqueName<T extends ZoneInput>(zones: T[]): Map<string, T | null> {
  const found = new Map<string, T | null>([['', null]]);
  for (const zone of zones) found.set(zone.name, found.has(zone.name) ? null : zone);
  return found;
}

/**
 * Applies a file of zones, and says what each one does. A zone is one already drawn if it has the
 * same geometry, or else if the two are alone in having their name.
 */
export async function applyDrawnZones(
  tx: Tx,
  inputs: ZoneInput[],
  { dryRun = false } = {},
): Promise<ImportAction[]> {
  await lockCollection(tx.db, 'zones');
  const held = (await liveZones(tx.db).where('source', '=', 'admin').execute()).map(toZone);
  const byShape = new Map(held.map((zone) => [shapeKey(zone), zone]));
  const shapes = inputs.map(shapeKey);
  const inFile = new Set(shapes);
  const heldByName = byUniqueName(held.filter((zone) => !inFile.has(shapeKey(zone))));
  const inputsByName = byUniqueName(inputs);

  const changed = new Map<string, Zone>();
  const actions = inputs.map((input, i): ImportAction => {
    const shape = shapes[i] ?? '';
    const same = byShape.get(shape);
    const earlier = same ?? (inputsByName.get(input.name) && heldByName.get(input.name));
    // A file without names leaves the names that were typed in the back office.
    const zone = drawnZone({ ...input, name: input.name || (earlier?.name ?? '') }, earlier?.id);
    if (same?.name === zone.name && same.limitKmh === zone.limitKmh) return 'unchanged';
    changed.set(zone.id, zone);
    byShape.set(shape, zone);
    return earlier ? 'updated' : 'added';
  });
  if (!dryRun) await saveZones(tx, [...changed.values()]);
  return actions;
}
