import { fakeFetch } from './fake-server';
import { FakeSocket } from './fake-socket';

Object.assign(globalThis, { fetch: fakeFetch, WebSocket: FakeSocket });

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItem: (key: string) => keychain.get(key) ?? null,
    setItem: (key: string, text: string) => void keychain.set(key, text),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

// FlashList draws only what fits, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(2000),
    measureFirstChildLayout: size(2000),
    measureItemLayout: size(100),
  };
});
