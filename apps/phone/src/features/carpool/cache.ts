import type { List } from '@carpool/contract/shapes';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '../../api/query-client';

export type When = 'upcoming' | 'past';

export const keys = {
  all: ['carpool'],
  trip: (id: string) => ['carpool', 'trip', id],
  /** Anything that any trip or booking may be part of. */
  list: (name: string, asked?: unknown) => ['carpool', 'list', name, asked],
} as const;

/** Spread into the options of a list that the server gives page by page. */
export const byCursor = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: List<unknown>): string | undefined => page.nextCursor,
};

/** One change arrives as a reply and as several events. They should cost one refetch. */
const GATHER_MS = 150;

let gathering: { tripIds: Set<string>; done: Promise<void> } | undefined;

async function refetch(tripIds: Set<string>): Promise<void> {
  const filters = {
    queryKey: keys.all,
    predicate: ({ queryKey: [, kind, id] }: Query) => kind === 'list' || tripIds.has(id as string),
  };
  // A first fetch that is still under way may have been answered before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches whatever shows this trip, and resolves once the screen is true again. */
export function refreshTrip(tripId: string): Promise<void> {
  if (!gathering) {
    const tripIds = new Set<string>();
    const done = new Promise((resolve) => setTimeout(resolve, GATHER_MS)).then(() => {
      gathering = undefined;
      return refetch(tripIds);
    });
    gathering = { tripIds, done };
  }
  gathering.tripIds.add(tripId);
  return gathering.done;
}

/** For when the live channel starts listening. It shares a fetch that is already under way. */
export function catchUp(queryKey: readonly unknown[]): void {
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
