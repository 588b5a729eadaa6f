import { createHash } from 'node:crypto';
import type { ImportAction } from '@carpool/contract/imports/schemas';
import type { Zone } from '@carpool/contract/zones/schemas';
import type { Country } from '@carpool/rules/country';
import { toPoint, type LngLat } from '@carpool/rules/geo';
import { measureLine, projectOnLine } from '@carpool/rules/line';
import { encodePolyline } from '@carpool/rules/polyline';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { removeZones, saveZones, toZone, verticesOf } from './queries';

export interface ImportedZone {
  country: Country;
  source: 'posted' | 'estimated';
  limitKmh: number;
  line: LngLat[];
}

/** Mappers move a road by this much without making it another road. */
const SAME_ROAD_M = 15;

/**
 * The id follows from the contents, so an unchanged zone needs no sync. Only 48 of its bits vary:
 * random digits do not compress, and a full 122 would be a quarter of what phones download.
 */
function identified({ line, ...zone }: ImportedZone): Zone {
  const contents = [zone.country, zone.source, zone.limitKmh, encodePolyline(line)].join();
  const digits = createHash('sha256').update(contents).digest('hex').slice(0, 12);
  const id = `00000000-0000-8000-8000-${digits}`;
  return { ...zone, id, name: '', geometry: { type: 'LineString', coordinates: line } };
}

/** Whether a zone is a dismissed one again, slightly redrawn. */
function repeats(dismissed: Zone): (zone: Zone) => boolean {
  const line = measureLine(verticesOf(dismissed.geometry));
  return ({ source, limitKmh, geometry }) =>
    source === dismissed.source &&
    limitKmh === dismissed.limitKmh &&
    verticesOf(geometry).every((at) => projectOnLine(line, toPoint(at)).offsetM <= SAME_ROAD_M);
}

/** Replaces the imported zones of some countries, leaving alone whatever an administrator did. */
export async function importZones(
  tx: Tx,
  imported: ImportedZone[],
  countries: Country[],
): Promise<Record<ImportAction | 'removed', number>> {
  await lockCollection(tx.db, 'zones');
  const zones = new Map(imported.map(identified).map((zone) => [zone.id, zone]));
  const held = await tx.db.selectFrom('speedZones').selectAll().execute();
  const heldIds = new Set(held.map(({ id }) => id));
  const earlier = held.filter(
    ({ source, country }) => source !== 'admin' && countries.includes(country),
  );
  const refusals = earlier.filter(({ dismissed }) => dismissed).map((row) => repeats(toZone(row)));

  const added = [...zones.values()].filter(
    (zone) => !heldIds.has(zone.id) && !refusals.some((isRepeat) => isRepeat(zone)),
  );
  const goneIds = earlier.flatMap(({ id, dismissed }) => (dismissed || zones.has(id) ? [] : id));
  await removeZones(tx, goneIds, 'outdated');
  await saveZones(tx, added);
  return {
    added: added.length,
    updated: 0,
    unchanged: zones.size - added.length,
    removed: goneIds.length,
  };
}
