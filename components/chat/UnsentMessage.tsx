import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { useOutbox } from "../../context/OutboxContext";
import type { ThreadRow } from "../../util/chat/threadRows";
import AppText from "../kit/AppText";
import ConfirmSheet from "../kit/ConfirmSheet";
import Icon from "../kit/Icon";
import Touchable from "../kit/Touchable";
import Bubble from "./Bubble";

interface UnsentMessageProps extends ThreadRow {
  isReadOnly: boolean;
}

/** A tap sends the message again, and a long press offers to delete it. */
export default function UnsentMessage({
  clientId,
  body,
  isGroupStart,
  isReadOnly,
}: UnsentMessageProps) {
  const outbox = useOutbox();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => (isReadOnly ? setIsDeleteOpen(true) : outbox.retryMessage(clientId))}
        onLongPress={() => setIsDeleteOpen(true)}
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={() => setIsDeleteOpen(true)}
      >
        <Bubble body={body} variant="unsent" isGroupStart={isGroupStart} />
        <View style={styles.status}>
          <Icon name="alert-circle" size={16} color="danger" />
          <AppText variant="help" color="danger" style={styles.label}>
            {isReadOnly ? ERROR_MESSAGES.match_unavailable : "Not sent – tap to retry"}
          </AppText>
        </View>
      </Touchable>
      {isDeleteOpen && (
        <ConfirmSheet
          title="Delete this message?"
          description="We'll stop trying to send it."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => outbox.removeEntries((entry) => entry.clientId === clientId)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
