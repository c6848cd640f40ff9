import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import type { MatchWithCard } from "../../context/MatchesContext";
import type { useThread } from "../../hooks/chat/useThread";
import { formatDayPhrase } from "../../util/chat/labels";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import Button from "../kit/Button";
import ErrorState from "../kit/ErrorState";
import ThreadSkeleton from "./ThreadSkeleton";

interface ThreadHeaderProps {
  match: MatchWithCard;
  thread: ReturnType<typeof useThread>;
  nowMs: number;
}

/** Shown above the oldest row: the state of what has not loaded, or the start of the conversation. */
export default function ThreadHeader({ match, thread, nowMs }: ThreadHeaderProps) {
  const { data, error } = thread;
  if (!data)
    return error ? <ErrorState error={error} onRetry={thread.refetch} /> : <ThreadSkeleton />;

  if (data.hasOlder) {
    return (
      <View style={styles.header}>
        {thread.hasOlderPageFailed ? (
          <>
            <AppText variant="help" color="muted" isCentered>
              {"Earlier messages didn't load."}
            </AppText>
            <Button label="Try again" variant="secondary" onPress={thread.loadOlderPage} />
          </>
        ) : (
          <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />
        )}
      </View>
    );
  }

  const day = formatDayPhrase(match.createdAt.toMillis(), nowMs);
  return (
    <View style={styles.header}>
      <Avatar url={match.card?.photos[0]?.avatarUrl} size={80} />
      <AppText variant="help" color="muted" isCentered style={styles.caption}>
        {match.card ? `You matched with ${match.card.displayName} ${day}` : `You matched ${day}`}
      </AppText>
      {match.card && data.messages.length === 0 && (
        <AppText variant="headline" isCentered>
          Say hello
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
  caption: { alignSelf: "stretch" },
});
