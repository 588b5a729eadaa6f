import { ApiError } from '@carpool/contract/errors';
import { nextRevision, recordDeletions } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { loadRecord, saveRecords } from './queries';
import { toPlace, type PlaceRecord } from './record';

/** Saves a place at the revision that it carries, and tells whoever is watching it. */
export async function savePlace(tx: Tx, record: PlaceRecord): Promise<PlaceRecord> {
  const { id, revision } = record;
  await saveRecords(tx.db, [record]);
  if (record.closed) {
    await recordDeletions(tx.db, 'places', [id], revision);
    tx.live(`place:${id}`, { type: 'place_removed', id, revision });
  } else {
    tx.live(`place:${id}`, { type: 'place_changed', place: toPlace(record) });
  }
  return record;
}

/** A person's change to one place. `change` receives it locked, and already at its new revision. */
export async function changePlace(
  tx: Tx,
  id: string,
  change: (record: PlaceRecord) => PlaceRecord | Promise<PlaceRecord>,
  options?: { stockOnly?: true },
): Promise<PlaceRecord> {
  const revision = await nextRevision(tx, 'places', options);
  const record = await loadRecord(tx.db, id);
  return savePlace(tx, await change({ ...record, revision, curated: true }));
}

export function requireOpen(record: PlaceRecord): PlaceRecord {
  if (record.closed) throw new ApiError('place_closed');
  return record;
}
