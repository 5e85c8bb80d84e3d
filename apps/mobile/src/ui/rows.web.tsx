import { type ComponentRef, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import type { RowsProps } from './rows';
import { space } from './theme';
import { useRowWindow } from './use-row-window';

const rowStyle = {
  display: 'flex',
  flexDirection: 'column',
  // The browser neither lays out nor paints a row that is out of view.
  contentVisibility: 'auto',
  // Room for the keyboard's focus ring.
  overflowClipMargin: `${space.xs}px`,
} as const;

/**
 * In a browser FlatList stalls during a long scroll, and under a tall header it can lose its place
 * and go on to draw every row.
 */
export function Rows<Item>({
  data,
  keyExtractor,
  renderItem,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  onEndReached,
  dense,
  topWhen,
  ref,
  ...rest
}: RowsProps<Item> & ScrollViewProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) =>
      scroller.current?.scrollTo({ y: offset, animated: Boolean(animated) }),
  }));

  const box = useRef<HTMLDivElement>(null);
  const { first, end, room, heightOf, follow } = useRowWindow(box, data.map(keyExtractor), topWhen);
  const reachEnd = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (end >= data.length) reachEnd();
  }, [end, data.length]);

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={50}
      onScroll={follow}
      onLayout={follow}
      onContentSizeChange={follow}
      {...rest}
    >
      {ListHeaderComponent}
      {data.length === 0 && ListEmptyComponent}
      <div ref={box} style={room}>
        {data.slice(first, end).map((item, position) => {
          const [key, index] = [keyExtractor(item), first + position];
          const paddingTop = dense || index === 0 ? 0 : space.md;
          const containIntrinsicHeight = `auto ${heightOf(key) - paddingTop}px`;
          return (
            <div
              key={key}
              data-key={key}
              style={{ ...rowStyle, paddingTop, containIntrinsicHeight }}
            >
              {renderItem({ item, index })}
            </div>
          );
        })}
      </div>
      {ListFooterComponent}
    </ScrollView>
  );
}
