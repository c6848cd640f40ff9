import { createHash } from "node:crypto";
import sharp from "sharp";
import { DaylitError } from "../../../domain/errors";
import { type Bitmap, renderBitmap } from "./bitmap";
import { decodeHeic } from "./decodeHeic";
import { convertHeifColors } from "./heifColor";
import { detectImageFormat, toBuffer } from "./imageFormat";

// Each upload is a different image, so the libvips operation cache would only hold memory.
sharp.cache(false);

/**
 * `PhotoChecker.check` takes a path, so the checker cannot hand its bitmap to `renderCopies`.
 * Keeping the latest result lets both use one decode.
 */
let latestDecode: { digest: string; bitmap: Promise<Bitmap> } | undefined;

function decodeWithSharp(file: Buffer): Promise<Bitmap> {
  // Some phones write JPEGs that decode completely but with a warning.
  return renderBitmap(sharp(file, { failOn: "error", autoOrient: true }));
}

async function decodeFile(file: Buffer): Promise<Bitmap> {
  const format = detectImageFormat(file);
  try {
    const bitmap = await (format === "heic" ? decodeHeic(file) : decodeWithSharp(file));
    const isHeif = format === "heic" || format === "avif";
    return isHeif ? await convertHeifColors(bitmap, file, format) : bitmap;
  } catch (error) {
    throw new DaylitError("photo_damaged", { cause: error });
  }
}

/** Decodes a file that passed `validateImage`. Throws `photo_damaged` if decoding fails. */
export function decodeImage(bytes: Uint8Array): Promise<Bitmap> {
  const digest = createHash("sha256").update(bytes).digest("hex");
  if (latestDecode?.digest !== digest)
    latestDecode = { digest, bitmap: decodeFile(toBuffer(bytes)) };
  return latestDecode.bitmap;
}
