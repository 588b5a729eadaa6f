import { OperatorError } from '../../platform/operator-error';
import type { Platform } from '../../platform/platform';

export function importOsm(
  _platform: Platform,
  _options: { sources: string[]; download?: boolean },
): Promise<void> {
  throw new OperatorError('Not built yet');
}
