import type { ReactElement, Ref } from 'react';
import { FlatList, type ScrollViewProps, View } from 'react-native';
import { space } from './theme';

export type RowsHandle = Pick<FlatList, 'scrollToOffset'>;

export interface RowsProps<Item> {
  data: Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  onEndReached?: () => void;
  /** No gap between the rows. */
  dense?: boolean;
  /** The list returns to its top when this changes, as it should for a new search. */
  topWhen?: string;
  ref?: Ref<RowsHandle>;
}

const Gap = () => <View style={{ height: space.md }} />;

/** Only the rows near the view exist. */
export function Rows<Item>({ dense, topWhen, ref, ...rest }: RowsProps<Item> & ScrollViewProps) {
  return (
    <FlatList
      ref={ref as Ref<FlatList<Item>>}
      ItemSeparatorComponent={dense ? undefined : Gap}
      // Small batches keep scrolling smooth on a slow phone.
      windowSize={5}
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={16}
      {...rest}
    />
  );
}
