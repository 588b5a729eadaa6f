import { ApiError } from '@carpool/contract/errors';
import { MAX_PHOTOS } from '@carpool/contract/places/admin-schemas';
import { sql } from 'kysely';
import type { Tx } from '../../platform/store';
import { announceAccountChange } from '../accounts/service';
import { changePlace, requireOpen, savePlace } from './change';
import { loadRecord } from './queries';
import { serviceEdit, toPlace, withFacts, type PlaceRecord } from './record';
import { tellThoseWaiting } from './stock-alerts';

/** The kept place wins; the duplicate fills its gaps, and the later word on each service stands. */
function combined(kept: PlaceRecord, duplicate: PlaceRecord): PlaceRecord {
  const all = [...kept.services, ...duplicate.services];
  const oldestFirst = all.toSorted((a, b) => (a.updatedAt ?? '').localeCompare(b.updatedAt ?? ''));
  const services = [...new Map(oldestFirst.map((service) => [service.type, service])).values()];
  const facts = {
    name: kept.name || duplicate.name,
    brand: kept.brand ?? duplicate.brand,
    address: kept.address || duplicate.address,
    phone: kept.phone ?? duplicate.phone,
    hours: kept.hours ?? duplicate.hours,
  };
  const { record } = withFacts(kept, facts, kept.revision);
  const edits = Object.fromEntries(
    duplicate.services.map(({ type }) => [serviceEdit(type), kept.revision]),
  );
  return {
    ...record,
    services,
    edits: { ...record.edits, ...edits },
    photoIds: [...kept.photoIds, ...duplicate.photoIds].slice(0, MAX_PHOTOS),
  };
}

/** Hands over what people have attached to the duplicate. */
async function moveAttachments(tx: Tx, from: string, to: PlaceRecord): Promise<void> {
  const { rows: managers } = await sql<{ userId: string }>`
    with photos as (
      update place_photos
      set place_id = ${to.id}, position = array_position(${to.photoIds}::uuid[], id)
      where id = any(${to.photoIds}::uuid[])),
    forwarded as (update places set merged_into = ${to.id} where merged_into = ${from}),
    old_alerts as (delete from stock_alerts where place_id = ${from} returning *),
    alerts as (
      insert into stock_alerts select user_id, ${to.id}, type, created_at from old_alerts
      on conflict do nothing),
    old_claims as (delete from place_claims where place_id = ${from} and status = 'pending' returning *),
    claims as (
      insert into place_claims select id, user_id, ${to.id}, note, status, reason, created_at
      from old_claims
      on conflict do nothing),
    old_links as (delete from manager_links where place_id = ${from} returning *),
    links as (
      insert into manager_links select user_id, ${to.id}, created_at from old_links
      on conflict do nothing)
    select user_id from old_links`.execute(tx.db);
  for (const { userId } of managers) announceAccountChange(tx, userId);
}

export async function mergePlaces(tx: Tx, id: string, duplicateId: string): Promise<PlaceRecord> {
  if (id === duplicateId) {
    throw new ApiError('invalid_input', { message: 'duplicateId: Expected another place' });
  }
  const merged = await changePlace(tx, id, async (kept) => {
    const duplicate = await loadRecord(tx.db, duplicateId);
    const { revision } = requireOpen(kept);
    await savePlace(tx, { ...duplicate, revision, closed: true, curated: true, mergedInto: id });
    return combined(kept, duplicate);
  });
  await moveAttachments(tx, duplicateId, merged);
  await tellThoseWaiting(tx, toPlace(merged));
  return merged;
}
