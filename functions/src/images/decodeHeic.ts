import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { type Bitmap, openBitmap, renderBitmap } from "./bitmap";
import { insertPngChunk } from "./containers/png";
import { readImageHeader } from "./validateImage";

/** sharp takes an input profile only from a file, so the pixels pass through a tagged PNG. */
async function convertToSrgb(bitmap: Bitmap, iccProfile: Buffer): Promise<Bitmap> {
  const png = await openBitmap(bitmap).png({ compressionLevel: 0 }).toBuffer();
  const payload = Buffer.concat([Buffer.from("icc\0\0"), deflateSync(iccProfile)]);
  return renderBitmap(sharp(insertPngChunk(png, { type: "iCCP", payload }), { failOn: "error" }));
}

/** sharp's prebuilt binaries have no HEVC decoder. libheif applies rotation, but not colour. */
export async function decodeHeic(file: Buffer): Promise<Bitmap> {
  const { default: decode } = await import("heic-decode");
  const { data, width, height } = await decode({ buffer: file });
  const bitmap = await renderBitmap(sharp(data, { raw: { width, height, channels: 4 } }));
  const { icc } = await readImageHeader(file);
  return icc ? convertToSrgb(bitmap, icc) : bitmap;
}
