import type { Bitmap } from "../../../../functions/src/images/bitmap";
import { decodeImage } from "../../../../functions/src/images/decodeImage";
import { type ImageFormat, toBuffer } from "../../../../functions/src/images/imageFormat";
import { validateImage } from "../../../../functions/src/images/validateImage";
import { type PhotoMetadata, readMetadata } from "./metadata";

/** An upload, read once for all signals. */
export interface Photo {
  file: Buffer;
  format: ImageFormat;
  /** The original's dimensions, as in `ValidImage`. `bitmap` may be smaller. */
  width: number;
  height: number;
  bitmap: Bitmap;
  metadata: PhotoMetadata;
}

export async function readPhoto(bytes: Uint8Array): Promise<Photo> {
  const file = toBuffer(bytes);
  const image = await validateImage(file);
  const [bitmap, metadata] = await Promise.all([
    decodeImage(file),
    readMetadata(file, image.format),
  ]);
  return { file, ...image, bitmap, metadata };
}
