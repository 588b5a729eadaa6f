import type { ImportAction } from '@carpool/contract/imports/schemas';
import type { PlaceSource } from '@carpool/contract/places/admin-schemas';
import type { Gazetteer } from '@carpool/rules/gazetteer';
import { USUAL_SERVICES } from '@carpool/rules/place';
import { sql, type Expression } from 'kysely';
import type { Db } from '../../db/database';
import { nextRevision, recordDeletions } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { saveRecords, selectRecords } from './queries';
import { blankRecord, located, withFacts, type NewPlaceFacts, type PlaceRecord } from './record';

/** Stored places, closed and merged ones included. */
export interface StoredPlaces {
  byId: Map<string, PlaceRecord>;
  bySourceId: Map<string, PlaceRecord>;
}

export interface PlannedPlace {
  action: ImportAction;
  record: PlaceRecord;
  /** The import disagrees with a person about this place, and gave way. */
  kept: boolean;
  /** To remember, if the import had not yet called the place so. */
  newSourceId?: string;
}

/** All of them, or those with the given ids. */
export async function loadStoredPlaces(db: Db, ids?: string[]): Promise<StoredPlaces> {
  const wanted = (column: string): Expression<boolean> =>
    ids ? sql`${sql.ref(column)} in (select unnest(${ids}::uuid[]))` : sql`true`;
  const records = await selectRecords(db).where(wanted('id')).execute();
  const sources = await db
    .selectFrom('placeSources')
    .selectAll()
    .where(wanted('placeId'))
    .execute();
  const byId = new Map(records.map((record) => [record.id, record]));
  const bySourceId = new Map<string, PlaceRecord>();
  for (const { sourceId, placeId } of sources) {
    const record = byId.get(placeId);
    if (record) bySourceId.set(sourceId, record);
  }
  return { byId, bySourceId };
}

/** What one imported place does to the stored one, if there is one. */
export function planPlace(
  held: PlaceRecord | undefined,
  facts: NewPlaceFacts,
  { source, asOf, gazetteer }: { source: PlaceSource; asOf: number; gazetteer: Gazetteer },
): PlannedPlace {
  if (held?.closed) return { action: 'unchanged', record: held, kept: true };
  const stated = held
    ? facts
    : { ...facts, services: facts.services ?? USUAL_SERVICES[facts.category] };
  const { record: changed, kept } = withFacts(held ?? blankRecord(source), stated, asOf);
  const record = located(changed, gazetteer);
  return { action: !held ? 'added' : record === held ? 'unchanged' : 'updated', record, kept };
}

/** Writes a plan under one revision. A plan that changes nothing gives phones nothing to sync. */
export async function applyPlan(
  tx: Tx,
  plan: PlannedPlace[],
  removedIds: string[] = [],
): Promise<void> {
  const changed = plan.filter(({ action }) => action !== 'unchanged');
  if (changed.length + removedIds.length > 0) {
    const revision = await nextRevision(tx, 'places');
    await saveRecords(
      tx.db,
      changed.map(({ record }) => ({ ...record, revision })),
    );
    await sql`delete from places where id = any(${removedIds}::uuid[])`.execute(tx.db);
    await recordDeletions(tx.db, 'places', removedIds, revision);
  }
  const named = plan.filter(({ newSourceId }) => newSourceId !== undefined);
  await sql`
    insert into place_sources (source_id, place_id)
    select * from unnest(
      ${named.map(({ newSourceId }) => newSourceId)}::text[],
      ${named.map(({ record }) => record.id)}::uuid[])
    on conflict do nothing`.execute(tx.db);
}

export function countActions(plan: { action: ImportAction }[]): Record<ImportAction, number> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const { action } of plan) counts[action]++;
  return counts;
}
