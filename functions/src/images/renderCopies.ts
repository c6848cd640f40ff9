import type { PhotoSize } from "../../../domain/photos";
import { openBitmap } from "./bitmap";
import { decodeImage } from "./decodeImage";
import { computePerceptualHash } from "./perceptualHash";

export const CARD_WIDTH_PIXELS = 1080;
const AVATAR_SIDE_PIXELS = 192;
const WEBP_QUALITY = 75;

export interface RenderedPhoto {
  /** Upright sRGB WebP files. They are encoded from raw pixels, so they hold no metadata. */
  copies: Record<PhotoSize, Buffer>;
  /** 64 bits as 16 hexadecimal digits. */
  perceptualHash: string;
}

/** Renders the published copies of a valid image. Throws `photo_damaged` if decoding fails. */
export async function renderCopies(bytes: Uint8Array): Promise<RenderedPhoto> {
  const bitmap = await decodeImage(bytes);
  const [full, card, avatar, perceptualHash] = await Promise.all([
    // The full copy is rarely downloaded, so it trades a few percent of size for encoding time.
    openBitmap(bitmap).webp({ quality: 80, effort: 1 }).toBuffer(),
    openBitmap(bitmap)
      .resize({ width: CARD_WIDTH_PIXELS, withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer(),
    openBitmap(bitmap)
      .resize(AVATAR_SIDE_PIXELS, AVATAR_SIDE_PIXELS)
      .webp({ quality: WEBP_QUALITY })
      .toBuffer(),
    computePerceptualHash(bitmap),
  ]);
  return { copies: { full, card, avatar }, perceptualHash };
}
