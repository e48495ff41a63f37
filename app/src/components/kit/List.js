import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Empty, Loaded, Loading } from './States';
import { useRefreshControl } from './useRefreshControl';

/** For lists whose rows subscribe to quotes: few rows mounted off screen, in short render tasks. */
export const LIVE_LIST_PROPS = {
  windowSize: 3,
  maxToRenderPerBatch: 1,
  updateCellsBatchingPeriod: 10,
};

const keyOfRow = (row) => row.id ?? row.symbol;

/**
 * The rows of a `useApi` or `usePages` query, with every state, pull to refresh and paging. `empty`
 * holds the props of `Empty`. Other props go to FlatList.
 */
export function List({ query, rows = query.data, renderRow, empty, header, ...props }) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={({ item, index }) => renderRow(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => <Empty {...empty} />}</Loaded>}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: space.gutter, paddingTop: 8, paddingBottom: 88 },
});
