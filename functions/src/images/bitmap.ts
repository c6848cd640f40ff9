import sharp, { type Sharp } from "sharp";

/** Upright 8-bit sRGB pixels without alpha. */
export interface Bitmap {
  pixels: Buffer;
  width: number;
  height: number;
}

const MAX_SIDE_PIXELS = 2048;

export function openBitmap({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** Runs `image` at the size of the largest published copy. sharp applies any ICC profile. */
export async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
