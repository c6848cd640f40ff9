import { useMutation } from "@tanstack/react-query";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useUploadQueue } from "../../context/PhotoUploadsContext";
import { useActiveProfile } from "../../context/SessionContext";
import {
  pickPhotos,
  requestSourcePermission,
  type PhotoSource,
} from "../../util/photos/photoPicker";
import { showToast } from "../../util/toasts";

/** Picks up to `maxCount` photos for the active profile, queues them and calls `onPicked`. */
export function usePhotoPicker(maxCount: number, onPicked: () => void) {
  const profileId = useActiveProfile().id;
  const queue = useUploadQueue();

  async function pickAndQueuePhotos(source: PhotoSource) {
    if (!(await requestSourcePermission(source))) return "denied";
    const files = await pickPhotos(source, profileId, maxCount);
    if (files.length === 0) return "cancelled";

    // Older Android pickers and browsers ignore the selection limit.
    queue.addUploads(profileId, files.slice(0, maxCount));
    if (files.length > maxCount) showToast(ERROR_MESSAGES.too_many_photos, "info");
    onPicked();
    return "picked";
  }

  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: pickAndQueuePhotos,
    meta: { isErrorShownInline: true },
  });
  return { openPicker: mutate, isPicking: isPending, isCameraDenied: data === "denied", isError };
}
