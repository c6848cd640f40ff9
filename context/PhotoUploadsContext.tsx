import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import { createContext, use, useEffect, useState, type PropsWithChildren } from "react";
import { uploadPhoto } from "../networking/photos";
import { clearPhotoCache, deleteCachedPhoto } from "../util/photos/clearPhotoCache";
import { createPreview } from "../util/photos/createPreview";
import { recoverPickedPhotos } from "../util/photos/photoPicker";
import { createUploadQueue, type UploadQueue } from "../util/photos/uploadQueue";
import { showErrorToast, showToast } from "../util/toasts";
import { useServices } from "./ServicesContext";
import { useAccount } from "./SessionContext";

const PhotoUploadsContext = createContext<UploadQueue | null>(null);

async function resumeInterruptedPick(queue: UploadQueue): Promise<void> {
  const pick = await recoverPickedPhotos();
  // With nothing to resume, any cached file is left over from an earlier launch.
  if (pick === null) return clearPhotoCache();
  queue.addUploads(pick.profileId, pick.files);
  showToast("We're adding your photo to your profile.", "info");
}

/** Holds one account's uploads above the navigator, so that they outlive the screen. */
export function PhotoUploadsProvider({ children }: PropsWithChildren) {
  const { backend } = useServices();
  const photos = useAccount().profile?.photos;
  const [queue] = useState(() =>
    createUploadQueue({
      createId: randomUUID,
      createPreview,
      releaseFile: (file) => deleteCachedPhoto(file.uri),
      sendUpload: (upload, options) => uploadPhoto(backend, upload, options),
      onUnobservedError: () =>
        showToast("A photo wasn't added. Edit your profile to see why.", "error"),
    }),
  );

  useEffect(() => {
    if (photos) queue.confirmUploads(photos.map((photo) => photo.uploadId));
  }, [queue, photos]);

  useEffect(() => {
    resumeInterruptedPick(queue).catch(showErrorToast);
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) queue.retryFailedUploads();
    });
    return () => {
      unsubscribe();
      queue.cancelAllUploads();
    };
  }, [queue]);

  return <PhotoUploadsContext value={queue}>{children}</PhotoUploadsContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = use(PhotoUploadsContext);
  if (queue === null) throw new Error("useUploadQueue requires a PhotoUploadsProvider");
  return queue;
}
