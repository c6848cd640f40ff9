import { useSyncExternalStore } from "react";
import { useUploadQueue } from "../../context/PhotoUploadsContext";
import { useActiveProfile } from "../../context/SessionContext";
import { MAX_PHOTOS_PER_PROFILE } from "../../domain/limits";
import { isUploadUnfinished } from "../../util/photos/uploadQueue";
import { useOwnPhotos } from "./useOwnPhotos";

/** Combines the active profile's live photo summaries with its uploads and their image URLs. */
export function usePhotoEditor() {
  const profile = useActiveProfile();
  const queue = useUploadQueue();
  const ownPhotos = useOwnPhotos();
  const uploads = useSyncExternalStore(queue.subscribe, queue.getUploads).filter(
    (upload) => upload.profileId === profile.id,
  );

  const photos = profile.photos.map((photo) => {
    const upload = uploads.find(({ uploadId }) => uploadId === photo.uploadId);
    const copy = ownPhotos.data?.find(({ id }) => id === photo.id);
    return { ...photo, url: upload?.previewUri ?? copy?.cardUrl ?? null };
  });
  const unfinishedUploads = uploads
    .filter(isUploadUnfinished)
    // The queue confirms an upload one render after its photo arrives.
    .filter(({ uploadId }) => !photos.some((photo) => photo.uploadId === uploadId));

  return {
    photos,
    uploads,
    unfinishedUploads,
    freeSlotCount: Math.max(0, MAX_PHOTOS_PER_PROFILE - photos.length - unfinishedUploads.length),
    hasUrlError: ownPhotos.isError && ownPhotos.data === undefined,
    refetchUrls: () => void ownPhotos.refetch(),
    cancelUpload: queue.cancelUpload,
    retryFailedUploads: queue.retryFailedUploads,
  };
}
