import type { Gazetteer } from '@carpool/rules/gazetteer';
import type { Point } from '@carpool/rules/geo';
import { SERVICE_TYPES } from '@carpool/rules/place';
import { MINUTE_MS, toIso } from '@carpool/rules/time';
import { sql } from 'kysely';
import { lockCollection, nextRevision } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { link } from './managers';
import { saveRecords } from './queries';
import { BEFORE_ANY_EDIT, blankRecord, located, withFacts, type PlaceRecord } from './record';
import { SAMPLE_CITIES, SAMPLE_KINDS, type SampleKind } from './sample-places';

/** The sample manager's number, so that trying Call rings no stranger. */
const SAMPLE_PHONE = '+2290190000002';

function sampleRecord(
  kind: SampleKind,
  city: Point & { name: string },
  nowMs: number,
): PlaceRecord {
  const { name, category, hours, stock, offset } = kind;
  const facts = {
    name: `${name} (exemple)`,
    category,
    hours,
    lat: city.lat + offset[0] / 1000,
    lng: city.lng + offset[1] / 1000,
    address: `Adresse fictive, ${city.name}`,
    phone: hours && SAMPLE_PHONE,
  };
  const services = SERVICE_TYPES.flatMap((type) => {
    const [status, minutesAgo] = stock[type] ?? [];
    const updatedAt = minutesAgo === undefined ? null : toIso(nowMs - minutesAgo * MINUTE_MS);
    return status ? [{ type, status, updatedAt, updatedBy: null }] : [];
  });
  return { ...withFacts(blankRecord('sample'), facts, BEFORE_ANY_EDIT).record, services };
}

/** Gives the sample manager a station: a real one after a map import, and otherwise a sample. */
export async function addSampleStations(
  tx: Tx,
  managerId: string,
  gazetteer: Gazetteer,
): Promise<void> {
  await lockCollection(tx.db, 'places');
  const rows = await tx.db.selectFrom('places').select('source').distinct().execute();
  const sources = rows.map(({ source }) => source);
  const source = sources.includes('osm') ? 'osm' : 'sample';

  if (!sources.includes(source)) {
    const revision = await nextRevision(tx, 'places');
    const records = SAMPLE_CITIES.flatMap((city) =>
      SAMPLE_KINDS.map((kind) => located(sampleRecord(kind, city, tx.nowMs), gazetteer)),
    );
    await saveRecords(
      tx.db,
      records.map((record) => ({ ...record, revision })),
    );
  }

  const [{ lat, lng }] = SAMPLE_CITIES;
  const station = await tx.db
    .selectFrom('places')
    .select('id')
    .where('source', '=', source)
    .where('category', '=', 'fuel')
    .where('closed', '=', false)
    .orderBy(sql`id not in (select place_id from manager_links where user_id = ${managerId})`)
    .orderBy(sql`name = ''`)
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(1)
    .executeTakeFirst();
  if (station) await link(tx, { userId: managerId, placeId: station.id });
}
