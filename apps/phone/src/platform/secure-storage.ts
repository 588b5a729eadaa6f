import * as SecureStore from 'expo-secure-store';
import type { SyncStorage } from './storage';

// Driving mode runs with the screen locked, when iOS's default level would refuse the read.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SyncStorage = {
  getItem: (key) => SecureStore.getItem(key, options),
  setItem: (key, text) => SecureStore.setItem(key, text, options),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, options),
};
