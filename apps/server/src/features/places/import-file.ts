import { id } from '@carpool/contract/shapes';
import { distanceM, METRES_PER_DEGREE } from '@carpool/rules/geo';
import { nameKey, tidyText } from '@carpool/rules/names';
import { PointIndex } from '@carpool/rules/point-index';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { lockCollection } from '../../platform/catalogue';
import type { Tx } from '../../platform/store';
import { applyPlan, loadStoredPlaces, planPlace } from './apply-import';
import type { PlannedPlace, StoredPlaces } from './apply-import';
import { loadGazetteer } from './gazetteer';
import type { NewPlaceFacts, PlaceRecord } from './record';

/** A row of a file. A column that is absent is undefined; an empty cell is null or empty. */
export type FilePlace = NewPlaceFacts & {
  /** The file's own code for the place, or the id that an export gave it. May be empty. */
  ref: string;
  /** The revision at which it was exported. */
  version?: number;
};

const NAMESAKE_WITHIN_M = 50;
/** Codes such as 1, 2, 3 recur between files, so a code is believed only with a likeness. */
const SAME_CODE_WITHIN_M = { renamed: 50, moved: 2000 };
/** For each row. They bound the work where a file has put thousands of places on one spot. */
const [MOST_LOADED, MOST_CANDIDATES] = [100, 8];

const codeOf = ({ ref }: FilePlace): string => `file:${encodeURIComponent(ref)}`;

/** Equal for two rows that stand for the same place, in one file or in two. */
export const fileKeyOf = (place: FilePlace): string =>
  [
    codeOf(place),
    place.category,
    nameKey(place.name ?? ''),
    place.lat.toFixed(5),
    place.lng.toFixed(5),
  ].join('|');

const sameName = (place: FilePlace, held: PlaceRecord): boolean =>
  nameKey(place.name ?? '') === nameKey(held.name);

/** The places that some row could be, so that a small file costs little however large the table. */
async function candidateIds(db: Db, places: FilePlace[]): Promise<string[]> {
  const reach = (1.1 * NAMESAKE_WITHIN_M) / METRES_PER_DEGREE;
  const column = (valueOf: (place: FilePlace) => string | number): unknown[] => places.map(valueOf);
  // In byte order, "}" comes straight after the "|" that ends a code.
  const { rows } = await sql<{ id: string }>`
    select distinct found.id
    from unnest(
      ${column(fileKeyOf)}::text[], ${column((it) => (it.ref ? codeOf(it) : ''))}::text[],
      ${column((it) => it.lat)}::float8[], ${column((it) => it.lng)}::float8[]
    ) as file (key, code, lat, lng), lateral (
      select place_id as id from place_sources where source_id = key
      union all (
        select place_id from place_sources
        where source_id > code || '|' and source_id < code || '}' limit ${MOST_LOADED})
      union all (
        select id from places
        where places.lat between file.lat - ${reach} and file.lat + ${reach}
          and places.lng between file.lng - ${reach} and file.lng + ${reach} limit ${MOST_LOADED})
    ) found`.execute(db);
  return [
    ...rows.map((row) => row.id),
    ...places.flatMap(({ ref }) => id.safeParse(ref).data ?? []),
  ];
}

/** Finds each row's stored place. Surer evidence goes first, and no place is given to two rows. */
function match(
  places: FilePlace[],
  { byId, bySourceId }: StoredPlaces,
): (PlaceRecord | undefined)[] {
  const byCode = new Map<string, PlaceRecord[]>();
  for (const [sourceId, held] of bySourceId) {
    const [code = ''] = sourceId.split('|');
    if (!byCode.get(code)?.push(held)) byCode.set(code, [held]);
  }
  const positions = new PointIndex([...byId.values()], (held) => held);
  const candidates: ((place: FilePlace) => (PlaceRecord | undefined)[])[] = [
    (place) => [byId.get(place.ref.toLowerCase())],
    (place) => [bySourceId.get(fileKeyOf(place))],
    (place) =>
      (place.ref ? (byCode.get(codeOf(place)) ?? []) : [])
        .slice(-MOST_LOADED)
        .filter(
          (held) =>
            distanceM(place, held) <=
            SAME_CODE_WITHIN_M[sameName(place, held) ? 'moved' : 'renamed'],
        ),
    (place) =>
      positions
        .nearest(place, MOST_CANDIDATES)
        .filter((held) => distanceM(place, held) <= NAMESAKE_WITHIN_M)
        .filter((held) => held.category === place.category && sameName(place, held)),
  ];

  const found = places.map((): PlaceRecord | undefined => undefined);
  const given = new Set<PlaceRecord | undefined>([undefined]);
  for (const candidatesOf of candidates) {
    places.forEach((place, i) => {
      found[i] ??= candidatesOf(place).find((held) => !given.has(held));
      given.add(found[i]);
    });
  }
  return found;
}

/** What a row says that is news to the stored place. */
function news(place: FilePlace, held: PlaceRecord | undefined, isExport: boolean): NewPlaceFacts {
  const facts = { ...place };
  // A blank clears only what a file wrote, or what the person saw in an export and erased.
  const blankClears = isExport || held?.source === 'file';
  for (const field of ['name', 'brand', 'address', 'phone', 'hours'] as const) {
    const [stated, stored] = [place[field], held?.[field]];
    const retyped = typeof stored === 'string' && tidyText(stored) === stated;
    if (retyped || (!stated && !blankClears)) facts[field] = undefined;
  }
  if (!isExport && place.services?.length === 0) facts.services = undefined;
  return facts;
}

/** Applies a file's places, which must lie in Benin or Togo, and says what each row does. */
export async function importFilePlaces(
  tx: Tx,
  places: FilePlace[],
  { dryRun = false } = {},
): Promise<PlannedPlace[]> {
  if (!dryRun) await lockCollection(tx.db, 'places');
  const stored = await loadStoredPlaces(tx.db, await candidateIds(tx.db, places));
  const gazetteer = await loadGazetteer(tx.db);
  const matches = match(places, stored);
  const plan = places.map((place, i): PlannedPlace => {
    const held = matches[i];
    const isOurId = held?.id === place.ref.toLowerCase();
    // A file overrules the map, but a person's edit only if it was exported after that edit.
    const asOf = isOurId ? Math.min(place.version ?? 0, held.revision) : 0;
    const facts = news(place, held, isOurId || place.version !== undefined);
    const key = fileKeyOf(place);
    const newSourceId = isOurId || stored.bySourceId.has(key) ? undefined : key;
    return { ...planPlace(held, facts, { source: 'file', asOf, gazetteer }), newSourceId };
  });
  if (!dryRun) await applyPlan(tx, plan);
  return plan;
}
