import type { AdminPlace, PlacesMap } from '@carpool/contract/places/admin-schemas';
import { id, text, type List } from '@carpool/contract/shapes';
import type { Country } from '@carpool/rules/country';
import { nameKey, queryTokens } from '@carpool/rules/names';
import type { Category, Place } from '@carpool/rules/place';
import type { PlaceSet } from '@carpool/rules/place-set';
import type { Bounds } from '@carpool/rules/point-index';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { readCursor, toPage } from '../../db/paging';
import { SEARCH_WORD_LENGTH, selectRecords } from './queries';
import { toPlace, type PlaceRecord } from './record';

const MOST_PINS = 300;
const CELLS_ACROSS = 12;

const managerCount = (placeId: unknown): ReturnType<typeof sql<number>> =>
  sql<number>`(select count(*) from manager_links where place_id = ${placeId})`;

function toAdminPlace(record: PlaceRecord & { managerCount: number }): AdminPlace {
  const { source, closed, photoIds, managerCount } = record;
  return { ...toPlace(record), source, closed, photoIds, managerCount };
}

export async function describeToAdmin(db: Db, record: PlaceRecord): Promise<AdminPlace> {
  const count = db.selectNoFrom(managerCount(record.id).as('managerCount'));
  return toAdminPlace({ ...record, ...(await count.executeTakeFirstOrThrow()) });
}

interface TableQuery {
  q?: string;
  category?: Category;
  country?: Country;
  closed: boolean;
  cursor?: string;
  limit: number;
}

/**
 * By name, with names that start as typed before the other matches. That is what a person looks
 * for, and it spares a search for "station" from passing over every name before S.
 */
export async function listPlaces(db: Db, query: TableQuery): Promise<List<AdminPlace>> {
  const after = readCursor(query.cursor, z.tuple([z.boolean(), text(100, 0), id]));
  // Tokens hold only letters and digits, so none is an operator of the text search.
  const words = queryTokens(query.q ?? '').map((it) => `${it.slice(0, SEARCH_WORD_LENGTH)}:*`);
  let select = selectRecords(db)
    .select(['sortName', managerCount(sql.ref('places.id')).as('managerCount')])
    .where('closed', '=', query.closed)
    .orderBy('sortName')
    .orderBy('id');
  if (query.closed) select = select.where('mergedInto', 'is', null);
  if (query.category) select = select.where('category', '=', query.category);
  if (query.country) select = select.where('country', '=', query.country);
  if (words.length > 0) {
    select = select.where(sql<boolean>`search_words @@ ${words.join(' & ')}::tsquery`);
  }

  const start = nameKey(query.q ?? '');
  const rows = [];
  for (const leading of start ? [true, false] : [true]) {
    if (rows.length > query.limit || (leading && after?.[0] === false)) continue;
    let part = select.where('sortName', leading ? 'like' : 'not like', `${start}%`);
    if (after?.[0] === leading) {
      part = part.where(sql<boolean>`(sort_name, id) > (${sql.join(after.slice(1))})`);
    }
    rows.push(...(await part.limit(query.limit + 1 - rows.length).execute()));
  }
  const page = toPage(rows, query.limit, ({ sortName, id }) => [
    sortName.startsWith(start),
    sortName,
    id,
  ]);
  return { ...page, items: page.items.map(toAdminPlace) };
}

/** Pins while they are few; otherwise a cluster for each occupied cell of a grid. */
export function mapPlaces(
  places: PlaceSet,
  { category, ...bounds }: Bounds & { category?: Category },
): PlacesMap {
  const inside = places.within(bounds).filter((it) => !category || it.category === category);
  if (inside.length <= MOST_PINS) return { places: inside, clusters: [] };

  // Cells are a power of two wide and fixed to the globe, so clusters hold still during a pan.
  const span = Math.max(bounds.east - bounds.west, bounds.north - bounds.south, 1e-4);
  const side = 2 ** Math.round(Math.log2(span / CELLS_ACROSS));
  const cells = new Map<number, { first: Place; lat: number; lng: number; count: number }>();
  for (const place of inside) {
    const column = Math.floor(place.lng / side) - Math.floor(bounds.west / side);
    const row = Math.floor(place.lat / side) - Math.floor(bounds.south / side);
    const key = row * CELLS_ACROSS * 2 + column;
    const cell = cells.get(key) ?? { first: place, lat: 0, lng: 0, count: 0 };
    cell.lat += place.lat;
    cell.lng += place.lng;
    if (cell.count++ === 0) cells.set(key, cell);
  }
  const occupied = [...cells.values()];
  return {
    places: occupied.filter(({ count }) => count === 1).map(({ first }) => first),
    clusters: occupied
      .filter(({ count }) => count > 1)
      .map(({ lat, lng, count }) => ({ lat: lat / count, lng: lng / count, count })),
  };
}
