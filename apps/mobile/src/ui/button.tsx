import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import {
  type ColorName,
  pressedLook,
  radius,
  space,
  touchTarget,
  useColors,
  useStacked,
} from './theme';

const looks = {
  primary: { ground: 'leaf', ink: 'onLeaf' },
  secondary: { ground: 'paleLeaf', ink: 'leaf' },
  danger: { ground: 'paleTomato', ink: 'tomato' },
  plain: { ground: undefined, ink: 'leaf' },
  disabled: { ground: 'stone', ink: 'muted' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;

type Props = {
  label: string;
  onPress: () => void;
  kind?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconShape;
  disabled?: boolean;
  busy?: boolean;
  /** Fills the free space of its row. */
  grow?: boolean;
};

function useLook(kind: NonNullable<Props['kind']>, disabled?: boolean) {
  const colors = useColors();
  const { ground, ink } = looks[disabled ? 'disabled' : kind];
  return { ink, backgroundColor: kind === 'plain' ? undefined : ground && colors[ground], colors };
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy, grow }: Props) {
  const { ink, backgroundColor, colors } = useLook(kind, disabled && !busy);
  const stacked = useStacked();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, flexGrow: grow ? 1 : 0 },
        pressed && pressedLook,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !stacked && <Icon icon={icon} color={ink} />
      )}
      <Text bold center color={ink}>
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = Omit<Props, 'busy' | 'grow'> & { icon: IconShape };

/** A round button whose label is only read aloud. */
export function IconButton({ label, onPress, kind = 'plain', icon, disabled }: IconButtonProps) {
  const { ink, backgroundColor } = useLook(kind, disabled);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.round,
        { backgroundColor },
        disabled && { opacity: 0.45 },
        pressed && pressedLook,
      ]}
    >
      <Icon icon={icon} color={ink} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget + space.xs,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  round: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
