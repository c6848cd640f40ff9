import { SECOND_MS } from "../../../domain/time";
import type { MediaStore } from "../interfaces";

const TIMEOUT_MS = 30 * SECOND_MS;

/** Downloads the file at `path` through its private URL, since `MediaStore` has no read method. */
export async function readMedia(mediaStore: MediaStore, path: string): Promise<Uint8Array> {
  const url = await mediaStore.getUrl(path);
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Reading "${path}" failed with HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
