import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

/**
 * V8 collects only once its heap has doubled or more. Between the steps of a national import, that
 * would leave hundreds of megabytes of garbage beside the next step's needs.
 */
export function releaseMemory(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}
