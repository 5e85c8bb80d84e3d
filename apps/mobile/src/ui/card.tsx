import { Pressable, View, type ViewProps } from 'react-native';
import { type ColorName, pressedLook, radius, space, useColors } from './theme';

type Props = ViewProps & { ground?: ColorName; border?: ColorName; onPress?: () => void };

export function Card({ ground = 'surface', border = 'line', onPress, style, ...rest }: Props) {
  const colors = useColors();
  const look = {
    backgroundColor: colors[ground],
    borderColor: colors[border],
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
  };
  if (!onPress) return <View style={[look, style]} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [look, style, pressed && pressedLook]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
