import { File } from "expo-file-system";
import type { FileRequest, FileResponse } from "../types/photoUpload";

/** Streams the file from disk, so its bytes never enter JavaScript memory. */
export function postFile({
  url,
  fileUri,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<FileResponse> {
  return new File(fileUri).upload(url, {
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
