import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { colors } from "../../constants/theme";
import type { PhotoSummary } from "../../domain/photos";
import { useCallableMutation } from "../../hooks/useCallable";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Notice from "../kit/Notice";
import Sheet from "../kit/Sheet";

interface MovePhotoSheetProps {
  photos: PhotoSummary[];
  photoId: string;
  onClose: () => void;
}

export default function MovePhotoSheet({ photos, photoId, onClose }: MovePhotoSheetProps) {
  // Read once: the listener delivers the new order before the sheet closes.
  const [index] = useState(() => photos.findIndex(({ id }) => id === photoId));
  const { mutate, variables, isPending, error } = useCallableMutation("movePhoto", {
    onSuccess: onClose,
    meta: { isErrorShownInline: true },
  });
  const moves = [
    { label: "Move to first", icon: "star-outline", position: 0, isOffered: index > 0 },
    { label: "Move earlier", icon: "arrow-back", position: index - 1, isOffered: index > 1 },
    {
      label: "Move later",
      icon: "arrow-forward",
      position: index + 1,
      isOffered: index < photos.length - 1,
    },
  ] as const;

  return (
    <Sheet
      title={`Move photo ${index + 1}`}
      description="Your first approved photo is the one on your card."
      onClose={onClose}
    >
      {moves
        .filter((move) => move.isOffered)
        .map(({ label, icon, position }) => (
          <ListRow
            key={label}
            label={label}
            icon={icon}
            disabled={isPending}
            accessory={
              isPending &&
              variables.position === position && (
                <ActivityIndicator aria-label="Moving" color={colors.accent} />
              )
            }
            onPress={() => mutate({ photoId, position })}
          />
        ))}
      {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
