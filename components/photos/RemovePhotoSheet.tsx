import { useState } from "react";
import { getApprovedPhotoIds, type PhotoSummary } from "../../domain/photos";
import { useCallableMutation } from "../../hooks/useCallable";
import ConfirmSheet from "../kit/ConfirmSheet";

interface RemovePhotoSheetProps {
  photos: PhotoSummary[];
  photoId: string;
  onClose: () => void;
}

const DEFAULT_TEXTS = {
  title: "Remove this photo?",
  description: "It's deleted from Daylit, and stays on your phone.",
};
const LAST_APPROVED_TEXTS = {
  title: "Remove your only approved photo?",
  description:
    "Your profile will be hidden, and Discover will pause, until another photo is approved.",
};

export default function RemovePhotoSheet({ photos, photoId, onClose }: RemovePhotoSheetProps) {
  // Read once: the listener delivers the removal before the sheet closes.
  const [approvedIds] = useState(() => getApprovedPhotoIds(photos));
  const isLastApproved = approvedIds.length === 1 && approvedIds.includes(photoId);
  const { mutate, isPending, error } = useCallableMutation("removePhoto", {
    onSuccess: onClose,
    meta: { isErrorShownInline: true },
  });

  return (
    <ConfirmSheet
      {...(isLastApproved ? LAST_APPROVED_TEXTS : DEFAULT_TEXTS)}
      confirmLabel="Remove"
      cancelLabel="Keep it"
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ photoId })}
      onClose={onClose}
    />
  );
}
