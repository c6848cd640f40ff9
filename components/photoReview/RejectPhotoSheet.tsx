import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { REJECT_REASON_LABELS } from "../../constants/photoTexts";
import { spacing } from "../../constants/theme";
import { MODERATOR_REJECT_REASONS, type ModeratorRejectReason } from "../../domain/photos";
import { usePhotoDecision } from "../../hooks/photos/usePhotoDecision";
import ConfirmSheet from "../kit/ConfirmSheet";
import Notice from "../kit/Notice";
import RadioRow from "../kit/RadioRow";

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
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate, isPending, error } = usePhotoDecision(action, onResolved);

  function submitRejection() {
    setIsSubmitted(true);
    if (reason !== null) mutate({ photoId, reason });
  }

  return (
    <ConfirmSheet
      {...TEXTS[action]}
      description="The member is told the reason and what to try."
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={submitRejection}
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
      {isSubmitted && reason === null && <Notice tone="danger">Choose a reason first.</Notice>}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
