import { removeStoredFile, storedFile, writeStoredFile } from './files';
import type { SyncStorage } from './storage';

export const smallStorage: SyncStorage = {
  getItem(key) {
    const file = storedFile(key);
    return file.exists ? file.textSync() : null;
  },
  setItem: writeStoredFile,
  removeItem: removeStoredFile,
};
