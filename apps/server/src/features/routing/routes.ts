import { straightRoute, type RouteProvider } from '@carpool/rules/route';
import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';

export function routingFeature(_platform: Platform): Feature & { provider: RouteProvider } {
  return {
    handlers: {},
    provider: {
      route: (from, to, { via = [] } = {}) => Promise.resolve(straightRoute([from, ...via, to])),
    },
  };
}
