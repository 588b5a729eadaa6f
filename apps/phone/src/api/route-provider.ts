import { toQueryPoints, unpackRoute } from '@carpool/contract/routing/compact';
import { toQueryPoint } from '@carpool/contract/shapes';
import type { Point } from '@carpool/rules/geo';
import { straightRoute, type Route, type RouteProvider } from '@carpool/rules/route';
import { HOUR_MS } from '@carpool/rules/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from './client';

interface RouteOptions {
  via?: Point[];
  /** Which way a moving vehicle faces, so that it is not sent backwards. */
  heading?: number;
  steps?: boolean;
}

/** The server's roads. It rejects when the server cannot be asked. */
export const routeProvider = {
  async route(from: Point, to: Point, { via = [], ...rest }: RouteOptions = {}): Promise<Route> {
    const query = {
      from: toQueryPoint(from),
      to: toQueryPoint(to),
      via: toQueryPoints(via) || undefined,
      ...rest,
    };
    return unpackRoute(await api.compactRoute({ query }));
  },
} satisfies RouteProvider;

export interface RouteAnswer {
  /** Null while it is on its way, or without two points. */
  route: Route | null;
  /** The route is a straight line drawn by the phone: show it as one, and hide its duration. */
  failed: boolean;
  isPending: boolean;
}

/** The route through these points. The list may be a new array on each render. */
export function useRoute(points: readonly Point[] | null): RouteAnswer {
  const key = JSON.stringify((points ?? []).map(({ lat, lng }) => ({ lat, lng })));
  const stops = useMemo(() => JSON.parse(key) as Point[], [key]);
  const [from, ...via] = stops;
  const to = via.pop();
  const { data, errorUpdateCount, isFetching } = useQuery({
    queryKey: ['route', key],
    queryFn: from && to ? () => routeProvider.route(from, to, { via }) : skipToken,
    staleTime: HOUR_MS,
  });
  const failed = !data && errorUpdateCount > 0;
  const route = useMemo(
    () => data ?? (failed ? straightRoute(stops) : null),
    [data, failed, stops],
  );
  return { route, failed, isPending: !route && isFetching };
}
