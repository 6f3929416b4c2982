import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SkeletonShape } from '../components/Skeleton';
import type { LiveQuery } from '../data/queries/useLiveQuery';
import { GAP, GUTTER } from '../theme/theme';
import { QueryFallback } from './QueryFallback';
import { ScrollContent, useContentPadding } from './Screen';

interface QueryListProps<Item> {
  query: LiveQuery<Item[]>;
  /** Return a memoized component. Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeletonShape?: SkeletonShape;
  columnCount?: number;
  /** Scrolls with the rows, and is also shown above the empty state. */
  header?: ReactElement;
  footer?: ReactElement;
  /** Distinguishes kinds of rows, such as section titles, so that each is recycled as its own kind. */
  getItemType?: (item: Item) => string;
  onEndReached?: () => void;
}

/** The virtualized body of a list screen, with every state of its query. */
export function QueryList<Item extends { id: string }>(props: QueryListProps<Item>): ReactNode {
  const {
    query,
    renderItem,
    emptyState,
    skeletonShape = 'rows',
    columnCount,
    header,
    footer,
    getItemType,
    onEndReached,
  } = props;
  const { paddingBottom } = useContentPadding();

  if (!query.data?.length) {
    return (
      <ScrollContent>
        {header}
        {query.data ? emptyState : <QueryFallback query={query} skeletonShape={skeletonShape} />}
      </ScrollContent>
    );
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      numColumns={columnCount}
      getItemType={getItemType}
      onEndReached={onEndReached}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.cell}>{footer}</View>}
      // By default FlashList scrolls past rows inserted at the top, which would hide new work.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER - GAP / 2, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, gap: GAP, paddingHorizontal: GAP / 2, paddingBottom: GAP } });
