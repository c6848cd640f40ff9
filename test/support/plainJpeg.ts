import sharp from "sharp";
import { MIN_PHOTO_SIDE_PIXELS } from "../../domain/limits";

/** Returns the smallest JPEG that an upload accepts. */
export function createPlainJpeg() {
  const size = { width: MIN_PHOTO_SIDE_PIXELS, height: MIN_PHOTO_SIDE_PIXELS };
  return sharp({ create: { ...size, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
}
