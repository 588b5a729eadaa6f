import type { Place } from '@carpool/rules/place';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keptOffline } from '../../api/kept-offline';
import { useLiveEvent } from '../../api/live';
import { useUser } from '../../api/session';
import { receivePlaces } from './copies';

/** The stations that the user manages, as last listed. The phone's copy has their latest stock. */
export function useMyStations({ always = false } = {}): UseQueryResult<Place[]> {
  const user = useUser();
  const enabled = !!user && (always || user.roles.includes('manager'));
  const query = useQuery({
    queryKey: ['my-stations'],
    async queryFn({ signal }) {
      const { items } = await api.myStations({ signal });
      receivePlaces(items);
      return items;
    },
    enabled,
    ...keptOffline,
  });
  useLiveEvent('account_changed', () => void query.refetch());
  return query;
}
