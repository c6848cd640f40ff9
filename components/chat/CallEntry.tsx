import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { CallSummary } from "../../domain/documents/message";
import { formatCallSummary } from "../../util/chat/labels";
import AppText from "../kit/AppText";
import Icon from "../kit/Icon";

interface CallEntryProps {
  call: CallSummary;
  isCaller: boolean;
}

export default function CallEntry({ call, isCaller }: CallEntryProps) {
  const isMissed = call.outcome === "missed" && !isCaller;
  return (
    <View style={[styles.entry, { alignSelf: isCaller ? "flex-end" : "flex-start" }]}>
      <Icon
        name={call.outcome === "ended" ? "videocam" : "videocam-off"}
        color={isMissed ? "danger" : "accent"}
      />
      <AppText variant="label" color={isMissed ? "danger" : "text"} style={styles.label}>
        {formatCallSummary(call, isCaller)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  label: { flexShrink: 1 },
});
