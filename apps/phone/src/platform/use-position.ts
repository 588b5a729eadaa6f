import type { Point } from '@carpool/rules/geo';
import { SECOND_MS } from '@carpool/rules/time';
import { useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { currentPosition, getPermission, requestPermission, switchLocationOn } from './location';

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

export const positionQuery = ({ ask }: { ask: boolean }): FetchQueryOptions<Reading> => ({
  queryKey: ['position', ask],
  queryFn: () => locate(ask),
  networkMode: 'always',
  retry: false,
  staleTime: REFRESH_MS,
  gcTime: 2 * REFRESH_MS,
});

/**
 * Where the user is, to the precision that a list needs. It is read again twice a minute and on
 * returning to the app, which is how a permission given in the settings takes effect.
 */
export function usePosition({ ask = false }: { ask?: boolean } = {}): Whereabouts {
  const client = useQueryClient();
  const { data, isError, refetch } = useQuery({
    ...positionQuery({ ask }),
    staleTime: 0,
    // What the screen before this one has read serves until the phone answers.
    placeholderData() {
      const known = client.getQueryData<Reading>(positionQuery({ ask: !ask }).queryKey);
      return known?.position ? known : undefined;
    },
    refetchOnWindowFocus: true,
    refetchInterval: ({ state }) => (state.data?.position || state.error ? REFRESH_MS : false),
  });
  // Many people keep location off to spare the battery, and asking again would only fail again.
  const retry = (): void =>
    void switchLocationOn().then(
      () => refetch(),
      () => undefined,
    );
  if (data?.position || (data && !isError)) return { ...data, retry };
  return { status: isError ? 'unavailable' : 'locating', position: null, retry };
}
