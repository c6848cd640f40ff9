import { useState, type ReactElement, type RefObject } from "react";
import { FlatList, StyleSheet, View, type NativeScrollEvent } from "react-native";
import { colors, spacing } from "../../constants/theme";
import type { ThreadRow } from "../../util/chat/threadRows";
import IconButton from "../kit/IconButton";
import MessageRow from "./MessageRow";

interface MessageListProps {
  listRef: RefObject<FlatList<ThreadRow> | null>;
  /** Newest first. */
  rows: ThreadRow[];
  /** Shown above the oldest row. */
  header: ReactElement;
  isReadOnly: boolean;
  onOldestReached: () => void;
}

/** Within this distance of the newest row, the list follows new messages. */
const FOLLOW_DISTANCE = 160;
const LOAD_OLDER_DISTANCE = 80;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

export default function MessageList({
  listRef,
  rows,
  header,
  isReadOnly,
  onOldestReached,
}: MessageListProps) {
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    setIsScrolledUp(contentOffset.y > FOLLOW_DISTANCE);
    // `onEndReached` does not fire if a new message is added during the scroll.
    const distanceToOldest = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToOldest < LOAD_OLDER_DISTANCE) onOldestReached();
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        inverted
        data={rows}
        keyExtractor={({ clientId }) => clientId}
        renderItem={({ item }) => <MessageRow {...item} isReadOnly={isReadOnly} />}
        ListFooterComponent={header}
        ListFooterComponentStyle={rows.length === 0 && styles.emptyHeader}
        initialNumToRender={20}
        onEndReached={onOldestReached}
        onEndReachedThreshold={0.1}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          background="page"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyHeader: { flexGrow: 1, justifyContent: "center" },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  latestButton: {
    position: "absolute",
    alignSelf: "center",
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
