import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { pressedLook, space, touchTarget, useColors } from './theme';

type Props = {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: IconShape;
  /** A checkbox when several can be on at once. */
  role?: 'radio' | 'checkbox' | 'button';
};

export function Chip({ label, selected, onPress, icon, role = 'radio' }: Props) {
  const colors = useColors();
  const ink = selected ? 'onLeaf' : 'ink';
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: selected ? colors.leaf : colors.sunken },
        pressed && pressedLook,
      ]}
    >
      {icon && <Icon icon={icon} color={ink} size={16} />}
      <Text bold variant="detail" color={ink}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Chips of which one is chosen, scrolling sideways from edge to edge of a padded parent. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.lg,
    borderRadius: touchTarget / 2,
  },
});
