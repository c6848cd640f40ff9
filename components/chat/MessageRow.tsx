import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import type { ThreadRow } from "../../util/chat/threadRows";
import { formatTime } from "../../util/formatting";
import AppText from "../kit/AppText";
import Bubble from "./Bubble";
import CallEntry from "./CallEntry";
import UnsentMessage from "./UnsentMessage";

interface MessageRowProps extends ThreadRow {
  isReadOnly: boolean;
}

function formatCaption({ status, sentAtMs, isGroupEnd, hasReceipt }: ThreadRow): string | null {
  if (status === "sending") return isGroupEnd ? "Sending…" : null;
  if (sentAtMs === null) return hasReceipt ? "Sent" : null;
  if (hasReceipt) return `${formatTime(sentAtMs)} · ${status === "read" ? "Read" : "Sent"}`;
  return isGroupEnd ? formatTime(sentAtMs) : null;
}

function MessageContent(row: MessageRowProps) {
  if (row.call) return <CallEntry call={row.call} isCaller={row.isOwn} />;
  if (row.status === "failed" || row.status === "refused") return <UnsentMessage {...row} />;
  const variant = row.isOwn ? "outgoing" : "incoming";
  return <Bubble body={row.body} variant={variant} isGroupStart={row.isGroupStart} />;
}

function MessageRow(row: MessageRowProps) {
  const caption = formatCaption(row);
  return (
    <View style={[styles.row, row.isGroupStart && styles.groupStart]}>
      {row.dayLabel !== null && (
        <AppText role="heading" variant="counter" color="muted" isCentered style={styles.divider}>
          {row.dayLabel}
        </AppText>
      )}
      <MessageContent {...row} />
      {caption !== null && (
        <AppText variant="counter" color="muted" style={row.isOwn && styles.ownCaption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.xs },
  groupStart: { paddingTop: spacing.sm },
  divider: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  ownCaption: { alignSelf: "flex-end" },
});
