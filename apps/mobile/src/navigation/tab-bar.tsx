import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTexts } from '@/ui/texts';
import { column, pressedLook, radius, space, useColors } from '@/ui/theme';

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconShape;
  unread?: number;
}

export function TabBar({
  tabs,
  state,
  navigateToTab,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }) {
  const t = useTexts();
  const colors = useColors();
  const bar = { backgroundColor: colors.surface, borderTopColor: colors.line, borderTopWidth: 1 };
  return (
    <View role="navigation" style={[bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[column, { flexDirection: 'row' }]}>
        {tabs.map(({ name, label, icon, unread }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const ink = selected ? 'leaf' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={unread ? `${label}, ${t('unread', { count: unread })}` : label}
              onPress={() => route && navigateToTab(route.key)}
              style={({ pressed }) => [styles.tab, pressed && pressedLook]}
            >
              <View style={[styles.pill, selected && { backgroundColor: colors.paleLeaf }]}>
                <Icon icon={icon} color={ink} size={22} />
                {unread ? <View style={[styles.dot, { backgroundColor: colors.carrot }]} /> : null}
              </View>
              <Text variant="tab" bold={selected} color={ink}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long label takes its room from the short ones.
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: space.xs + 2 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  dot: {
    position: 'absolute',
    top: 2,
    right: 12,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
  },
});
