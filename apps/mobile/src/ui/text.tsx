import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, maxGrowth, typeScale, useColors } from './theme';

type Variant = keyof typeof typeScale;
type Props = TextProps & { variant?: Variant; color?: ColorName; bold?: boolean; center?: boolean };

const growth: Partial<Record<Variant, number>> = maxGrowth;

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  bold,
  center,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={growth[variant]}
      style={[
        typeScale[variant],
        styles.text,
        bold && styles.bold,
        center && styles.center,
        { color: colors[color] },
        style,
      ]}
      {...rest}
    />
  );
});

/** Names a group of rows or cards. */
export function Heading({ children }: { children: string }) {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
