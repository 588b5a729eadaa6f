import type { ImportAction } from '@carpool/contract/imports/schemas';
import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import type { Country } from '@carpool/rules/country';
import { Gazetteer } from '@carpool/rules/gazetteer';
import type { Locality } from '@carpool/rules/locality';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { applyPlan, countActions, loadStoredPlaces, planPlace } from './apply-import';
import type { PlannedPlace } from './apply-import';
import { BEFORE_ANY_EDIT, countryOf, located, type NewPlaceFacts } from './record';

/** Without `services`, a new place gets the usual ones of its category. */
export type MapPlace = NewPlaceFacts & { sourceId: string };

export interface MapCoverage {
  /** The countries that the extract holds whole. Their places that it lacks are removed. */
  countries: readonly Country[];
  /** The imported localities as this import leaves them; every place is named after its nearest. */
  localities: readonly Locality[];
}

/** Makes the places from OpenStreetMap match an extract, except where a person has worked. */
export async function importPlaces(
  tx: Tx,
  places: readonly MapPlace[],
  { countries, localities }: MapCoverage,
): Promise<Record<ImportAction | 'removed', number>> {
  await lockCollection(tx.db, 'places');
  const { byId, bySourceId } = await loadStoredPlaces(tx.db);
  const gazetteer = new Gazetteer(BUNDLED_LOCALITIES, localities);
  const options = { source: 'osm', asOf: BEFORE_ANY_EDIT, gazetteer } as const;

  // National extracts overlap along their border.
  const distinct = new Map(places.filter(countryOf).map((place) => [place.sourceId, place]));
  const plan = Array.from(distinct, ([sourceId, place]): PlannedPlace => {
    const held = bySourceId.get(sourceId);
    if (held) byId.delete(held.id);
    return { ...planPlace(held, place, options), newSourceId: held ? undefined : sourceId };
  });

  const removedIds: string[] = [];
  const renamed: PlannedPlace[] = [];
  for (const held of byId.values()) {
    if (held.source === 'osm' && !held.curated && countries.includes(held.country)) {
      removedIds.push(held.id);
    } else if (!held.closed) {
      const record = located(held, gazetteer);
      if (record !== held) renamed.push({ action: 'updated', record, kept: false });
    }
  }
  await applyPlan(tx, [...plan, ...renamed], removedIds);
  return { ...countActions(plan), removed: removedIds.length };
}
