import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { usePhotoDecision } from "../../hooks/photos/usePhotoDecision";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import RejectPhotoSheet from "./RejectPhotoSheet";

interface PhotoReviewActionsProps {
  photoId: string;
  /** Approve is disabled until this is true, so that no photo is approved unseen. */
  isPhotoShown: boolean;
  onDone: () => void;
}

export default function PhotoReviewActions({
  photoId,
  isPhotoShown,
  onDone,
}: PhotoReviewActionsProps) {
  const [isRejecting, setIsRejecting] = useState(false);
  const { mutate: approvePhoto, isPending, error } = usePhotoDecision("approvePhoto", onDone);

  return (
    <View style={styles.footer}>
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <View style={styles.buttons}>
        <Button
          label="Skip"
          variant="text"
          isDisabled={isPending}
          onPress={onDone}
          style={styles.skip}
        />
        <Button
          label="Reject"
          variant="dangerOutline"
          isDisabled={isPending}
          onPress={() => setIsRejecting(true)}
          style={styles.decision}
        />
        <Button
          label="Approve"
          isDisabled={!isPhotoShown}
          isLoading={isPending}
          onPress={() => approvePhoto({ photoId })}
          style={styles.decision}
        />
      </View>
      {isRejecting && (
        <RejectPhotoSheet
          action="rejectPhoto"
          photoId={photoId}
          onResolved={onDone}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
  skip: { paddingHorizontal: spacing.sm },
  decision: { flexGrow: 1, minWidth: 104, maxWidth: 208, paddingHorizontal: spacing.sm },
});
