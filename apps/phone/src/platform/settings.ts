import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { smallStorage } from './small-storage';
import type { SyncStorage } from './storage';

interface SettingsOptions<T> {
  name: string;
  /** Raise it when a stored field changes meaning. A new field only needs its default. */
  version: number;
  defaults: T;
  /** Without it, values stored by another version are dropped for the defaults. */
  migrate?: (stored: unknown, version: number) => T;
  storage?: SyncStorage;
}

/** A store that is read as it is created and saved on each `setState`. */
export function createSettings<T extends object>(
  options: SettingsOptions<T>,
): UseBoundStore<StoreApi<T>> {
  const { name, version, defaults, migrate = () => defaults, storage = smallStorage } = options;
  const setItem = (key: string, text: string): void => {
    try {
      storage.setItem(key, text);
    } catch (error) {
      // On a full phone the choice still holds until the app closes.
      console.warn(`Could not save ${key}`, error);
    }
  };
  return create<T>()(
    persist(() => defaults, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => ({ ...storage, setItem })),
    }),
  );
}
