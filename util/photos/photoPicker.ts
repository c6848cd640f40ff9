import * as ImagePicker from "expo-image-picker";
import type { PickedFile } from "../../types/photoUpload";
import { readStoredValue, writeStoredValue } from "../deviceStorage";

export type PhotoSource = "library" | "camera";

const PROFILE_ID_KEY = "pickerProfileId";

/**
 * With any other values the picker re-encodes the file, which removes the camera's metadata. The
 * iOS in-app camera re-encodes regardless, so its photos always go to review.
 */
const ORIGINAL_FILE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

/** The library needs no permission, because the system's picker runs outside the app. */
export async function requestSourcePermission(source: PhotoSource): Promise<boolean> {
  return source === "library" || (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

function launchPicker(source: PhotoSource, maxCount: number) {
  if (source === "camera") {
    const cameraType = ImagePicker.CameraType.front;
    return ImagePicker.launchCameraAsync({ ...ORIGINAL_FILE_OPTIONS, cameraType });
  }
  return ImagePicker.launchImageLibraryAsync({
    ...ORIGINAL_FILE_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
}

/** Opens the system's picker. Resolves to no files if the member cancels. */
export async function pickPhotos(
  source: PhotoSource,
  profileId: string,
  maxCount: number,
): Promise<PickedFile[]> {
  await writeStoredValue(PROFILE_ID_KEY, profileId);
  return (await launchPicker(source, maxCount)).assets ?? [];
}

/** Returns the result of a picker that was open when Android killed the app, if there is one. */
export async function recoverPickedPhotos() {
  const result = await ImagePicker.getPendingResultAsync();
  if (result === null) return null;
  if ("code" in result) throw new Error(`The picker failed with ${result.code}: ${result.message}`);
  const profileId = await readStoredValue<string>(PROFILE_ID_KEY);
  return result.canceled || profileId === null ? null : { profileId, files: result.assets };
}
