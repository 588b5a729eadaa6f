import { NetworkError } from '@carpool/contract/errors';
import { SECOND_MS } from '@carpool/rules/time';
import { useEffect, useRef } from 'react';
import { useForeground } from '../platform/foreground';
import { useLiveEvent, useLiveTopics } from './live';
import { useOnline } from './online';
import type { SyncedCopy } from './synced-copy';

/** However busy the country is, a phone asks no more often than this. */
const LIVE_GAP_MS = 2 * SECOND_MS;
const RETRY_MS = 20 * SECOND_MS;

/**
 * Opens the copy, and syncs it if it is older than `maxAgeMs`: now, on returning to the app and
 * when the connection is back. It holds no socket open. Null only opens the copy.
 */
export function useKeepSynced<Item, Data>(
  copy: SyncedCopy<Item, Data>,
  maxAgeMs: number | null,
): void {
  const online = useOnline();
  const visible = useForeground();
  // A request with no reply puts the app offline, so only a refusal needs a timer.
  const refusal = copy.useState(({ error }) => (error instanceof NetworkError ? null : error));
  useEffect(() => {
    void copy.open();
    if (!online || !visible || maxAgeMs === null) return;
    if (!refusal) return void copy.sync({ maxAgeMs });
    const timer = setTimeout(() => void copy.sync(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [copy, maxAgeMs, online, visible, refusal]);
}

/** Follows every change within seconds, while `enabled`. */
export function useLiveCopy<Item, Data>(copy: SyncedCopy<Item, Data>, enabled = true): void {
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
