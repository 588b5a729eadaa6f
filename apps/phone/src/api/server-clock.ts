import { MINUTE_MS } from '@carpool/rules/time';
import { createSettings } from '../platform/settings';

/** A smaller gap may only be the time that a reply took to come. */
const TOLERANCE_MS = MINUTE_MS;

/** How far the server is ahead of this phone, whose clock is often set by hand. Kept for offline. */
export const useClockGap = createSettings({ name: 'clock', version: 1, defaults: { gapMs: 0 } });

/** Reads the server's clock from a reply, which costs no data. */
export function noteServerTime(headers: Pick<Headers, 'get'>): void {
  // A reply from a cache bears the date on which it was stored.
  if (headers.get('cache-control') !== 'no-store') return;
  const gapMs = Date.parse(headers.get('date') ?? '') - Date.now();
  if (Math.abs(gapMs - useClockGap.getState().gapMs) > TOLERANCE_MS)
    useClockGap.setState({ gapMs });
}
