import { accountsEndpoints } from '@carpool/contract/accounts/endpoints';
import { createClient } from '@carpool/contract/client';
import { create } from 'zustand';
import { useForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { serverUrl } from '../platform/server-address';
import { backoffMs } from './backoff';

interface Connection {
  /** The device has a network. */
  connected: boolean;
  /** The last request was answered. A phone whose data bundle has run out is connected only. */
  reachable: boolean;
}

export const useConnection = create<Connection>(() => ({ connected: true, reachable: true }));

export const isOnline = ({ connected, reachable } = useConnection.getState()): boolean =>
  connected && reachable;

export const useOnline = (): boolean => useConnection(isOnline);

export function reportReachable(reachable: boolean): void {
  if (reachable !== useConnection.getState().reachable) useConnection.setState({ reachable });
}

const { health } = createClient(accountsEndpoints, { baseUrl: serverUrl, timeoutMs: 10_000 });
let probe: ReturnType<typeof setTimeout> | undefined;

/** Ordinary requests show that all is well, so data is spent on a probe only while it is not. */
function probeWhileInDoubt(failures = 0): void {
  clearTimeout(probe);
  const { connected, reachable } = useConnection.getState();
  if (!connected || reachable || !useForeground.getState()) return;
  probe = setTimeout(() => {
    health().then(
      () => reportReachable(true),
      () => probeWhileInDoubt(failures + 1),
    );
  }, backoffMs(failures));
}

useConnection.subscribe(() => probeWhileInDoubt());
useForeground.subscribe(() => probeWhileInDoubt());
watchNetwork((connected) => {
  if (connected !== useConnection.getState().connected) {
    useConnection.setState({ connected, reachable: true });
  }
});
