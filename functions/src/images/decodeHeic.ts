import sharp from "sharp";
import { type Bitmap, openBitmap, renderBitmap } from "./bitmap";
import { readHeifDimensions } from "./containers/heif";
import { applyOrientation, readUnappliedOrientation, UPRIGHT_ORIENTATION } from "./orientation";

function countPixels({ width, height }: { width: number; height: number }): number {
  return width * height;
}

/** Decodes with libheif, because sharp's prebuilt binaries have no HEVC decoder. */
export async function decodeHeic(file: Buffer): Promise<Bitmap> {
  const { default: decode } = await import("heic-decode");
  const validatedPixelCount = countPixels(readHeifDimensions(file));
  const images = await decode.all({ buffer: file });
  try {
    // heic-decode does not say which image is the primary one, the only one that was validated.
    const [image] = images
      .filter((candidate) => countPixels(candidate) <= validatedPixelCount)
      .sort((left, right) => countPixels(right) - countPixels(left));
    if (!image) throw new Error(`No image in the HEIC has at most ${validatedPixelCount} pixels`);
    const { data, width, height } = await image.decode();
    const bitmap = await renderBitmap(sharp(data, { raw: { width, height, channels: 4 } }));
    const orientation = readUnappliedOrientation(file);
    if (orientation === UPRIGHT_ORIENTATION) return bitmap;
    return await renderBitmap(await applyOrientation(openBitmap(bitmap), orientation));
  } finally {
    images.dispose();
  }
}
