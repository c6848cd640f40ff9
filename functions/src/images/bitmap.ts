import sharp, { type Sharp } from "sharp";

/** Upright 8-bit RGB pixels without alpha. */
export interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

/** The long side of the largest published copy. */
const FULL_SIDE_PIXELS = 2048;

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Renders `image` with no side longer than `maxSide`. */
export async function renderBitmap(image: Sharp, maxSide = FULL_SIDE_PIXELS): Promise<Bitmap> {
  const { data, info } = await image
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
