import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import { spacing } from "../../constants/theme";
import type { QueuedReport } from "../../domain/moderation";
import { formatCount, formatDuration } from "../../util/formatting";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";
import Touchable from "../kit/Touchable";
import { cardStyles } from "./cardStyles";
import ReasonTag from "./ReasonTag";

interface QueuedReportRowProps {
  report: QueuedReport;
  nowMs: number;
}

export default function QueuedReportRow({ report, nowMs }: QueuedReportRowProps) {
  const navigation = useNavigation();
  const details = [
    `Waiting ${formatDuration(nowMs - report.createdAtMs)}`,
    report.messageCount > 0 && formatCount(report.messageCount, "message"),
    report.submissionCount > 1 && formatCount(report.submissionCount, "report"),
  ].filter(Boolean);

  return (
    <Touchable
      onPress={() => navigation.navigate("ReportCase", { reportId: report.id })}
      style={[cardStyles.card, styles.row]}
    >
      <Avatar url={report.avatarUrl ?? undefined} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyBold" numberOfLines={1} style={styles.name}>
            {report.displayName ?? DELETED_USER_NAME}
          </AppText>
          <ReasonTag reason={report.reason} />
        </View>
        {report.notes !== "" && (
          <AppText variant="help" numberOfLines={2}>
            {report.notes}
          </AppText>
        )}
        <AppText variant="help" color="muted">
          {details.join(" · ")}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, justifyContent: "center", gap: spacing.xs },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
