import { ApiError } from '@carpool/contract/errors';
import { nameKey, nameTails, nameWords } from '@carpool/rules/names';
import { serviceIdOf } from '@carpool/rules/place';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonb, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import { publicName, type PlaceRecord, type ServiceRecord } from './record';

const ROWS_PER_STATEMENT = 2000;
/** Search compares no more than this of a word, which keeps long addresses out of the index. */
export const SEARCH_WORD_LENGTH = 24;

export const selectRecords = (db: Db): SelectQueryBuilder<Tables, 'places', PlaceRecord> =>
  db
    .selectFrom('places')
    .select(['id', 'name', 'brand', 'category', 'lat', 'lng', 'address', 'locality', 'city'])
    .select(['country', 'phone', 'hours', 'source', 'edits', 'curated', 'closed', 'mergedInto'])
    .select([
      'revision',
      sql<ServiceRecord[]>`array_to_json(array(
        select json_build_object(
          'type', type, 'status', status, 'updatedBy', updated_by,
          'updatedAt', to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
        from place_services where place_id = places.id))`.as('services'),
      sql<string[]>`array(
        select id::text from place_photos where place_id = places.id order by position)`.as(
        'photoIds',
      ),
    ]);

/** An open or closed place. One that was merged into another no longer exists by itself. */
export const loadRecord = (db: Db, id: string): Promise<PlaceRecord> =>
  selectRecords(db)
    .where('id', '=', id)
    .where('mergedInto', 'is', null)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));

function toRow(record: PlaceRecord): object {
  const { services: _services, photoIds: _photoIds, mergedInto, ...columns } = record;
  const words = [
    publicName(record),
    record.brand ?? '',
    record.address,
    record.locality,
    record.city,
  ]
    // Tails are nearly all unique. Plain words let the planner see which searches are broad.
    .flatMap((text) => [...nameTails(text), ...nameWords(text)])
    .map((tail) => tail.slice(0, SEARCH_WORD_LENGTH));
  return {
    ...columns,
    merged_into: mergedInto,
    sort_name: nameKey(publicName(record)).slice(0, 40),
    search_words: words.join(' '),
  };
}

/** Inserts or replaces places with their services. Photos have their own statements. */
export async function saveRecords(db: Db, records: PlaceRecord[]): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
    const batch = records.slice(start, start + ROWS_PER_STATEMENT);
    const services = batch.flatMap(({ id, services }) =>
      services.map(({ type, status, updatedAt, updatedBy }) => ({
        id: serviceIdOf(id, type),
        place_id: id,
        type,
        status,
        updated_at: updatedAt,
        updated_by: updatedBy,
      })),
    );
    await sql`
      insert into places
      select * from jsonb_populate_recordset(null::places, ${jsonb(batch.map(toRow))})
      on conflict (id) do update set
        name = excluded.name, brand = excluded.brand, category = excluded.category,
        lat = excluded.lat, lng = excluded.lng, address = excluded.address,
        locality = excluded.locality, city = excluded.city, country = excluded.country,
        phone = excluded.phone, hours = excluded.hours, edits = excluded.edits,
        curated = excluded.curated, closed = excluded.closed, merged_into = excluded.merged_into,
        sort_name = excluded.sort_name, search_words = excluded.search_words,
        revision = excluded.revision`.execute(db);
    // The author is looked up again, because their account may have been deleted since the load.
    await sql`
      with wanted as (select * from jsonb_populate_recordset(null::place_services, ${jsonb(services)})),
      dropped as (
        delete from place_services
        where place_id = any(${batch.map(({ id }) => id)}::uuid[]) and id not in (select id from wanted))
      insert into place_services
      select id, place_id, type, status, updated_at,
        (select id from users where id = updated_by for key share)
      from wanted
      on conflict (id) do update set
        status = excluded.status, updated_at = excluded.updated_at, updated_by = excluded.updated_by
      `.execute(db);
  }
}
