import type { MediaStore } from "../interfaces";
import { MEDIA_TIMEOUT_MS } from "./timeouts";

/** Downloads the file at `path` through its private URL, since `MediaStore` has no read method. */
export async function readMedia(mediaStore: MediaStore, path: string): Promise<Uint8Array> {
  const url = await mediaStore.getUrl(path);
  const response = await fetch(url, { signal: AbortSignal.timeout(MEDIA_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Reading "${path}" failed with HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
