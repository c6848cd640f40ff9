import type { FileRequest, FileResponse } from "../types/photoUpload";

/** A browser has no file system, and its `fetch` reports no upload progress. */
export async function postFile({
  url,
  fileUri,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<FileResponse> {
  const blob = await (await fetch(fileUri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error("The upload request failed"));
    request.onabort = () => reject(new Error("The upload request was aborted"));
    signal.addEventListener("abort", () => request.abort());
    request.send(blob);
  });
}
