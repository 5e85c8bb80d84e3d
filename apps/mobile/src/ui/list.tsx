import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, type FlatListProps, ScrollView, View } from 'react-native';
import { RefreshControl } from './refresh-control';
import { space, useColors } from './theme';

type Refreshable = { onRefresh?: () => Promise<unknown> };

function useRefreshControl({ onRefresh }: Refreshable) {
  const { leaf } = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={leaf} colors={[leaf]} />
  );
}

const padding = { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl };
const Gap = () => <View style={{ height: space.md }} />;

type ListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh'> &
  Refreshable & {
    /** The list returns to its top when this changes, as it should for a new search. */
    topWhen?: string;
    ref?: Ref<FlatList<Item>>;
  };

/** A screen's rows. Only those in view exist, and pulling down refreshes. */
export function List<Item>({ onRefresh, topWhen, ref, ...rest }: ListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => list.current as FlatList<Item>);
  useEffect(() => {
    if (topWhen !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topWhen]);
  return (
    <FlatList
      ref={list}
      contentContainerStyle={padding}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Small batches keep scrolling smooth on a slow phone. Rows are not recycled, because
      // that shuffles the order in which a keyboard or a screen reader meets them in a browser.
      windowSize={5}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      refreshControl={useRefreshControl({ onRefresh })}
      {...rest}
    />
  );
}

/** A screen's cards, when there are few. */
export function Scroll({ onRefresh, children }: Refreshable & { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[padding, { gap: space.lg, flexGrow: 1 }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl({ onRefresh })}
    >
      {children}
    </ScrollView>
  );
}
