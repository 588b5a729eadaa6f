import { BUNDLED_LOCALITIES } from '@carpool/geodata/gazetteer';
import { Gazetteer } from '@carpool/rules/gazetteer';
import type { Point } from '@carpool/rules/geo';
import type { Locality } from '@carpool/rules/locality';
import { createPlaceSearch, type SearchEntry } from '@carpool/rules/place-search';
import { MINUTE_MS } from '@carpool/rules/time';
import { useMemo } from 'react';
import { useKeepSynced } from '../../api/synced-copy-hooks';
import { useLanguage } from '../../i18n/language';
import { localitiesCopy, useHeldPlaces } from './copies';

/** Shared by every search field, since its indexes take a moment to build. */
const gazetteers = new WeakMap<Locality[], Gazetteer>();

function gazetteerOf(imported: Locality[]): Gazetteer {
  const gazetteer = gazetteers.get(imported) ?? new Gazetteer(BUNDLED_LOCALITIES, imported);
  gazetteers.set(imported, gazetteer);
  return gazetteer;
}

/** Towns, neighbourhoods, meeting points and stations, best match first. It needs no network. */
export function usePlaceSearch(query: string, near?: Point | null, limit = 8): SearchEntry[] {
  useKeepSynced(localitiesCopy, 10 * MINUTE_MS);
  const imported = localitiesCopy.useState(({ data }) => data);
  const held = useHeldPlaces();
  const language = useLanguage();
  return useMemo(() => {
    if (!query.trim()) return [];
    const sources = { gazetteer: gazetteerOf(imported), places: held.places, language, limit };
    return createPlaceSearch(sources).search(query, near ?? undefined);
  }, [imported, held, language, limit, query, near]);
}

/** The neighbourhood, village or town nearest a point, to give the user's position a name. */
export const nearestLocality = (point: Point): Locality | undefined =>
  gazetteerOf(localitiesCopy.useState.getState().data).nearest(point);
