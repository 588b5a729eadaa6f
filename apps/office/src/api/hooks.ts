import type { List } from '@carpool/contract/shapes';
import { SECOND_MS } from '@carpool/rules/time';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

/** How soon something that has just arrived shows in a queue and its count. */
export const QUEUE_REFRESH_MS = 30 * SECOND_MS;

type Api = typeof api;
type Input<Name extends keyof Api> = NonNullable<Parameters<Api[Name]>[0]>;
type Reply<Name extends keyof Api> = Awaited<ReturnType<Api[Name]>>;
type Item<Name extends keyof Api> = Reply<Name> extends List<infer Row> ? Row : never;
type Filter<Name extends keyof Api> = Input<Name> extends { query?: infer Query } ? Query : never;

export type Pages<Row> = UseInfiniteQueryResult<Row[]>;

const call = <Result>(name: keyof Api, input: object): Promise<Result> =>
  (api[name] as (input: object) => Promise<Result>)(input);

/** The reply of an endpoint, cached under its name and input. */
export function useReply<Name extends keyof Api>(
  name: Name,
  input: Input<Name>,
  options?: Omit<UseQueryOptions<Reply<Name>>, 'queryKey'>,
): UseQueryResult<Reply<Name>> {
  return useQuery({
    queryKey: [name, input],
    queryFn: ({ signal }) => call<Reply<Name>>(name, { ...input, signal }),
    ...options,
  });
}

/** The rows of a paged list, as far as it has been read. They stay while a new filter loads. */
export function usePages<Name extends keyof Api>(
  name: Name,
  filter: Filter<Name>,
): Pages<Item<Name>> {
  return useInfiniteQuery({
    queryKey: [name, 'pages', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<List<Item<Name>>>(name, { query: { ...(filter as object), cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

export const useServiceInfo = (): UseQueryResult<Reply<'serviceInfo'>> =>
  useReply('serviceInfo', {}, { staleTime: 'static' });
