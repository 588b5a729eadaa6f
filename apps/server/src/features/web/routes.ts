import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';

export function webFeature(_platform: Platform, _webDir: string): Feature {
  return { handlers: {} };
}
