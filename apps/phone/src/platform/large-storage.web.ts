import { del, get, set } from 'idb-keyval';
import type { LargeStorage } from './storage';

export const largeStorage: LargeStorage = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, text) => set(key, text),
  remove: (key) => del(key),
};
