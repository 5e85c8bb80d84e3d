import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';

/** The phone's keychain. */
export const secrets = {
  get: (key: string) => getItem(key),
  set: (key: string, value: string) => setItem(key, value),
  remove: (key: string) => void deleteItemAsync(key),
};
