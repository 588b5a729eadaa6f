import type { Zone } from '@carpool/contract/zones/schemas';
import { ZONE_SOURCES } from '@carpool/rules/speed-zone';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import type { View } from '../../ui/map/map-view';

/** Further out, imported limits would bury the drawn ones under thousands of lines. */
export const IMPORTED_FROM_ZOOM = 11;

/** The zones in view, most trusted first. Without a map, the drawn ones of both countries. */
export function useZonesIn(view: View | undefined): UseQueryResult<Zone[]> {
  const bbox = view?.bounds.join(',');
  const sources = view && view.zoom >= IMPORTED_FROM_ZOOM ? ZONE_SOURCES : ['admin' as const];
  return useQuery({
    queryKey: ['listZones', bbox, sources],
    async queryFn({ signal }) {
      const pages = await Promise.all(
        sources.map((source) => api.listZones({ query: { bbox, source, limit: 1000 }, signal })),
      );
      return pages.flatMap(({ items }) => items);
    },
    placeholderData: keepPreviousData,
  });
}
