// expo-sqlite fails in a second tab and on a plain-HTTP address.
export const storage = {
  get: (key: string) => localStorage.getItem(key),
  set: (key: string, value: string) => localStorage.setItem(key, value),
  remove: (key: string) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
  onChangeElsewhere: (listener: (key: string | null) => void) =>
    addEventListener('storage', ({ key }) => listener(key)),
};
