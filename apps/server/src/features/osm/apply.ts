import type { ImportAction } from '@carpool/contract/imports/schemas';
import type { Collection } from '@carpool/contract/catalogue';
import type { Locality } from '@carpool/rules/locality';
import { switchEdition } from '../../platform/map-edition';
import { OperatorError } from '../../platform/operator-error';
import type { Tx } from '../../platform/store';
import { importLocalities, listLocalities } from '../map/service';
import { importPlaces } from '../places/service';
import { importZones } from '../zones/service';
import { COUNTRY_NAMES } from './coverage';
import type { Prepared } from './prepare';

export type Changes = Record<Collection, Record<ImportAction | 'removed', number>>;

/** Below this many, losing half is an ordinary edit. */
const SUSPECT_LOSS = 50;

/** A map does not halve between imports, so the file is one city's, or filtered, or cut short. */
function refuseHeavyLoss(what: string, before: number, after: number): void {
  if (before - after <= Math.max(SUSPECT_LOSS, after)) return;
  throw new OperatorError(
    `This import would leave ${after} of ${before} ${what}, so it seems to hold only part of a ` +
      'country. If that is intended, run "carpool import osm" with --force. Nothing was changed.',
  );
}

export async function applyImport(tx: Tx, prepared: Prepared, force: boolean): Promise<Changes> {
  const { countries } = prepared;
  const held = await listLocalities(tx.db);
  const localities = await importLocalities(tx, prepared.localities, countries);
  const coverage = { countries, localities: await listLocalities(tx.db) };
  const changes = {
    places: await importPlaces(tx, prepared.places, coverage),
    localities,
    zones: await importZones(tx, prepared.zones, countries),
  };
  if (!force) {
    // One country may vanish while the total holds up.
    for (const country of countries) {
      const count = (all: Locality[]): number =>
        all.filter(({ countryCode }) => countryCode === country).length;
      refuseHeavyLoss(
        `localities in ${COUNTRY_NAMES[country]}`,
        count(held),
        count(prepared.localities),
      );
    }
    for (const [what, { added, updated, unchanged, removed }] of Object.entries(changes)) {
      refuseHeavyLoss(what, updated + unchanged + removed, updated + unchanged + added);
    }
  }
  await switchEdition(tx, prepared.editionId);
  return changes;
}
