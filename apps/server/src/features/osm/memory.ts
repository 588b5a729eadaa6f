import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const WORTH_IT_BYTES = 200 * 1024 * 1024;

/**
 * V8 collects only once its heap has doubled or more. Between the steps of a national import, that
 * would leave hundreds of megabytes of garbage beside the next step's needs.
 */
export function releaseMemory(): void {
  if (getHeapStatistics().total_heap_size < WORTH_IT_BYTES) return;
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}
