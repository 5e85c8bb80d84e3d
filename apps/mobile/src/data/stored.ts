import { create } from 'zustand';
import { storage } from '@/device/storage';
import { accountPrefix, currentSession, onAuthStateChange } from './session';

/** JSON kept for the signed-in person. While nobody is, it is empty and keeps nothing. */
export const accountStorage = {
  get<Value>(name: string): Value | undefined {
    const session = currentSession();
    const text = session && storage.get(accountPrefix(session) + name);
    return text ? JSON.parse(text) : undefined;
  },
  set(name: string, value: unknown) {
    const session = currentSession();
    if (session) storage.set(accountPrefix(session) + name, JSON.stringify(value));
  },
  remove(name: string) {
    const session = currentSession();
    if (session) storage.remove(accountPrefix(session) + name);
  },
};

/** State that survives a restart, belongs to the signed-in person and goes when they sign out. */
export function storedState<Value>(name: string, initial: Value) {
  const load = () => ({ value: accountStorage.get<Value>(name) ?? initial });
  const useStore = create(load);
  onAuthStateChange(() => useStore.setState(load()));
  storage.onChangeElsewhere((key) => {
    if (key?.endsWith(`|${name}`)) useStore.setState(load());
  });
  return {
    get: () => useStore.getState().value,
    set(value: Value) {
      accountStorage.set(name, value);
      useStore.setState({ value });
    },
    useValue: () => useStore((state) => state.value),
    /** Re-renders only when the picked part changes. */
    usePart: <Part>(pick: (value: Value) => Part) => useStore((state) => pick(state.value)),
  };
}
