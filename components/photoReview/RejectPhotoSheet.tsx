import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { REJECT_REASON_LABELS } from "../../constants/photoTexts";
import { spacing } from "../../constants/theme";
import { MODERATOR_REJECT_REASONS, type ModeratorRejectReason } from "../../domain/photos";
import { usePhotoDecision } from "../../hooks/photos/usePhotoDecision";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import RadioRow from "../kit/RadioRow";
import Sheet from "../kit/Sheet";

const TEXTS = {
  rejectPhoto: { title: "Why reject this photo?", confirmLabel: "Reject photo" },
  takeDownPhoto: { title: "Why take this photo down?", confirmLabel: "Take down photo" },
};

interface RejectPhotoSheetProps {
  /** "rejectPhoto" for a photo in review, "takeDownPhoto" for an approved one. */
  action: keyof typeof TEXTS;
  photoId: string;
  onResolved: () => void;
  onClose: () => void;
}

export default function RejectPhotoSheet({
  action,
  photoId,
  onResolved,
  onClose,
}: RejectPhotoSheetProps) {
  const [reason, setReason] = useState<ModeratorRejectReason | null>(null);
  const { mutate, isPending, error } = usePhotoDecision(action, onResolved);
  const { title, confirmLabel } = TEXTS[action];

  return (
    <Sheet
      title={title}
      description="The member is told the reason and what to try."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {MODERATOR_REJECT_REASONS.map((option) => (
          <RadioRow
            key={option}
            label={REJECT_REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <Button
        label={confirmLabel}
        variant="danger"
        isDisabled={reason === null}
        isLoading={isPending}
        onPress={() => reason && mutate({ photoId, reason })}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
