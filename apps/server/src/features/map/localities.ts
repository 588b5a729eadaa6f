import { isDeepStrictEqual } from 'node:util';
import type { SyncPage } from '@carpool/contract/catalogue';
import type { ImportAction } from '@carpool/contract/imports/schemas';
import { text } from '@carpool/contract/shapes';
import type { Country } from '@carpool/rules/country';
import type { Locality } from '@carpool/rules/locality';
import { sql } from 'kysely';
import { jsonb, type Db } from '../../db/database';
import {
  lockCollection,
  nextRevision,
  readChanges,
  recordDeletions,
} from '../../platform/catalogue';
import type { Tx } from '../../platform/store';

const COLUMNS = ['id', 'name', 'city', 'countryCode', 'kind', 'lat', 'lng'] as const;

/** Those that were imported. A `Gazetteer` adds the bundled ones. */
export const listLocalities = (db: Db): Promise<Locality[]> =>
  db.selectFrom('localities').select(COLUMNS).orderBy('id').execute();

export const syncLocalities = (db: Db, cursor: string | undefined): Promise<SyncPage<Locality>> =>
  readChanges(
    db,
    {
      collection: 'localities',
      id: text(40),
      pageSize: 5000,
      rows: (condition, limit) =>
        db
          .selectFrom('localities')
          .selectAll()
          .where(condition)
          .orderBy('revision')
          .orderBy('id')
          .limit(limit)
          .execute(),
    },
    cursor,
  );

/** Makes the localities of some countries equal to a list, touching only what differs. */
export async function importLocalities(
  tx: Tx,
  localities: Locality[],
  countries: Country[],
): Promise<Record<ImportAction | 'removed', number>> {
  await lockCollection(tx.db, 'localities');
  const held = new Map((await listLocalities(tx.db)).map((locality) => [locality.id, locality]));
  const changed = localities.filter(
    (locality) => !isDeepStrictEqual(held.get(locality.id), locality),
  );
  const added = changed.filter(({ id }) => !held.has(id)).length;
  for (const { id } of localities) held.delete(id);
  const goneIds = [...held.values()].flatMap(({ id, countryCode }) =>
    countries.includes(countryCode) ? id : [],
  );

  if (changed.length + goneIds.length > 0) {
    const revision = await nextRevision(tx, 'localities');
    const staleIds = [...goneIds, ...changed.map(({ id }) => id)];
    const rows = changed.map(({ countryCode, ...rest }) => ({
      ...rest,
      country_code: countryCode,
      revision,
    }));
    await sql`delete from localities where id = any(${staleIds})`.execute(tx.db);
    await sql`
      insert into localities
      select * from jsonb_populate_recordset(null::localities, ${jsonb(rows)})`.execute(tx.db);
    await recordDeletions(tx.db, 'localities', goneIds, revision);
  }
  const unchanged = localities.length - changed.length;
  return { added, updated: changed.length - added, unchanged, removed: goneIds.length };
}
