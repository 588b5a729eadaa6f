import { OperatorError } from '../../platform/operator-error';
import type { Platform } from '../../platform/platform';

export function importFiles(
  _platform: Platform,
  _options: { kind: 'places' | 'zones'; files: string[]; preview?: boolean },
): Promise<void> {
  throw new OperatorError('Not built yet');
}
