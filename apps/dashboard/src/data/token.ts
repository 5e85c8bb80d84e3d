import { useSyncExternalStore } from 'react';

const KEY = 'food-basket.staff-token';

export const getToken = () => localStorage.getItem(KEY);

export function setToken(token: string | null) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: KEY }));
}

function subscribe(onChange: () => void) {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

export const useToken = () => useSyncExternalStore(subscribe, getToken);
