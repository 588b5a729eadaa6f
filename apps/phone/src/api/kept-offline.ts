import { DAY_MS } from '@carpool/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { largeStorage } from '../platform/large-storage';
import { useSession } from './session';

/** Spread into a query's options to keep its last answer across restarts, for this account only. */
export const keptOffline = { meta: { persist: true }, gcTime: Infinity };

/** The same for an answer that does not depend on who asks. */
export const keptOfflineForAll = { meta: { persist: true, public: true }, gcTime: Infinity };

const FORMAT_VERSION = '1';
const MAX_AGE_MS = 30 * DAY_MS;
const MAX_CHARACTERS = 500_000;

interface Stored extends PersistedClient {
  accountId: string | null;
}

const currentAccountId = (): string | null => useSession.getState().user?.id ?? null;

/** Keeps the newest answers that fit. One whose refresh failed is still worth showing. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < MAX_AGE_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  const clientState = { mutations: [], queries };
  return JSON.stringify({ ...client, clientState, accountId: currentAccountId() } satisfies Stored);
}

/** The app may have been closed between a sign-out and the write that erases its data. */
function deserialize(text: string): PersistedClient {
  const stored = JSON.parse(text) as Stored;
  const mine = stored.accountId === currentAccountId();
  const queries = stored.clientState.queries
    .filter(({ meta }) => mine || meta?.public)
    // Events were missed while the app was closed, however briefly.
    .map((query) => ({ ...query, state: { ...query.state, isInvalidated: !query.meta?.public } }));
  return { ...stored, clientState: { mutations: [], queries } };
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (key) => largeStorage.get(key),
      setItem: (key, text) => largeStorage.set(key, text),
      removeItem: (key) => largeStorage.remove(key),
    },
    throttleTime: 250,
    serialize,
    deserialize,
  }),
  buster: FORMAT_VERSION,
  maxAge: MAX_AGE_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => !!meta?.persist && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
