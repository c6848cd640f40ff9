import { StyleSheet, View } from "react-native";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import Notice from "../../components/kit/Notice";
import RadioRow from "../../components/kit/RadioRow";
import Screen from "../../components/kit/Screen";
import TextField from "../../components/kit/TextField";
import UnsavedChangesGuard from "../../components/profile/UnsavedChangesGuard";
import ReportPreview from "../../components/safety/ReportPreview";
import ReportSent from "../../components/safety/ReportSent";
import { REASON_LABELS } from "../../constants/reportLabels";
import { spacing } from "../../constants/theme";
import { MAX_REPORT_NOTES_LENGTH, REPORT_MESSAGE_COUNT } from "../../domain/limits";
import { REPORT_REASONS } from "../../domain/reports";
import { useReportForm } from "../../hooks/safety/useReportForm";
import type { ScreenProps } from "../../types/navigation";

export default function ReportScreen({ route }: ScreenProps<"Report">) {
  const { profileId, displayName, matchId } = route.params;
  const form = useReportForm(profileId);
  if (form.result) return <ReportSent target={route.params} canBlock={form.result.canBlock} />;

  // The reasons can be scrolled out of view, so their error is shown beside the button.
  const footer = (
    <>
      {form.reasonError !== undefined && <Notice tone="danger">{form.reasonError}</Notice>}
      <Button label="Send report" isLoading={form.isSending} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen title={`Report ${displayName}`} footer={footer}>
      <View>
        <AppText role="heading" variant="headline" color="accent">
          What happened?
        </AppText>
        <AppText color="muted">{"We won't tell them who reported them."}</AppText>
      </View>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            icon={REASON_LABELS[reason].icon}
            label={REASON_LABELS[reason].name}
            description={REASON_LABELS[reason].description}
            isSelected={form.reason === reason}
            onPress={() => form.changeReason(reason)}
          />
        ))}
      </View>
      <TextField
        label="Notes (optional)"
        placeholder="Anything that helps us understand"
        multiline
        characterLimit={MAX_REPORT_NOTES_LENGTH}
        value={form.notes}
        error={form.notesError}
        onChangeText={form.changeNotes}
      />
      <Notice icon="attach-outline">
        We attach a copy of their profile and photos, and your last {REPORT_MESSAGE_COUNT} messages
        together if you have any.
      </Notice>
      {matchId !== undefined && <ReportPreview matchId={matchId} displayName={displayName} />}
      <UnsavedChangesGuard isActive={form.notes !== ""} onDiscard={() => form.changeNotes("")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
