import type { Feature } from '../../http/feature';
import type { Platform } from '../../platform/platform';

export function notificationsFeature(_platform: Platform): Feature {
  return { handlers: {} };
}
