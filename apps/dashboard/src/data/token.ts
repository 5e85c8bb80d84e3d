import { useSyncExternalStore } from 'react';

const KEY = 'food-basket.staff-token';

/** Stands for a token that the server has refused, so that every tab can tell that from a sign-out. */
export const EXPIRED = '';

export const getToken = () => localStorage.getItem(KEY);

export function setToken(token: string | null) {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

function subscribe(onChange: () => void) {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export const useToken = () => useSyncExternalStore(subscribe, getToken);
