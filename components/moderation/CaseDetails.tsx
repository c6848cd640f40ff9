import { StyleSheet, useWindowDimensions, View } from "react-native";
import { DELETED_USER_NAME } from "../../constants/reportLabels";
import { spacing } from "../../constants/theme";
import type { ReportCase } from "../../domain/moderation";
import AppText from "../kit/AppText";
import Section from "../kit/Section";
import AttachedMessages from "../safety/AttachedMessages";
import DecisionCard from "./DecisionCard";
import MemberRecordSection from "./MemberRecordSection";
import ProfileEvidence from "./ProfileEvidence";

const TWO_COLUMN_MIN_WIDTH = 800;

export default function CaseDetails({ reportCase }: { reportCase: ReportCase }) {
  const { submission, decisions, reportedRecord, reporterRecord } = reportCase;
  const isWide = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH;
  const columnStyle = [styles.sections, isWide && styles.column];

  return (
    <View style={[styles.sections, isWide && styles.columns]}>
      <View style={columnStyle}>
        {decisions.length > 0 && (
          <Section title="Decision">
            {decisions.map((decision) => (
              <DecisionCard key={decision.id} decision={decision} />
            ))}
          </Section>
        )}
        <Section title="Attached messages">
          {submission.messages.length === 0 ? (
            <AppText variant="help" color="muted">
              These two had no messages.
            </AppText>
          ) : (
            <AttachedMessages
              messages={submission.messages}
              reporterName="Reporter"
              reportedName={submission.profile?.displayName ?? DELETED_USER_NAME}
            />
          )}
        </Section>
      </View>
      <View style={columnStyle}>
        <ProfileEvidence {...submission} />
        {reportedRecord && <MemberRecordSection title="Their record" record={reportedRecord} />}
        <MemberRecordSection title="The reporter's record" record={reporterRecord} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  columns: { flexDirection: "row", gap: spacing.xxl },
  column: { flex: 1 },
});
