import { createHash } from "node:crypto";
import sharp from "sharp";
import { DaylitError } from "../../../domain/errors";
import { type Bitmap, renderBitmap } from "./bitmap";
import { decodeHeic } from "./decodeHeic";
import { convertToSrgb, readHeifProfile } from "./colorProfiles";
import { detectImageFormat, toBuffer } from "./imageFormat";

// Each upload is a different image, so the libvips operation cache would only hold memory.
sharp.cache(false);

/**
 * `PhotoChecker.check` takes a path, so the checker cannot hand its bitmap to `renderCopies`.
 * Keeping the latest result lets both use one decode.
 */
let latestDecode: { digest: string; bitmap: Promise<Bitmap> } | undefined;

// Some phones write JPEGs that decode completely but with a warning.
const INPUT_OPTIONS = { failOn: "error", autoOrient: true } as const;

function decodeWithoutProfile(file: Buffer): Promise<Bitmap> {
  return renderBitmap(sharp(file, { ...INPUT_OPTIONS, ignoreIcc: true }));
}

async function decodeToSrgb(file: Buffer): Promise<Bitmap> {
  const format = detectImageFormat(file);
  if (format === "heic" || format === "avif") {
    const bitmap = await (format === "heic" ? decodeHeic(file) : decodeWithoutProfile(file));
    return convertToSrgb(bitmap, await readHeifProfile(file));
  }
  const image = sharp(file, INPUT_OPTIONS);
  const { space, icc } = await image.metadata();
  if (space !== "srgb") return renderBitmap(image);
  // sharp would apply the profile before resizing, which takes longer than the decode itself.
  return convertToSrgb(await decodeWithoutProfile(file), icc);
}

async function decodeFile(file: Buffer): Promise<Bitmap> {
  try {
    return await decodeToSrgb(file);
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
