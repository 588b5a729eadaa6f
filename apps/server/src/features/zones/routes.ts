import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';

export function zonesFeature(_platform: Platform): Feature {
  return { handlers: {} };
}
