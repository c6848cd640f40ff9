import sharp from "sharp";
import { DaylitError } from "../../../domain/errors";
import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGAPIXELS,
  MIN_PHOTO_SIDE_PIXELS,
} from "../../../domain/limits";
import { parseBoxes } from "./containers/boxes";
import { readHeifDimensions } from "./containers/heif";
import { parseJpeg } from "./containers/jpeg";
import { parsePng } from "./containers/png";
import { detectImageFormat, type ImageFormat, toBuffer } from "./imageFormat";

export interface ValidImage {
  format: ImageFormat;
  /** Dimensions in pixels. They are upright, unless a HEIC has its rotation in EXIF alone. */
  width: number;
  height: number;
}

const SEQUENCE_BRANDS = ["avis", "msf1", "hevc", "hevx"];
const WEBP_ANIMATION_FLAG = 0x02;
const WEBP_FLAGS_OFFSET = 20;
const GIF_FRAME_HEADER = Buffer.from([0x21, 0xf9, 0x04]);

function isAnimatedGif(file: Buffer): boolean {
  if (file.toString("latin1", 0, 3) !== "GIF") return false;
  return file.indexOf(GIF_FRAME_HEADER) !== file.lastIndexOf(GIF_FRAME_HEADER);
}

/** Walks the container without decoding. */
function inspectContainer(file: Buffer, format: ImageFormat) {
  switch (format) {
    case "jpeg":
      return { isTruncated: parseJpeg(file).isTruncated, isAnimated: false };
    case "png": {
      const { chunks, isTruncated } = parsePng(file);
      return { isTruncated, isAnimated: chunks.some((chunk) => chunk.type === "acTL") };
    }
    case "webp": {
      const isExtended = file.toString("latin1", 12, 16) === "VP8X";
      const flags = isExtended ? (file[WEBP_FLAGS_OFFSET] ?? 0) : 0;
      return {
        isTruncated: file.readUInt32LE(4) + 8 > file.length,
        isAnimated: (flags & WEBP_ANIMATION_FLAG) !== 0,
      };
    }
    case "heic":
    case "avif":
      return {
        // Only the first `mdat` must be whole: a later one belongs to a motion photo's video.
        isTruncated: parseBoxes(file).find((box) => box.type === "mdat")?.isTruncated ?? true,
        isAnimated: SEQUENCE_BRANDS.includes(file.toString("latin1", 8, 12)),
      };
  }
}

async function readDimensions(file: Buffer, format: ImageFormat) {
  try {
    // sharp refuses the header of some HEIC files that decode, such as those with stripped EXIF.
    if (format === "heic") return readHeifDimensions(file);
    return (await sharp(file, { limitInputPixels: false, failOn: "error" }).metadata()).autoOrient;
  } catch (error) {
    throw new DaylitError("photo_damaged", { cause: error });
  }
}

/** Checks an upload without decoding its pixels. Throws a `photo_*` `DaylitError` to refuse it. */
export async function validateImage(bytes: Uint8Array): Promise<ValidImage> {
  if (bytes.length === 0) throw new DaylitError("photo_empty");
  if (bytes.length > MAX_PHOTO_BYTES) throw new DaylitError("photo_too_large");
  const file = toBuffer(bytes);
  const format = detectImageFormat(file);
  if (!format) throw new DaylitError(isAnimatedGif(file) ? "photo_animated" : "photo_unsupported");

  const { isAnimated, isTruncated } = inspectContainer(file, format);
  if (isAnimated) throw new DaylitError("photo_animated");
  if (isTruncated) throw new DaylitError("photo_damaged");

  const { width, height } = await readDimensions(file, format);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new DaylitError("photo_too_many_pixels");
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PIXELS) throw new DaylitError("photo_too_small");
  return { format, width, height };
}
