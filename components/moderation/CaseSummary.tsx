import { StyleSheet, View } from "react-native";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import { colors, radii, spacing } from "../../constants/theme";
import type { ReportCase } from "../../domain/moderation";
import { formatDateTime, formatNameAndAge } from "../../util/formatting";
import AppText from "../kit/AppText";
import IconButton from "../kit/IconButton";
import { cardStyles } from "./cardStyles";
import OutcomeTag from "./OutcomeTag";
import ReasonTag from "./ReasonTag";

interface CaseSummaryProps {
  reportCase: ReportCase;
  onSelectSubmission: (index: number) => void;
}

export default function CaseSummary({ reportCase, onSelectSubmission }: CaseSummaryProps) {
  const { submissionCount } = reportCase;
  const { index, profile, reason, notes, createdAtMs } = reportCase.submission;
  return (
    <View style={styles.summary}>
      {submissionCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Earlier report"
            isDisabled={index === 0}
            onPress={() => onSelectSubmission(index - 1)}
          />
          <AppText aria-live="polite" variant="label" isCentered style={styles.pagerLabel}>
            Report {index + 1} of {submissionCount} from this reporter
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Later report"
            isDisabled={index === submissionCount - 1}
            onPress={() => onSelectSubmission(index + 1)}
          />
        </View>
      )}
      <AppText role="heading" variant="headline">
        {profile ? formatNameAndAge(profile) : DELETED_USER_NAME}
      </AppText>
      <View style={cardStyles.wrappingRow}>
        <OutcomeTag {...reportCase} />
        <ReasonTag reason={reason} />
        <AppText variant="help" color="muted">
          {formatDateTime(createdAtMs)}
        </AppText>
      </View>
      {notes !== "" && (
        <View style={cardStyles.card}>
          <AppText variant="label" color="muted">
            {"Reporter's notes"}
          </AppText>
          <AppText selectable>{notes}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.field,
    backgroundColor: colors.nudgeTint,
  },
  pagerLabel: { flex: 1 },
});
