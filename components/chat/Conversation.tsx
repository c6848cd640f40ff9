import { useRef } from "react";
import { StyleSheet, View, type FlatList } from "react-native";
import { spacing } from "../../constants/theme";
import type { MatchWithCard } from "../../context/MatchesContext";
import { getErrorCode } from "../../domain/errors";
import { useConversation } from "../../hooks/chat/useConversation";
import { useDraft } from "../../hooks/chat/useDraft";
import type { ThreadRow } from "../../util/chat/threadRows";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import Composer from "./Composer";
import MessageList from "./MessageList";
import ThreadHeader from "./ThreadHeader";

export default function Conversation({ match }: { match: MatchWithCard }) {
  const { thread, rows, nowMs, sendText } = useConversation(match);
  const draft = useDraft(match.id);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  // A listener recovers from a lost connection by itself, but not from any other error.
  const hasListenerStopped = thread.error !== null && getErrorCode(thread.error) !== "unreachable";

  function handleSend(body: string) {
    sendText(body);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <MessageList
        listRef={listRef}
        rows={rows}
        isReadOnly={match.card === null}
        header={<ThreadHeader match={match} thread={thread} nowMs={nowMs} />}
        onOldestReached={() => !thread.hasOlderPageFailed && thread.loadOlderPage()}
      />
      {thread.data && hasListenerStopped && (
        <View style={styles.notice}>
          <Notice tone="danger">{"New messages aren't loading."}</Notice>
          <Button label="Try again" variant="text" onPress={thread.refetch} />
        </View>
      )}
      {match.card === null && (
        <View style={styles.notice}>
          <Notice>{"This person deleted their account, so you can't reply."}</Notice>
        </View>
      )}
      {match.card !== null && !draft.isLoading && (
        <Composer
          initialText={draft.value ?? ""}
          onDraftChange={draft.storeValue}
          onSend={handleSend}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
