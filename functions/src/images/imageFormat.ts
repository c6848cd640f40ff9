import { parseMetaBoxes, parsePropertyBoxes } from "./containers/heif";

export type ImageFormat = "jpeg" | "png" | "webp" | "heic" | "avif";

const HEIC_BRANDS = ["heic", "heix", "hevc", "hevx"];
const AVIF_BRANDS = ["avif", "avis"];
const MAX_FILE_TYPE_BOX_LENGTH = 256;

/** Returns the major brand, the minor version and the compatible brands of an `ftyp` box. */
function readBrands(file: Buffer): string[] {
  const boxLength = Math.min(file.readUInt32BE(0), MAX_FILE_TYPE_BOX_LENGTH);
  return file.toString("latin1", 8, boxLength).match(/.{4}/gs) ?? [];
}

/** Identifies the format from the file's signature. Returns null for any other file. */
export function detectImageFormat(file: Buffer): ImageFormat | null {
  const signature = file.toString("latin1", 0, 12);
  if (signature.startsWith("\xff\xd8\xff")) return "jpeg";
  if (signature.startsWith("\x89PNG\r\n\x1a\n")) return "png";
  if (signature.startsWith("RIFF") && signature.startsWith("WEBP", 8)) return "webp";
  if (!signature.startsWith("ftyp", 4)) return null;
  const brands = readBrands(file);
  if (brands.some((brand) => AVIF_BRANDS.includes(brand))) return "avif";
  if (brands.some((brand) => HEIC_BRANDS.includes(brand))) return "heic";
  // libheif gives a tiled image only the generic HEIF brands, which name no codec.
  const hasHevcImage = parsePropertyBoxes(parseMetaBoxes(file)).some(({ type }) => type === "hvcC");
  return hasHevcImage ? "heic" : null;
}

/** Returns a `Buffer` that shares the memory of `bytes`. */
export function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
