import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import QueryView from "../kit/QueryView";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactElement | null;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
}

export default function PagedList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
  onRefresh,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query}>{() => !query.hasNextPage && emptyState}</QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.data && query.error && (
            <Notice tone="danger">{getErrorMessage(query.error)}</Notice>
          )}
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="secondary"
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.md },
  footer: { gap: spacing.sm },
});
