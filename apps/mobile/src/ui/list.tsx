import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { RefreshControl } from './refresh-control';
import { Rows, type RowsHandle, type RowsProps } from './rows';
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

/** A screen's rows, however many. Pulling down refreshes. */
export function List<Item>({ onRefresh, ref, ...rest }: RowsProps<Item> & Refreshable) {
  const { topWhen } = rest;
  const list = useRef<RowsHandle>(null);
  useImperativeHandle(ref, () => list.current as RowsHandle);
  useEffect(() => {
    if (topWhen !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topWhen]);
  return (
    <Rows
      ref={list}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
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
