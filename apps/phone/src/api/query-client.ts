import { ApiError } from '@carpool/contract/errors';
import { SECOND_MS } from '@carpool/rules/time';
import { focusManager, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import { useForeground } from '../platform/foreground';
import { isOnline, useConnection } from './online';
import { useSession } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Survives a restart. Set it through `keptOffline`. */
      persist?: boolean;
      /** The same for every user, so it outlives sign-out. Anything else is erased. */
      public?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30 * SECOND_MS,
      refetchOnReconnect: true,
      // A request that got no reply is made again when the connection returns.
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    // The default mode would queue an offline booking and send it when nobody expects it.
    mutations: { networkMode: 'always', retry: false },
  },
});

onlineManager.setEventListener((set) => useConnection.subscribe((state) => set(isOnline(state))));
onlineManager.setOnline(isOnline());
focusManager.setEventListener((set) => useForeground.subscribe((visible) => set(visible)));

const isPrivate = (query: Query): boolean => !query.meta?.public;

useSession.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  // What a guest saw is no secret, and stays on screen so that signing in keeps their input.
  if (before.user) {
    queryClient.getMutationCache().clear();
    for (const query of queryClient.getQueryCache().findAll({ predicate: isPrivate }))
      query.reset();
  }
  // Screens first render for the new account, which turns off the queries it may not make.
  setTimeout(() => void queryClient.invalidateQueries({ predicate: isPrivate }));
});
