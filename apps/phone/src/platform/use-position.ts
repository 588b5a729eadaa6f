import type { Point } from '@carpool/rules/geo';
import { SECOND_MS } from '@carpool/rules/time';
import { useQuery } from '@tanstack/react-query';
import { currentPosition, getPermission, requestPermission } from './location';

export interface Whereabouts {
  status: 'locating' | 'found' | 'denied' | 'unasked' | 'unavailable';
  position: Point | null;
  retry: () => void;
}

type Reading = Omit<Whereabouts, 'retry'>;

const REFRESH_MS = 30 * SECOND_MS;

async function locate(ask: boolean): Promise<Reading> {
  const known = await getPermission();
  const permission = known === 'undetermined' && ask ? await requestPermission() : known;
  if (permission === 'granted') return { status: 'found', position: await currentPosition() };
  return { status: permission === 'denied' ? 'denied' : 'unasked', position: null };
}

/**
 * Where the user is, to the precision that a list needs. It is read again twice a minute and on
 * returning to the app, which is how a permission given in the settings takes effect.
 */
export function usePosition({ ask = false }: { ask?: boolean } = {}): Whereabouts {
  const { data, isError, refetch } = useQuery({
    queryKey: ['position', ask],
    queryFn: () => locate(ask),
    networkMode: 'always',
    retry: false,
    staleTime: 0,
    gcTime: 2 * REFRESH_MS,
    refetchOnWindowFocus: true,
    refetchInterval: ({ state }) => (state.data?.position || state.error ? REFRESH_MS : false),
  });
  const retry = (): void => void refetch();
  if (data?.position || (data && !isError)) return { ...data, retry };
  return { status: isError ? 'unavailable' : 'locating', position: null, retry };
}
