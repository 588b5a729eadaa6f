import { ApiError } from '@carpool/contract/errors';
import { packRoute } from '@carpool/contract/routing/compact';
import type { routingEndpoints } from '@carpool/contract/routing/endpoints';
import type { RouteQuery } from '@carpool/contract/routing/schemas';
import { straightRoute, type Route, type RouteProvider } from '@carpool/rules/route';
import type { Actor } from '@valhallajs/valhallajs';
import type { Feature } from '../../http/feature';
import { RawReply } from '../../http/handlers';
import { followEdition } from '../../platform/map-edition';
import type { Platform } from '../../platform/platform';
import { roadRoute } from './road-route';
import { openRouter } from './valhalla';

/** Routes queue for the threads that files and compression use too, and anyone may ask for one. */
export const MAX_WAITING_ROUTES = 200;

export function routingFeature(
  platform: Platform,
): Feature<typeof routingEndpoints> & { provider: RouteProvider } {
  let router: Actor | undefined;
  followEdition(platform, (edition) => void (router = edition && openRouter(edition.folder)));

  async function findRoute(query: RouteQuery): Promise<Route> {
    const road = await (router && roadRoute(router, query))?.catch(
      (err: unknown) => void platform.log.error({ err }, 'routing failed'),
    );
    return road ?? straightRoute([query.from, ...(query.via ?? []), query.to]);
  }

  let waiting = 0;
  function serve(query: RouteQuery): Promise<Route> {
    if (waiting >= MAX_WAITING_ROUTES) throw new ApiError('rate_limited', { retryAfterS: 1 });
    waiting++;
    return findRoute(query).finally(() => waiting--);
  }

  return {
    handlers: {
      // Checking thousands of vertices against the schema would take longer than finding them.
      route: async ({ query }) => new RawReply(JSON.stringify(await serve(query))),
      compactRoute: async ({ query }) => packRoute(await serve(query)),
    },
    provider: { route: (from, to, { via } = {}) => findRoute({ from, to, via }) },
  };
}
