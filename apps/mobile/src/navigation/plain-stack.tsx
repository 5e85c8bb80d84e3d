import { Stack } from 'expo-router';

/** Every screen draws its own title. */
export const stackOptions = { headerShown: false };

export function PlainStack() {
  return <Stack screenOptions={stackOptions} />;
}
