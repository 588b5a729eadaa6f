import type { BookingInput } from '@carpool/contract/carpool/inputs';
import type {
  Booking,
  Review,
  Trip,
  TripAlert,
  TripResults,
} from '@carpool/contract/carpool/schemas';
import { MAX_TOPICS } from '@carpool/contract/live';
import { toQueryPoint, type List } from '@carpool/contract/shapes';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAttemptId } from '../../api/attempt-id';
import { api } from '../../api/client';
import { keptOffline } from '../../api/kept-offline';
import { useLiveTopics } from '../../api/live';
import { queryClient } from '../../api/query-client';
import { useUser } from '../../api/session';
import type { PagedQuery } from '../../ui/paged-list';
import { byCursor, keys, refreshTrip } from './cache';
import { keepUpcomingBookings, PAGE_SIZE, useTripChange } from './queries';
import type { Search } from './search-params';

export function useTripSearch({ from, to, ...rest }: Search): PagedQuery<TripResults> {
  const asked = { ...rest, from: toQueryPoint(from), to: toQueryPoint(to), limit: PAGE_SIZE };
  const query = useInfiniteQuery({
    queryKey: keys.list('search', asked),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.searchTrips({ query: { ...asked, cursor }, signal }),
    // No event announces a new trip, so searching again always asks again.
    staleTime: 0,
    ...byCursor,
    ...keptOffline,
  });
  const found = query.data?.pages.flatMap((page) => page.items) ?? [];
  useLiveTopics(found.slice(0, MAX_TOPICS / 2).map(({ id }) => `trip:${id}` as const));
  return query;
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: keys.list('booking', id),
    queryFn: ({ signal }) => api.getBooking({ params: { id }, signal }),
  });
}

export function useBook(tripId: string): UseMutationResult<Booking, Error, BookingInput> {
  const headers = { 'idempotency-key': useAttemptId() };
  return useTripChange(tripId, async (body: BookingInput) => {
    const booking = await api.createBooking({ params: { id: tripId }, headers, body });
    // The connection may not last until the refetch.
    queryClient.setQueryData<Trip>(
      keys.trip(tripId),
      (trip) => trip && { ...trip, myBooking: booking },
    );
    void refreshTrip(tripId).then(keepUpcomingBookings);
    return booking;
  });
}

export function useReviews(tripId: string): PagedQuery<List<Review>> {
  return useInfiniteQuery({
    queryKey: [...keys.all, 'reviews', tripId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listDriverReviews({ params: { id: tripId }, query: { cursor, limit: 5 }, signal }),
    ...byCursor,
  });
}

const ALERTS = [...keys.all, 'alerts'];
const refreshAlerts = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ALERTS });

export function useAlerts(): TripAlert[] {
  const { data } = useQuery({
    queryKey: ALERTS,
    queryFn: ({ signal }) => api.listTripAlerts({ signal }),
    enabled: useUser() !== null,
  });
  return data?.items ?? [];
}

export function useCreateAlert(): UseMutationResult<TripAlert, Error, Search> {
  return useMutation({
    mutationFn: (body: Search) => api.createTripAlert({ body }),
    onSuccess: refreshAlerts,
  });
}

export function useDeleteAlert(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.deleteTripAlert({ params: { id } }),
    onSuccess: refreshAlerts,
  });
}
