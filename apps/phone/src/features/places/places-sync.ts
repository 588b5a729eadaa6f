import { DAY_MS, MINUTE_MS } from '@carpool/rules/time';
import { useKeepSynced } from '../../api/synced-copy-hooks';
import { localitiesCopy, placesCopy } from './copies';

/** Localities seldom change, and on a slow link they must not hold up the places. */
export function PlacesSync(): null {
  useKeepSynced(placesCopy, 5 * MINUTE_MS);
  const placesArrived = placesCopy.useState(({ syncedAt }) => syncedAt !== null);
  useKeepSynced(localitiesCopy, placesArrived ? DAY_MS : null);
  return null;
}
