import { getErrorCode, type ErrorCode } from "../../domain/errors";
import { MAX_PHOTO_BYTES } from "../../domain/limits";
import { MINUTE_MS } from "../../domain/time";
import type {
  PhotoUpload,
  PickedFile,
  TransferOptions,
  UploadState,
} from "../../types/photoUpload";

/** A transfer that makes no progress for this long fails, however long the whole upload takes. */
export const STALL_TIMEOUT_MS = MINUTE_MS;
const RETRYABLE_ERROR_CODES: ErrorCode[] = ["unreachable", "internal"];

interface UploadQueueOptions {
  createId: () => string;
  /** Resolves to null if this device cannot decode the file. */
  createPreview: (file: PickedFile) => Promise<string | null>;
  sendUpload: (upload: PhotoUpload, options: TransferOptions) => Promise<void>;
  /** Called once for each file, when it will not be sent again. */
  releaseFile: (file: PickedFile) => void;
  /** Called if a transfer ends in an error while no screen is subscribed to show it. */
  onUnobservedError: () => void;
}

function getInitialState({ fileSize = 0 }: PickedFile): UploadState {
  if (fileSize > MAX_PHOTO_BYTES) return { type: "refused", errorCode: "photo_too_large" };
  return { type: "queued" };
}

function getErrorState(error: unknown): UploadState {
  const errorCode = getErrorCode(error);
  return { type: RETRYABLE_ERROR_CODES.includes(errorCode) ? "failed" : "refused", errorCode };
}

export function isUploadUnfinished({ state }: PhotoUpload): boolean {
  return state.type !== "confirmed" && state.type !== "refused";
}

/** Sends one upload at a time, so that photos reach the profile in the order they were picked. */
export function createUploadQueue(options: UploadQueueOptions) {
  const { createId, createPreview, sendUpload, releaseFile, onUnobservedError } = options;
  let uploads: PhotoUpload[] = [];
  let transfer: { uploadId: string; controller: AbortController } | null = null;
  const listeners = new Set<() => void>();
  const retainedFiles = new Set<PickedFile>();

  function releaseUnusedFiles() {
    for (const file of retainedFiles) {
      if (uploads.some((upload) => upload.file === file && isUploadUnfinished(upload))) continue;
      retainedFiles.delete(file);
      releaseFile(file);
    }
  }

  function setUploads(nextUploads: PhotoUpload[]) {
    uploads = nextUploads;
    listeners.forEach((listener) => listener());
    const queuedUpload = uploads.find(({ state }) => state.type === "queued");
    if (queuedUpload && transfer === null) void runTransfer(queuedUpload);
    releaseUnusedFiles();
  }

  function updateUploads(isTarget: (upload: PhotoUpload) => boolean, fields: Partial<PhotoUpload>) {
    setUploads(uploads.map((upload) => (isTarget(upload) ? { ...upload, ...fields } : upload)));
  }

  /** "confirmed" is final: the listener can deliver a photo before its request has settled. */
  function setUploadState(uploadId: string, state: UploadState) {
    updateUploads((upload) => upload.uploadId === uploadId && upload.state.type !== "confirmed", {
      state,
    });
  }

  async function runTransfer(upload: PhotoUpload) {
    const { uploadId } = upload;
    const controller = new AbortController();
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    function handleProgress(progress: number) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
      setUploadState(uploadId, { type: "sending", progress });
    }

    transfer = { uploadId, controller };
    handleProgress(0);
    const finalState = await sendUpload(upload, {
      signal: controller.signal,
      onProgress: handleProgress,
    }).then((): UploadState => ({ type: "sent" }), getErrorState);
    clearTimeout(stallTimer);
    transfer = null;
    setUploadState(uploadId, finalState);

    // A cancelled or confirmed upload does not take `finalState`.
    const hasError =
      finalState.type !== "sent" && uploads.some(({ state }) => state === finalState);
    if (hasError && listeners.size === 0) onUnobservedError();
  }

  /** Sequential, because each preview decodes a full-size photo. */
  async function attachPreviews(addedUploads: PhotoUpload[]) {
    for (const { uploadId, file, state } of addedUploads) {
      if (state.type === "refused") continue;
      const previewUri = await createPreview(file);
      updateUploads((upload) => upload.uploadId === uploadId, { previewUri });
    }
  }

  /** Queues `files` for `profileId`, and discards the refusals of earlier picks. */
  function addUploads(profileId: string, files: PickedFile[]) {
    files.forEach((file) => retainedFiles.add(file));
    const addedUploads = files.map((file) => ({
      profileId,
      uploadId: createId(),
      file,
      previewUri: null,
      state: getInitialState(file),
    }));
    setUploads([...uploads.filter(({ state }) => state.type !== "refused"), ...addedUploads]);
    void attachPreviews(addedUploads);
  }

  return {
    addUploads,
    getUploads: () => uploads,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    confirmUploads: (uploadIds: string[]) =>
      updateUploads(({ uploadId }) => uploadIds.includes(uploadId), {
        state: { type: "confirmed" },
      }),
    retryFailedUploads: () =>
      updateUploads(({ state }) => state.type === "failed", { state: { type: "queued" } }),
    cancelUpload: (uploadId: string) => {
      if (transfer?.uploadId === uploadId) transfer.controller.abort();
      setUploads(uploads.filter((upload) => upload.uploadId !== uploadId));
    },
    cancelAllUploads: () => {
      transfer?.controller.abort();
      setUploads([]);
    },
  };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
