import type { UploadParameters } from "../domain/contract/photos";
import type { ErrorCode } from "../domain/errors";

export interface PickedFile {
  uri: string;
  /** In bytes. Some pickers do not report it. */
  fileSize?: number;
}

export type UploadState =
  | { type: "queued" }
  | { type: "sending"; progress: number }
  /** The server accepted the file, but the profile's listener has not delivered the photo yet. */
  | { type: "sent" }
  /** The photo is on the profile. The upload is kept for its preview. */
  | { type: "confirmed" }
  /** A retry can succeed. */
  | { type: "failed"; errorCode: ErrorCode }
  /** A retry would be refused again. */
  | { type: "refused"; errorCode: ErrorCode };

export interface PhotoUpload extends UploadParameters {
  file: PickedFile;
  previewUri: string | null;
  state: UploadState;
}

export interface TransferOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

export interface FileRequest extends TransferOptions {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
}

export interface FileResponse {
  status: number;
  body: string;
}
