import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';

export function driversFeature(_platform: Platform, _tripHooks: object): Feature {
  return { handlers: {} };
}
