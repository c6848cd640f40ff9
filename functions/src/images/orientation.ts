import ExifReader from "exifreader";
import sharp, { type Sharp } from "sharp";
import { z } from "zod";
import { parsePrimaryProperties } from "./containers/heif";

export const UPRIGHT_ORIENTATION = 1;
const orientationSchema = z.number().int().min(1).max(8);

/** Rotates and mirrors `image` as the EXIF value `orientation` specifies. */
export async function applyOrientation(image: Sharp, orientation: number): Promise<Sharp> {
  const tagged = await image.withMetadata({ orientation }).tiff({ compression: "none" }).toBuffer();
  return sharp(tagged, { autoOrient: true });
}

/**
 * Returns the orientation that remains to be applied after libheif has decoded `file`. Some phones
 * record it in EXIF alone, which libheif ignores. A converter's EXIF may be stale, so EXIF counts
 * only for a grid of tiles, as phones write. A grid has no `hvcC` property of its own.
 */
export function readUnappliedOrientation(file: Buffer): number {
  const propertyTypes = parsePrimaryProperties(file).map(({ type }) => type);
  const hasTransform = propertyTypes.includes("irot") || propertyTypes.includes("imir");
  if (hasTransform || propertyTypes.includes("hvcC")) return UPRIGHT_ORIENTATION;
  try {
    const { exif } = ExifReader.load(file, { expanded: true, includeTags: { exif: true } });
    return orientationSchema.parse(exif?.Orientation?.value);
  } catch {
    // The picture is still usable if its EXIF is missing or malformed.
    return UPRIGHT_ORIENTATION;
  }
}
