import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useStacked } from './theme';

type Props = ViewProps & { gap?: keyof typeof space };

export function Column({ gap, grow, style, ...rest }: Props & { grow?: boolean }) {
  return <View style={[styles.box, gap && gaps[gap], grow && growing, style]} {...rest} />;
}

type RowProps = Props & {
  /** Becomes a column when the text is large. */
  stack?: boolean;
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  grow?: boolean;
};

export function Row({ gap = 'sm', stack, wrap, spread, grow, style, ...rest }: RowProps) {
  const stacked = useStacked() && stack;
  return (
    <View
      style={[
        styles.box,
        gaps[gap],
        !stacked && [styles.row, spread && styles.spread, wrap && styles.wrap],
        grow && growing,
        style,
      ]}
      {...rest}
    />
  );
}

// In a browser a style sheet becomes classes, which cost far less in a long list than inline styles.
const styles = StyleSheet.create({
  box: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  growing: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

export const { growing } = styles;
