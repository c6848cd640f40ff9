import { readFile } from "node:fs/promises";
import { checkPhoto } from "../../adapters/server/photoChecker/checkPhoto";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { DaylitError } from "../../domain/errors";
import type { PhotoFinding } from "../../domain/photoFindings";
import { getPhotoVerdict, type PhotoVerdict } from "../../domain/photos";
import { renderCopies, type RenderedPhoto } from "../../functions/src/images/renderCopies";
import { validateImage } from "../../functions/src/images/validateImage";

export interface LocalResult {
  verdict: PhotoVerdict | "refused";
  score: number | null;
  reasons: string[];
  findings: PhotoFinding[];
  copies?: RenderedPhoto["copies"];
}

function buildRefusal(reason: string): LocalResult {
  return { verdict: "refused", score: null, reasons: [reason], findings: [] };
}

/** Runs an upload's validation, check and stripping on `bytes`. */
export async function checkPhotoBytes(bytes: Uint8Array): Promise<LocalResult> {
  try {
    await validateImage(bytes);
    const [{ score, findings }, { copies }] = await Promise.all([
      checkPhoto(bytes),
      renderCopies(bytes),
    ]);
    const verdict = getPhotoVerdict(score);
    const reasons = findings
      .filter(({ severity }) => verdict === "approved" || severity !== "pass")
      .map(({ description }) => description);
    return { verdict, score, reasons, findings, copies };
  } catch (error) {
    if (error instanceof DaylitError) return buildRefusal(ERROR_MESSAGES[error.code]);
    throw error;
  }
}

/** As `checkPhotoBytes`. A path that cannot be read is refused, so that a batch carries on. */
export function checkLocalPhoto(filePath: string): Promise<LocalResult> {
  return readFile(filePath).then(checkPhotoBytes, (error: Error) => buildRefusal(error.message));
}
