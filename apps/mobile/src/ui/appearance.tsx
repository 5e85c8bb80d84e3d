import { palette } from '@food-basket/pictures';
import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useTextScale } from '@/device/text-scale';
import { ColorsContext, RoomContext } from './theme';

/** Follows the device for the whole app, because a listener in every text and row slows long lists. */
export function Appearance({ children }: { children: ReactNode }) {
  const colors = palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const room = useWindowDimensions().width / useTextScale();
  return (
    <ColorsContext value={colors}>
      <RoomContext value={room}>{children}</RoomContext>
    </ColorsContext>
  );
}
