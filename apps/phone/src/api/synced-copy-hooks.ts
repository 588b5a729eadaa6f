import { SECOND_MS } from '@carpool/rules/time';
import { useEffect, useRef } from 'react';
import { useForeground } from '../platform/foreground';
import { useLiveEvent, useLiveTopics } from './live';
import { useOnline } from './online';
import type { SyncedCopy } from './synced-copy';

type AnyCopy = Pick<SyncedCopy<never, never>, 'name' | 'open' | 'sync'>;

/** However busy the country is, a phone asks no more often than this. */
const LIVE_GAP_MS = 2 * SECOND_MS;

/**
 * Opens the copy, and syncs it if it is older than `maxAgeMs`: now, on returning to the app and
 * when the connection is back. It holds no socket open. Null only opens the copy.
 */
export function useKeepSynced(copy: AnyCopy, maxAgeMs: number | null): void {
  const online = useOnline();
  const visible = useForeground();
  useEffect(() => {
    void (online && visible && maxAgeMs !== null ? copy.sync({ maxAgeMs }) : copy.open());
  }, [copy, maxAgeMs, online, visible]);
}

/** Follows every change within seconds, while `enabled`. */
export function useLiveCopy(copy: AnyCopy, enabled = true): void {
  const next = useRef<{ atMs: number; timer?: ReturnType<typeof setTimeout> }>({ atMs: 0 }).current;

  function syncSoon(): void {
    clearTimeout(next.timer);
    next.timer = setTimeout(
      () => {
        next.atMs = Date.now() + LIVE_GAP_MS;
        void copy.sync();
      },
      Math.min(LIVE_GAP_MS, Math.max(0, next.atMs - Date.now())),
    );
  }

  useLiveTopics(enabled ? ['catalogue'] : [], { onRefetch: syncSoon });
  useLiveEvent('catalogue_changed', ({ collection }) => {
    if (enabled && collection === copy.name) syncSoon();
  });
  useEffect(() => () => clearTimeout(next.timer), [next]);
}
