import type { ServiceInfo } from '@carpool/contract/accounts/schemas';
import { HOUR_MS } from '@carpool/rules/time';
import { useQuery } from '@tanstack/react-query';
import { serverUrl } from '../platform/server-address';
import { api } from './client';
import { keptOfflineForAll } from './kept-offline';

/** Undefined until the server has answered once. */
export function useServiceInfo(): ServiceInfo | undefined {
  return useQuery({
    queryKey: ['service-info'],
    queryFn: ({ signal }) => api.serviceInfo({ signal }),
    staleTime: HOUR_MS,
    ...keptOfflineForAll,
  }).data;
}

/** The address to give other people for a screen's path, such as `/trips/…`. */
export function useAppLink(path: string): string {
  return `${useServiceInfo()?.publicUrl ?? serverUrl}/app${path}`;
}
