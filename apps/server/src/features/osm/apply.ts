import type { ImportAction } from '@carpool/contract/imports/schemas';
import type { Collection } from '@carpool/contract/catalogue';
import { switchEdition } from '../../platform/map-edition';
import { OperatorError } from '../../platform/operator-error';
import type { Tx } from '../../platform/store';
import { importLocalities, listLocalities } from '../map/service';
import { importPlaces } from '../places/service';
import { importZones } from '../zones/service';
import type { Prepared } from './prepare';

export type Changes = Record<Collection, Record<ImportAction | 'removed', number>>;

/** Below this many, losing half is an ordinary edit. */
const SUSPECT_LOSS = 50;

/** A map does not halve between imports, so the file is one city's, or filtered, or cut short. */
function refuseHeavyLoss(changes: Changes): void {
  for (const [what, { added, updated, unchanged, removed }] of Object.entries(changes)) {
    const [before, after] = [updated + unchanged + removed, updated + unchanged + added];
    if (before - after > Math.max(SUSPECT_LOSS, after)) {
      throw new OperatorError(
        `This import would leave ${after} of ${before} ${what}, so it seems to hold only part of a ` +
          'country. Add --force if that is intended. Nothing was changed.',
      );
    }
  }
}

export async function applyImport(tx: Tx, prepared: Prepared, force: boolean): Promise<Changes> {
  const { countries } = prepared;
  const localities = await importLocalities(tx, prepared.localities, countries);
  const coverage = { countries, localities: await listLocalities(tx.db) };
  const changes = {
    places: await importPlaces(tx, prepared.places, coverage),
    localities,
    zones: await importZones(tx, prepared.zones, countries),
  };
  if (!force) refuseHeavyLoss(changes);
  await switchEdition(tx, prepared.editionId);
  return changes;
}
