import { onDocumentCreated } from "firebase-functions/firestore";
import { UPLOAD_FUNCTION_NAME, type photosContract } from "../../../domain/contract/photos";
import { SECOND_MS } from "../../../domain/time";
import type { ServerModule } from "../serverModule";
import { checkPhoto, retryPhotoChecks } from "./checkPhoto";
import { createUploadEndpoint } from "./createUploadEndpoint";
import { approvePhoto, rejectPhoto, takeDownPhoto } from "./decidePhoto";
import { movePhoto, removePhoto } from "./editPhotos";
import { cleanUpPhotoFiles } from "./fileCleanup";
import { getOwnPhotos } from "./getOwnPhotos";
import { countPhotoQueue, getPhotoQueue } from "./photoQueue";
import { ATTEMPT_TIMEOUT_MS, RETRY_JOB_TIMEOUT_MS } from "./timeouts";

/** One decode per instance: it fits a photo at the pixel limit, and a crash affects no other. */
const CHECK_RESOURCES = { memory: "4GiB", cpu: 2, concurrency: 1 } as const;

export const photosModule: ServerModule<typeof photosContract> = {
  handlers: {
    getOwnPhotos,
    movePhoto,
    removePhoto,
    getPhotoQueue,
    countPhotoQueue,
    approvePhoto,
    rejectPhoto,
    takeDownPhoto,
  },
  jobs: {
    retryPhotoChecks: {
      options: {
        ...CHECK_RESOURCES,
        schedule: "every 1 minutes",
        timeoutSeconds: RETRY_JOB_TIMEOUT_MS / SECOND_MS,
      },
      run: retryPhotoChecks,
    },
    cleanUpPhotoFiles: {
      options: { schedule: "every 5 minutes", timeoutSeconds: 240 },
      run: cleanUpPhotoFiles,
    },
  },
  createTriggers: (getDependencies) => ({
    [UPLOAD_FUNCTION_NAME]: createUploadEndpoint(getDependencies),
    checkPhoto: onDocumentCreated(
      {
        ...CHECK_RESOURCES,
        document: "photos/{photoId}",
        timeoutSeconds: ATTEMPT_TIMEOUT_MS / SECOND_MS,
      },
      ({ params }) => checkPhoto(getDependencies(), params.photoId),
    ),
  }),
};
