import { NetworkError } from '@carpool/contract/errors';
import { distanceM, type Point } from '@carpool/rules/geo';
import type { Language } from '@carpool/rules/language';
import { nameKey } from '@carpool/rules/names';
import { placeName, type Place } from '@carpool/rules/place';
import type { PlaceFilter } from '@carpool/rules/place-filter';
import { MINUTE_MS } from '@carpool/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../../../api/client';
import { useOnline } from '../../../api/online';
import { useKeepSynced, useLiveCopy } from '../../../api/synced-copy-hooks';
import { useLanguage } from '../../../i18n/language';
import { placesCopy, receivePlaces } from '../copies';
import type { ListRequest } from './use-request';

export interface Listing {
  /** Every match, for the map. */
  matches: Place[];
  /** The first `limit` of them, by distance or else by name. */
  rows: Place[];
  /** Nothing can be said yet about whether there are any. */
  waiting: boolean;
  /** Why the phone has no copy to look in. */
  error: Error | null;
  syncedAt: number | null;
}

/** Hundredths of a degree, about a kilometre: the server need not know more. */
const roughly = (degrees: number): number => Math.round(degrees * 100) / 100;

function sortedBy<Key>(places: Place[], keyOf: (place: Place) => Key): Place[] {
  return places
    .map((place) => ({ place, key: keyOf(place) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ place }) => place);
}

const byName = (places: Place[], language: Language): Place[] =>
  sortedBy(places, (place) => `${nameKey(placeName(place, language))} ${place.id}`);

/** On first launch, one small reply fills the list while the whole copy is on its way. */
function useFirstPlaces(origin: Point | null, filter: PlaceFilter): void {
  const query = origin && { lat: roughly(origin.lat), lng: roughly(origin.lng), ...filter };
  useQuery({
    queryKey: ['nearby', query],
    queryFn: query
      ? async () => {
          const { items } = await api.nearbyPlaces({ query });
          receivePlaces(items);
          return items.length;
        }
      : skipToken,
  });
}

export function useListing(
  { filter, name }: ListRequest,
  origin: Point | null,
  limit: number,
): Listing {
  const { data: held, opened, syncedAt, error } = placesCopy.useState();
  const language = useLanguage();
  const online = useOnline();
  useKeepSynced(placesCopy, MINUTE_MS);
  useLiveCopy(placesCopy, useIsFocused());
  useFirstPlaces(opened && syncedAt === null ? origin : null, filter);

  const matches = useMemo(
    () => (name ? held.places.named(name, filter) : held.places.all(filter)),
    [held, name, filter],
  );
  const rows = useMemo(() => {
    if (!origin) return byName(matches, language).slice(0, limit);
    if (name) return sortedBy(matches, (place) => distanceM(origin, place)).slice(0, limit);
    return held.places.nearest(origin, filter, limit).map(({ place }) => place);
  }, [held, matches, name, filter, origin, limit, language]);

  const waiting = syncedAt === null && matches.length === 0;
  const failure = online ? error : new NetworkError('No connection');
  return { matches, rows, waiting, error: opened && waiting ? failure : null, syncedAt };
}
