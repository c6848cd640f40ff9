import type { PhotoSize } from "../../../domain/photos";
import { openBitmap } from "./bitmap";
import { decodeImage } from "./decodeImage";
import { computePerceptualHash } from "./perceptualHash";

export const CARD_WIDTH_PIXELS = 1080;
const AVATAR_SIDE_PIXELS = 192;
/** Effort 2 takes half the time of the default, for files about 5% larger. */
const WEBP_OPTIONS = { quality: 75, effort: 2 };
const FULL_WEBP_OPTIONS = { quality: 80, effort: 0 };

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
    openBitmap(bitmap).webp(FULL_WEBP_OPTIONS).toBuffer(),
    openBitmap(bitmap)
      .resize({ width: CARD_WIDTH_PIXELS, withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer(),
    openBitmap(bitmap).resize(AVATAR_SIDE_PIXELS, AVATAR_SIDE_PIXELS).webp(WEBP_OPTIONS).toBuffer(),
    computePerceptualHash(bitmap),
  ]);
  return { copies: { full, card, avatar }, perceptualHash };
}
