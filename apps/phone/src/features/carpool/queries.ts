import './error-words';
import type { HistoryQuery } from '@carpool/contract/carpool/inputs';
import type { Booking, DriverTrip, Trip } from '@carpool/contract/carpool/schemas';
import { ApiError } from '@carpool/contract/errors';
import type { List } from '@carpool/contract/shapes';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../api/client';
import { keptOffline } from '../../api/kept-offline';
import { useLiveTopics } from '../../api/live';
import { queryClient } from '../../api/query-client';
import type { PagedQuery } from '../../ui/paged-list';
import { byCursor, catchUp, keys, refreshTrip, type When } from './cache';

export { refreshTrip, type When };

export const PAGE_SIZE = 20;

export function useTrip(id: string): UseQueryResult<Trip> {
  const query = useQuery({
    queryKey: keys.trip(id),
    queryFn: ({ signal }) => api.getTrip({ params: { id }, signal }),
    ...keptOffline,
  });
  // One malformed topic, from a link cut short, would make the server refuse all the others.
  const topics = query.error instanceof ApiError ? [] : [`trip:${id}` as const];
  useLiveTopics(topics, { onRefetch: () => catchUp(keys.trip(id)) });
  return query;
}

function history<Item>(
  name: string,
  list: (input: { query: HistoryQuery; signal: AbortSignal }) => Promise<List<Item>>,
  when: When,
) {
  return infiniteQueryOptions({
    queryKey: keys.list(name, when),
    queryFn: ({ pageParam: cursor, signal }) =>
      list({ query: { when, cursor, limit: PAGE_SIZE }, signal }),
    ...byCursor,
    ...keptOffline,
  });
}

export const useMyTrips = (when: When): PagedQuery<List<DriverTrip>> =>
  useInfiniteQuery(history('my-trips', api.listMyTrips, when));

export const useBookings = (when: When): PagedQuery<List<Booking>> =>
  useInfiniteQuery(history('bookings', api.listBookings, when));

/** Fetches them ahead, since the driver's number may be wanted where there is no network. */
export function keepUpcomingBookings(): void {
  void queryClient.prefetchInfiniteQuery(history('bookings', api.listBookings, 'upcoming'));
}

/** Does so only for someone with a booking ahead, so that nobody else pays for it. */
export function renewUpcomingBookings(): void {
  const { queryKey } = history('bookings', api.listBookings, 'upcoming');
  if (queryClient.getQueryData(queryKey)?.pages[0]?.items.length) keepUpcomingBookings();
}

/** A change to a trip or its bookings. It stays pending until the screen shows the result. */
export function useTripChange<Input = void, Reply = unknown>(
  tripId: string,
  mutationFn: (input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn,
    onSuccess: () => refreshTrip(tripId),
    // A refusal usually means that what is on screen is out of date.
    onError: (error) => void (error instanceof ApiError && refreshTrip(tripId)),
  });
}
