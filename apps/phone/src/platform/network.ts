import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address. `api/online` asks our own server, and only in doubt.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network at all: now, and at each change. */
export function watchNetwork(listener: (connected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
