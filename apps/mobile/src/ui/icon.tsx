import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, useColors } from './theme';

/** Import each singly, or all are bundled: `import Plus from 'lucide-react-native/icons/plus'`. */
export type IconShape = LucideIcon;

type Props = { icon: IconShape; color?: ColorName; size?: number };

/** Decoration: the control or the words beside it carry the meaning. */
export const Icon = memo(function Icon({ icon: Shape, color = 'ink', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Shape color={useColors()[color]} size={size} />
    </View>
  );
});
