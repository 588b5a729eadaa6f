import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import type { ReactNode } from 'react';
import { useKeepSynced } from '../../api/synced-copy-hooks';
import { lazyPart } from '../../ui/lazy';
import { localitiesCopy, placesCopy } from './copies';
import { usePreferences } from './preferences';
import { loadPlacesCode } from './screens';

const HandOffWatch = lazyPart(async () => (await loadPlacesCode()).HandOffWatch);

/** Mounted at the root: keeps the phone's copies current, and an eye on the station driven to. */
export function PlacesSync(): ReactNode {
  useKeepSynced(placesCopy, 5 * MINUTE_MS);
  // Localities seldom change, and on a slow link they must not hold up the places.
  const placesArrived = placesCopy.useState(({ syncedAt }) => syncedAt !== null);
  useKeepSynced(localitiesCopy, placesArrived ? DAY_MS : null);
  const handOff = usePreferences((preferences) => preferences.handOff);
  return handOff && <HandOffWatch key={handOff.placeId} {...handOff} />;
}
