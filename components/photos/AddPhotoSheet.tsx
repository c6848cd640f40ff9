import { Platform } from "react-native";
import { usePhotoPicker } from "../../hooks/photos/usePhotoPicker";
import { openSystemSettings } from "../../util/openSystemSettings";
import Button from "../kit/Button";
import ListRow from "../kit/ListRow";
import Notice from "../kit/Notice";
import Sheet from "../kit/Sheet";

interface AddPhotoSheetProps {
  maxCount: number;
  onClose: () => void;
}

/** Stays open under the system's picker, so that it can show a denial or an error. */
export default function AddPhotoSheet({ maxCount, onClose }: AddPhotoSheetProps) {
  const { openPicker, isPicking, isCameraDenied, isError } = usePhotoPicker(maxCount, onClose);
  return (
    <Sheet
      title="Add a photo"
      description="Originals from your phone's camera app, with your face in clear view, pass the check fastest."
      onClose={onClose}
    >
      <ListRow
        icon="images-outline"
        label="Choose from library"
        disabled={isPicking}
        onPress={() => openPicker("library")}
      />
      <ListRow
        icon="camera-outline"
        label="Take a photo"
        description={Platform.select({ ios: "A person checks these, so they take longer." })}
        disabled={isPicking}
        onPress={() => openPicker("camera")}
      />
      {isError && (
        <Notice tone="danger" title="We couldn't open that as a photo.">
          {"If it's stored in the cloud, check your connection. Otherwise try another."}
        </Notice>
      )}
      {isCameraDenied && (
        <>
          <Notice tone="waiting" icon="camera" title="Daylit can't use your camera.">
            Allow it in Settings, or choose a photo from your library.
          </Notice>
          <Button label="Open Settings" variant="secondary" onPress={openSystemSettings} />
        </>
      )}
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Sheet>
  );
}
