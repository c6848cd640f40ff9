import * as z from "zod";
import { applyTimeout } from "../../../domain/applyTimeout";
import { getErrorCode } from "../../../domain/errors";
import type { PhotoCheckResult } from "../../../domain/photoFindings";
import { PHOTO_SIZES } from "../../../domain/photos";
import type { Dependencies } from "../dependencies";
import { getCopyPath, getOriginalPath } from "./photoPaths";
import { readMedia } from "./readMedia";
import { MEDIA_TIMEOUT_MS } from "./timeouts";

export type CheckOutcome =
  { type: "scored"; result: PhotoCheckResult; perceptualHash: string } | { type: "unreadable" };

const scoreSchema = z.number().min(0).max(1);

/**
 * Scores the original of `photoId` and stores its stripped copies. Rejects if the checker or the
 * media store is unavailable, or if the checker returns no valid score.
 */
export async function processOriginal(
  { photoChecker, mediaStore }: Dependencies,
  photoId: string,
  checkerTimeoutMs: number,
): Promise<CheckOutcome> {
  const { renderCopies } = await import("../images/renderCopies");
  const path = getOriginalPath(photoId);
  const checkPromise = applyTimeout(photoChecker.check(path), checkerTimeoutMs);
  const renderPromise = readMedia(mediaStore, path).then(renderCopies);
  // If one fails, the other must not still hold a decode when the next photo starts.
  await Promise.allSettled([checkPromise, renderPromise]);

  try {
    const { copies, perceptualHash } = await renderPromise;
    const result = await checkPromise;
    scoreSchema.parse(result.score);
    const writes = PHOTO_SIZES.map((size) =>
      mediaStore.put(getCopyPath(photoId, size), copies[size]),
    );
    await applyTimeout(Promise.all(writes), MEDIA_TIMEOUT_MS);
    return { type: "scored", result, perceptualHash };
  } catch (error) {
    if (getErrorCode(error) === "photo_damaged") return { type: "unreadable" };
    throw error;
  }
}
