import { View, type ViewProps } from 'react-native';
import { space, useStacked } from './theme';

type Props = ViewProps & { gap?: keyof typeof space };

export function Column({ gap, grow, style, ...rest }: Props & { grow?: boolean }) {
  return (
    <View
      style={[{ gap: gap && space[gap], maxWidth: '100%' }, grow && growing, style]}
      {...rest}
    />
  );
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
        { gap: space[gap], maxWidth: '100%' },
        !stacked && { flexDirection: 'row', alignItems: 'center' },
        !stacked && spread && { justifyContent: 'space-between' },
        wrap && !stacked && { flexWrap: 'wrap' },
        grow && growing,
        style,
      ]}
      {...rest}
    />
  );
}

export const growing = { flexGrow: 1, flexShrink: 1, minWidth: 0 } as const;
