import { useEffect, useState } from 'react';
import { useForeground } from '../platform/foreground';

/** The time, renewed at an interval and on return to the app, so that ages and deadlines move. */
export function useNow(everyMs = 30_000): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const tick = (): void => setNowMs(Date.now());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = useForeground.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return nowMs;
}
