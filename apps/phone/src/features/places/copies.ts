import { packPlace, unpackPlace, type PackedPlace } from '@carpool/contract/places/packed';
import type { Locality } from '@carpool/rules/locality';
import type { Place } from '@carpool/rules/place';
import { PlaceSet } from '@carpool/rules/place-set';
import { api } from '../../api/client';
import { useLiveEvent, useLiveTopics } from '../../api/live';
import { createSyncedCopy, listContents, type Contents } from '../../api/synced-copy';

/** The set changes in place; this wrapper is new after each change, so memos can depend on it. */
export interface HeldPlaces {
  places: PlaceSet;
}

function placeContents(): Contents<PackedPlace, HeldPlaces> {
  const places = new PlaceSet();
  return {
    put: (packed) => places.put(unpackPlace(packed)),
    remove: (id, revision) => places.remove(id, revision),
    all: () => places.all().map(packPlace),
    snapshot: () => ({ places }),
  };
}

export const placesCopy = createSyncedCopy({
  name: 'places',
  format: 1,
  fetchPage: (cursor) => api.syncPlaces({ query: { cursor } }),
  contents: placeContents,
});

export const localitiesCopy = createSyncedCopy({
  name: 'localities',
  format: 1,
  saveAtOnce: true,
  fetchPage: (cursor) => api.syncLocalities({ query: { cursor } }),
  contents: listContents<Locality>,
});

export const useHeldPlaces = (): HeldPlaces => placesCopy.useState(({ data }) => data);

/** Every place that the server sends goes through here, so that revisions decide what is shown. */
export function receivePlaces(places: Place[]): void {
  placesCopy.receive({ items: places.map(packPlace) });
}

/** Keeps these places current while mounted, and catches up after a lost connection. */
export function useLivePlaces(ids: readonly string[]): void {
  useLiveTopics(
    ids.map((id) => `place:${id}` as const),
    { onRefetch: () => void placesCopy.sync() },
  );
  useLiveEvent('place_changed', ({ place }) => receivePlaces([place]));
  useLiveEvent('place_removed', (removal) => placesCopy.receive({ deleted: [removal] }));
}
