import { useSyncExternalStore } from 'react';

const KEY = 'office.token';

export const readToken = (): string | null => localStorage.getItem(KEY);

export function storeToken(token: string | null): void {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

export function onTokenChange(listener: () => void): () => void {
  const filtered = ({ key }: StorageEvent): void => {
    if (key === KEY) listener();
  };
  addEventListener('storage', filtered);
  return () => removeEventListener('storage', filtered);
}

export const useToken = (): string | null => useSyncExternalStore(onTokenChange, readToken);
