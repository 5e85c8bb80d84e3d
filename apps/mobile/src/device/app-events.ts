import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the foreground. Returns the way to stop. */
export function onResume(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Calls back when the phone gains, loses or changes its network. Returns the way to stop. */
export function onNetworkChange(listener: () => void) {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
