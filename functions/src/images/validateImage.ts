import sharp, { type Metadata } from "sharp";
import { DaylitError } from "../../../domain/errors";
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGAPIXELS,
  MIN_PHOTO_SIDE_PIXELS,
} from "../../../domain/limits";
import { parseBoxes } from "./containers/boxes";
import { parseJpeg } from "./containers/jpeg";
import { parsePng } from "./containers/png";
import { detectImageFormat, type ImageFormat, toBuffer } from "./imageFormat";

export interface ValidImage {
  format: ImageFormat;
  /** Upright dimensions in pixels. */
  width: number;
  height: number;
}

const SEQUENCE_BRANDS = ["avis", "msf1", "hevc", "hevx"];
const WEBP_ANIMATION_FLAG = 0x02;

/** Walks the container without decoding. Throws `RangeError` if `file` is truncated. */
function inspectContainer(file: Buffer, format: ImageFormat): { isAnimated: boolean } {
  switch (format) {
    case "jpeg":
      parseJpeg(file);
      return { isAnimated: false };
    case "png":
      return { isAnimated: parsePng(file).some((chunk) => chunk.type === "acTL") };
    case "webp": {
      if (file.readUInt32LE(4) + 8 > file.length) throw new RangeError("RIFF is truncated");
      const isExtended = file.toString("latin1", 12, 16) === "VP8X";
      return { isAnimated: isExtended && (file.readUInt8(20) & WEBP_ANIMATION_FLAG) !== 0 };
    }
    case "heic":
    case "avif": {
      const mediaBoxes = parseBoxes(file).filter((box) => box.type === "mdat");
      // Only the first `mdat` must be whole: a later one belongs to a motion photo's video.
      if (mediaBoxes[0]?.isTruncated !== false) throw new RangeError("mdat is truncated");
      return { isAnimated: SEQUENCE_BRANDS.includes(file.toString("latin1", 8, 12)) };
    }
  }
}

/** Reads dimensions and metadata blocks without decoding pixels. */
export function readImageHeader(file: Buffer): Promise<Metadata> {
  return sharp(file, { limitInputPixels: false, failOn: "error" }).metadata();
}

async function measureStillImage(file: Buffer, format: ImageFormat) {
  try {
    if (inspectContainer(file, format).isAnimated) throw new DaylitError("photo_animated");
    return (await readImageHeader(file)).autoOrient;
  } catch (error) {
    throw error instanceof DaylitError ? error : new DaylitError("photo_damaged", { cause: error });
  }
}

/** Checks an upload without decoding its pixels. Throws a `photo_*` `DaylitError` to refuse it. */
export async function validateImage(bytes: Uint8Array): Promise<ValidImage> {
  if (bytes.length === 0) throw new DaylitError("photo_empty");
  if (bytes.length > MAX_PHOTO_BYTES) throw new DaylitError("photo_too_large");
  const file = toBuffer(bytes);
  const format = detectImageFormat(file);
  if (!format) throw new DaylitError("photo_unsupported");

  const { width, height } = await measureStillImage(file, format);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new DaylitError("photo_too_many_pixels");
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PIXELS) throw new DaylitError("photo_too_small");
  return { format, width, height };
}
