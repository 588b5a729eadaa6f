import type { List } from '@carpool/contract/shapes';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonCards } from './skeleton';
import { Stack } from './stack';
import { Failure, OfflineTag } from './states';
import { space } from './theme';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

interface PagedListProps<Item> {
  query: PagedQuery<List<Item>>;
  header?: ReactNode;
  /** Shown when the server answered with no item. */
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** Cards that load page by page, with their loading, failed and offline states. For `Screen fill`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, header, empty, children } = props;
  const { data, error } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }
  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }
  const pending = (retry: () => void): ReactNode =>
    error && !query.isFetching ? <Failure error={error} onRetry={retry} /> : <SkeletonCards />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      // The key keeps a recycled cell from handing one card's running action to another.
      renderItem={({ item }) => (
        <View key={item.id} style={styles.item}>
          {children(item)}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={styles.item}>
          {header}
          {data && <OfflineTag updatedAtMs={query.dataUpdatedAt} failed={query.isRefetchError} />}
        </Stack>
      }
      ListFooterComponent={
        <View style={styles.item}>
          {!data && pending(() => void query.refetch())}
          {data && items.length === 0 && empty}
          {query.hasNextPage && pending(loadMore)}
        </View>
      }
      // A new card at the top must come into view, not stay hidden above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.lg },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
