import { Controller, useController } from "react-hook-form";
import { REASON_LABELS } from "../../constants/reportLabels";
import { MAX_REPORT_NOTES_LENGTH, MAX_SUSPENSION_DAYS } from "../../domain/limits";
import { REPORT_REASONS, SANCTION_ACTIONS } from "../../domain/reports";
import type { CaseAction, DecisionForm } from "../../hooks/moderation/useDecisionForm";
import { formatCount } from "../../util/formatting";
import AppText from "../kit/AppText";
import ChipGroup from "../kit/ChipGroup";
import ConfirmSheet from "../kit/ConfirmSheet";
import Field from "../kit/Field";
import Slider from "../kit/Slider";
import TextField from "../kit/TextField";

interface DecisionSheetProps {
  form: DecisionForm;
  action: CaseAction;
  onChangeAction: (action: CaseAction) => void;
  onClose: () => void;
}

const ACTION_LABELS = {
  dismiss: {
    name: "Dismiss",
    title: "Dismiss this report?",
    description: "The case closes with no sanction, and any hold that it caused ends.",
    confirmLabel: "Dismiss report",
  },
  warn: {
    name: "Warn",
    title: "Warn this member?",
    description: "They have to read the warning before they can carry on.",
    confirmLabel: "Send warning",
  },
  suspend: {
    name: "Suspend",
    title: "Suspend this member?",
    description: "Their profiles are hidden and they can't send anything until it ends.",
    confirmLabel: "Suspend member",
  },
  ban: {
    name: "Ban",
    title: "Ban this member?",
    description: "They lose access for good, even if they delete their account and rejoin.",
    confirmLabel: "Ban member",
  },
  lift: {
    name: "Lift",
    title: "Lift this sanction?",
    description: "It ends at once. Sanctions from other cases stay in force.",
    confirmLabel: "Lift sanction",
  },
} satisfies Record<CaseAction, object>;

export default function DecisionSheet({
  form,
  action,
  onChangeAction,
  onClose,
}: DecisionSheetProps) {
  const { control } = form;
  const { field: reason } = useController({ control, name: "reason" });
  const { field: dayCount } = useController({ control, name: "dayCount" });
  const { title, description, confirmLabel } = ACTION_LABELS[action];
  const isSanction = action !== "dismiss" && action !== "lift";

  return (
    <ConfirmSheet
      title={title}
      description={description}
      confirmLabel={confirmLabel}
      isDestructive={isSanction}
      isLoading={form.isSaving}
      error={form.error}
      onConfirm={() => form.submitForm(action)}
      onClose={onClose}
    >
      {isSanction && (
        <>
          <ChipGroup
            label="Action"
            values={SANCTION_ACTIONS}
            getLabel={(value) => ACTION_LABELS[value].name}
            selectedValues={[action]}
            onPress={onChangeAction}
          />
          {action === "suspend" && (
            <Field
              label="Length"
              accessory={<AppText variant="bodyBold">{formatCount(dayCount.value, "day")}</AppText>}
            >
              <Slider
                min={1}
                max={MAX_SUSPENSION_DAYS}
                upper={{ label: "Days", value: dayCount.value, onChange: dayCount.onChange }}
              />
            </Field>
          )}
          <ChipGroup
            label="Reason they'll see"
            values={REPORT_REASONS}
            getLabel={(value) => REASON_LABELS[value].name}
            selectedValues={[reason.value]}
            onPress={reason.onChange}
          />
        </>
      )}
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            label="Why? Only moderators see this"
            multiline
            characterLimit={MAX_REPORT_NOTES_LENGTH}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </ConfirmSheet>
  );
}
