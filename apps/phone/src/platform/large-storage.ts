import { removeStoredFile, storedFile, writeStoredFile } from './files';
import type { LargeStorage } from './storage';

export const largeStorage: LargeStorage = {
  async get(key) {
    const file = storedFile(key);
    return file.exists ? await file.text() : null;
  },
  set: (key, text) => Promise.resolve().then(() => writeStoredFile(key, text)),
  remove: (key) => Promise.resolve().then(() => removeStoredFile(key)),
};
