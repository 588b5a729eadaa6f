import { useEffect } from 'react';
import { useForeground } from './foreground';

/** A browser drops the lock whenever the page is hidden, and may refuse it to save the battery. */
export function useKeepAwake(): void {
  const visible = useForeground();
  useEffect(() => {
    if (!visible || !('wakeLock' in navigator)) return;
    const lock = navigator.wakeLock.request('screen').catch(() => null);
    return () => void lock.then((held) => held?.release());
  }, [visible]);
}
