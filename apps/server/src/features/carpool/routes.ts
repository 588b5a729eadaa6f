import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';
import type { RouteProvider } from '@carpool/rules/route';

export function carpoolFeature(_platform: Platform, _roads: RouteProvider): Feature {
  return { handlers: {} };
}
