import { useClockGap } from '../api/server-clock';
import { useNow } from './use-now';

/** `useNow` on the server's clock, for any comparison with a time that the server gave. */
export function useServerNow(): number {
  return useNow() + useClockGap(({ gapMs }) => gapMs);
}
