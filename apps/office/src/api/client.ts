import { createClient } from '@carpool/contract/client';
import { endpoints } from '@carpool/contract/endpoints';
import { ApiError, NetworkError } from '@carpool/contract/errors';
import { MINUTE_MS } from '@carpool/rules/time';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { onTokenChange, readToken, storeToken } from './token';

export const api = createClient(endpoints, { baseUrl: '', token: readToken });

/** For a photo or a spreadsheet on a slow line. */
export const FILE_TIMEOUT_MS = 10 * MINUTE_MS;

function signOutIfRefused(error: Error): void {
  if (error instanceof ApiError && error.code === 'unauthenticated') storeToken(null);
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: signOutIfRefused }),
  mutationCache: new MutationCache({
    onError: signOutIfRefused,
    // One action touches queues, counts and the log alike, and a refusal often means that a
    // colleague got there first. Only what is on screen is fetched again.
    onSettled: (_data, error) =>
      error instanceof NetworkError ? undefined : queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
    mutations: { networkMode: 'always' },
  },
});

onTokenChange(() => queryClient.clear());
