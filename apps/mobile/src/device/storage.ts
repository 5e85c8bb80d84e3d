import { Storage } from 'expo-sqlite/kv-store';

/** Text that survives a restart. Synchronous, so that the first frame already shows it. */
export const storage = {
  get: (key: string) => Storage.getItemSync(key),
  set: (key: string, value: string) => Storage.setItemSync(key, value),
  remove: (key: string) => void Storage.removeItemSync(key),
  keys: () => Storage.getAllKeysSync(),
  /** Calls back when another tab changes a key. A phone runs the app only once. */
  onChangeElsewhere: (_listener: (key: string | null) => void) => {},
};
