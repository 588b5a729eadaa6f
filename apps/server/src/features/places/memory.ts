import type { SyncPage } from '@carpool/contract/catalogue';
import { id } from '@carpool/contract/shapes';
import type { Place } from '@carpool/rules/place';
import { PlaceSet } from '@carpool/rules/place-set';
import type { Db } from '../../db/database';
import { collectionChanged, readChanges } from '../../platform/catalogue';
import type { Platform } from '../../platform/platform';
import { liveEvent } from '../../platform/store';
import { selectRecords } from './queries';
import { toPlace } from './record';

/** About 70 kB on the wire: under two seconds on a 400 kb/s link. */
const PLACES_PER_PAGE = 1000;

export async function readPlaceChanges(db: Db, cursor?: string): Promise<SyncPage<Place>> {
  const page = await readChanges(
    db,
    {
      collection: 'places',
      id,
      pageSize: PLACES_PER_PAGE,
      rows: (condition, limit) =>
        selectRecords(db)
          .where(condition)
          .where('closed', '=', false)
          .orderBy('revision')
          .orderBy('id')
          .limit(limit)
          .execute(),
    },
    cursor,
  );
  return { ...page, items: page.items.map(toPlace) };
}

/**
 * This process's copy of the open places. It is kept as a phone keeps its own: a change of stock
 * arrives whole in its event, and anything else, a lost connection included, is a reason to sync.
 */
export function holdPlaces({ bus, store }: Pick<Platform, 'bus' | 'store'>): () => PlaceSet {
  let held = new PlaceSet();
  let heldCursor: string | undefined;

  async function catchUp(): Promise<void> {
    let [places, cursor] = [held, heldCursor];
    for (let more = true; more;) {
      const page = await readPlaceChanges(store.db, cursor);
      // Requests keep reading the old copy until the new one is complete.
      if (page.reset) places = new PlaceSet();
      for (const { id, revision } of page.deleted) places.remove(id, revision);
      for (const place of page.items) places.put(place);
      ({ cursor, more } = page);
    }
    [held, heldCursor] = [places, cursor];
  }

  bus.onConnect(catchUp);
  bus.on(collectionChanged, async ({ collection, stockOnly }) => {
    if (collection === 'places' && !stockOnly) await catchUp();
  });
  bus.on(liveEvent, ({ message }) => {
    if (message.type === 'place_changed') held.put(message.place);
  });
  return () => held;
}
