// A virtualised list in the screen's column. Given its query, it shows that query's state,
// refreshes on a pull and fetches the next page near the end.

import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import usePullToRefresh from "../layout/usePullToRefresh";
import { spacing } from "../../../services/styles/tokens";
import ErrorNotice from "../feedback/ErrorNotice";
import ListCell from "./ListCell";
import Loading from "../feedback/Loading";
import QueryState from "../feedback/QueryState";
import { columnStyle } from "../layout/Screen";
import ListFrame from "./ListFrame";

const idOf = (item) => item.id;

// Lists here are sorted by urgency, so a row that arrives at the top should be seen.
const STAY_AT_TOP = { disabled: true };

// Each batch of first rows costs a layout, and the default is two rows.
const FIRST_ROWS = { initialDrawBatchSize: 5 };
// The phones' default. A browser's is twice that, which doubles the work of a change of filter.
const DRAW_DISTANCE = 250;

export default function PagedList({
  query,
  items,
  renderItem,
  header,
  empty,
  wide,
  gap = spacing.sm,
  ...props
}) {
  const pull = usePullToRefresh(query?.refetch);
  const column = columnStyle(wide);

  function loadMore() {
    if (query?.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <ListFrame>
      <FlashList
        data={items}
        CellRendererComponent={ListCell}
        keyExtractor={idOf}
        renderItem={(info) => (
          <View style={[column, { paddingBottom: gap }]}>{renderItem(info)}</View>
        )}
        ListHeaderComponent={
          <View style={[column, styles.header, header && styles.filled]}>{header}</View>
        }
        ListEmptyComponent={
          <View style={column}>
            {query ? <QueryState query={query}>{() => empty}</QueryState> : empty}
          </View>
        }
        ListFooterComponent={
          <View style={[column, styles.footer]}>
            {query?.isFetchingNextPage && <Loading />}
            {query?.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadMore} />}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        overrideProps={FIRST_ROWS}
        drawDistance={DRAW_DISTANCE}
        {...pull}
        {...props}
      />
    </ListFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg },
  filled: { paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.xl },
});
