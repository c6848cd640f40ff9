import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import type { ReportCase } from "../../domain/moderation";
import { useDecisionForm, type CaseAction } from "../../hooks/moderation/useDecisionForm";
import { showToast } from "../../util/toasts";
import Button from "../kit/Button";
import DecisionSheet from "./DecisionSheet";

interface CaseActionsProps {
  reportCase: ReportCase;
  onSelectSubmission: (index: number) => void;
}

export default function CaseActions({ reportCase, onSelectSubmission }: CaseActionsProps) {
  const { submission, requiredSubmissionCount, liftableAction } = reportCase;
  const navigation = useNavigation();
  const [action, setAction] = useState<CaseAction | null>(null);
  // The form outlives its sheet, so that closing the sheet to reread the case keeps the note.
  const form = useDecisionForm(reportCase, () => {
    showToast("Decision saved.");
    if (navigation.isFocused()) navigation.goBack();
  });
  const isOpen = reportCase.action === null;
  // One decision closes every submission, so the moderator pages through them first.
  const hasNextSubmission = submission.index + 1 < requiredSubmissionCount;

  function closeSheet() {
    form.clearError();
    setAction(null);
  }

  return (
    <View style={styles.row}>
      {isOpen && hasNextSubmission && (
        <Button
          label="Read the next report"
          onPress={() => onSelectSubmission(submission.index + 1)}
          style={styles.button}
        />
      )}
      {isOpen && !hasNextSubmission && (
        <>
          <Button
            label="Dismiss"
            variant="secondary"
            onPress={() => setAction("dismiss")}
            style={styles.button}
          />
          <Button label="Take action" onPress={() => setAction("warn")} style={styles.button} />
        </>
      )}
      {liftableAction && (
        <Button
          label={liftableAction === "ban" ? "Lift ban" : "Lift suspension"}
          variant="secondary"
          onPress={() => setAction("lift")}
          style={styles.button}
        />
      )}
      {action && (
        <DecisionSheet
          form={form}
          action={action}
          onChangeAction={setAction}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
  },
  button: { flex: 1 },
});
