import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { AttachedMessage } from "../../domain/reports";
import { formatCallSummary } from "../../util/chat/labels";
import { formatDate, formatTime } from "../../util/formatting";
import AppText from "../kit/AppText";

interface AttachedMessagesProps {
  messages: AttachedMessage[];
  reporterName: string;
  reportedName: string;
}

/** A transcript in which every message names its sender and its time. */
export default function AttachedMessages({
  messages,
  reporterName,
  reportedName,
}: AttachedMessagesProps) {
  const dates = messages.map((message) => formatDate(message.sentAtMs));
  return (
    <View role="list" style={styles.column}>
      {messages.map(({ id, isFromReporter, body, call, sentAtMs }, index) => (
        <View key={id} role="listitem" accessible style={styles.column}>
          {dates[index] !== dates[index - 1] && (
            <AppText variant="counter" color="muted" isCentered>
              {dates[index]}
            </AppText>
          )}
          <View style={[styles.bubble, isFromReporter && styles.reporterBubble]}>
            <View style={styles.caption}>
              <AppText variant="badge" color="muted" numberOfLines={1} style={styles.sender}>
                {isFromReporter ? reporterName : reportedName}
              </AppText>
              <AppText variant="counter" color="muted">
                {formatTime(sentAtMs)}
              </AppText>
            </View>
            <AppText color={call ? "muted" : "text"}>
              {call ? formatCallSummary(call, true) : body}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  bubble: {
    alignSelf: "flex-start",
    maxWidth: "86%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.field,
  },
  reporterBubble: {
    alignSelf: "flex-end",
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  caption: { flexDirection: "row", gap: spacing.sm },
  sender: { flexShrink: 1 },
});
