import type { SyncPage } from '@carpool/contract/catalogue';
import { id, type List } from '@carpool/contract/shapes';
import { packGeometry, unpackZone } from '@carpool/contract/zones/packed';
import type { PackedZone, Zone } from '@carpool/contract/zones/schemas';
import { countryAt } from '@carpool/geodata/country-at';
import type { Country } from '@carpool/rules/country';
import { toPoint, type LngLat } from '@carpool/rules/geo';
import type { Bounds } from '@carpool/rules/point-index';
import { boundsOf } from '@carpool/rules/polygon';
import type { ZoneGeometry, ZoneSource } from '@carpool/rules/speed-zone';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { jsonb, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { nextRevision, readChanges, recordDeletions } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';

export type ZoneRow = Selectable<Tables['speedZones']>;

export const verticesOf = (geometry: ZoneGeometry): LngLat[] =>
  geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat();

/** The country of a zone's first vertex in either; null for a zone wholly abroad. */
export function zoneCountry(geometry: ZoneGeometry): Country | null {
  const inside = verticesOf(geometry).find((vertex) => countryAt(toPoint(vertex)));
  return inside ? countryAt(toPoint(inside)) : null;
}

export function toZone({ id, name, limitKmh, source, country, path }: ZoneRow): Zone {
  return { ...unpackZone({ id, limitKmh, source, country, path }), name };
}

const toBox = ({ west, south, east, north }: Bounds): string =>
  `(${west},${south}),(${east},${north})`;

export const liveZones = (db: Db): SelectQueryBuilder<Tables, 'speedZones', ZoneRow> =>
  db
    .selectFrom('speedZones')
    .selectAll()
    .where(sql<boolean>`not dismissed`);

/** Adds or replaces zones, and tells phones. */
export async function saveZones(tx: Tx, zones: Zone[]): Promise<void> {
  if (zones.length === 0) return;
  const revision = await nextRevision(tx, 'zones');
  const rows = zones.map(({ geometry, limitKmh, ...zone }) => ({
    ...zone,
    limit_kmh: limitKmh,
    path: packGeometry(geometry),
    bounds: toBox(boundsOf(verticesOf(geometry))),
    dismissed: false,
    revision,
  }));
  await sql`delete from speed_zones where id = any(${zones.map(({ id }) => id)})`.execute(tx.db);
  await sql`
    insert into speed_zones
    select * from jsonb_populate_recordset(null::speed_zones, ${jsonb(rows)})`.execute(tx.db);
}

/** Takes zones off every phone. A dismissed one is remembered; an outdated one is not. */
export async function removeZones(
  tx: Tx,
  ids: string[],
  as: 'dismissed' | 'outdated',
): Promise<void> {
  if (ids.length === 0) return;
  await recordDeletions(tx.db, 'zones', ids, await nextRevision(tx, 'zones'));
  const change =
    as === 'dismissed'
      ? sql`update speed_zones set dismissed = true`
      : sql`delete from speed_zones`;
  await sql`${change} where id = any(${ids})`.execute(tx.db);
}

export const syncZones = (db: Db, cursor: string | undefined): Promise<SyncPage<PackedZone>> =>
  readChanges(
    db,
    {
      collection: 'zones',
      id,
      pageSize: 2000,
      rows: (condition, limit) =>
        liveZones(db).where(condition).orderBy('revision').orderBy('id').limit(limit).execute(),
    },
    cursor,
  );

export async function listZones(
  db: Db,
  {
    bbox,
    source,
    cursor,
    limit,
  }: { bbox?: Bounds; source?: ZoneSource; cursor?: string; limit: number },
): Promise<List<Zone>> {
  let query = liveZones(db)
    .orderBy('id')
    .limit(limit + 1);
  if (bbox) query = query.where(sql<boolean>`bounds && ${toBox(bbox)}::box`);
  if (source) query = query.where('source', '=', source);
  if (cursor) query = query.where('id', '>', cursor);
  const rows = await query.execute();
  const items = rows.slice(0, limit).map(toZone);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}
