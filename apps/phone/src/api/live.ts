import type { PublicTopic, ServerMessage } from '@carpool/contract/live';
import { useCallback, useEffect, useRef } from 'react';
import { onLiveMessage, watchLive, type Interest } from './live-channel';
import { useSession } from './session';

/** React 19.2's `useEffectEvent` keeps its first callback inside a memoised component. */
function useLatest<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}

/** Receives these topics' events while mounted. The list may be a new array on each render. */
export function useLiveTopics(
  topics: readonly PublicTopic[],
  { onRefetch, inBackground }: Omit<Interest, 'topics'> = {},
): void {
  const key = [...topics].sort().join(' ');
  const refetch = useLatest(() => onRefetch?.());
  useEffect(() => {
    if (!key) return;
    const wanted = key.split(' ') as PublicTopic[];
    return watchLive({ topics: wanted, onRefetch: refetch, inBackground });
  }, [key, inBackground, refetch]);
}

/** Receives the signed-in user's own events while mounted. It does nothing for a guest. */
export function useLiveAccount(onRefetch: () => void): void {
  const signedIn = useSession(({ token }) => token !== null);
  const refetch = useLatest(onRefetch);
  useEffect(() => {
    if (signedIn) return watchLive({ topics: 'account', onRefetch: refetch });
  }, [signedIn, refetch]);
}

export function useLiveEvent<Type extends ServerMessage['type']>(
  type: Type,
  handler: (event: Extract<ServerMessage, { type: Type }>) => void,
): void {
  const handle = useLatest(handler);
  useEffect(
    () =>
      onLiveMessage((message) => {
        if (message.type === type) handle(message as Extract<ServerMessage, { type: Type }>);
      }),
    [type, handle],
  );
}
