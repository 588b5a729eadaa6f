import { ApiError } from '@carpool/contract/errors';
import type { Place } from '@carpool/rules/place';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../api/client';
import { placesCopy, receivePlaces, useLivePlaces } from './copies';

interface PlaceAnswer {
  place: Place | undefined;
  /** It was closed, or the link to it is wrong. */
  gone: boolean;
  error: Error | null;
  retry: () => void;
}

/** One place, live. The server is asked for it only when the phone's copy lacks it. */
export function usePlace(id: string): PlaceAnswer {
  const missing = placesCopy.useState(({ data, opened }) => opened && !data.places.get(id));
  const fetched = useQuery({
    queryKey: ['place', id],
    async queryFn({ signal }) {
      const place = await api.getPlace({ params: { id }, signal });
      receivePlaces([place]);
      // A merged duplicate answers as the place that was kept.
      return place.id;
    },
    enabled: missing,
    staleTime: 0,
  });
  const shownId = missing ? (fetched.data ?? id) : id;
  const place = placesCopy.useState(({ data }) => data.places.get(shownId));
  useLivePlaces(place ? [place.id] : []);

  const { error, isFetching, refetch } = fetched;
  const refused = error instanceof ApiError && ['not_found', 'invalid_input'].includes(error.code);
  const gone = !place && (refused || (fetched.isSuccess && !isFetching));
  return { place, gone, error, retry: () => void refetch() };
}
