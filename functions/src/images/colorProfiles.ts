import { deflateSync } from "node:zlib";
import sharp from "sharp";
import { type Bitmap, openBitmap, renderBitmap } from "./bitmap";
import { parsePrimaryProperties } from "./containers/heif";
import { insertPngChunk } from "./containers/png";

/** The code point for Display P3 in ITU-T H.273. */
const DISPLAY_P3_PRIMARIES = 12;

export async function loadDisplayP3Profile(): Promise<Buffer | undefined> {
  const pixel = openBitmap({ pixels: Buffer.alloc(3), width: 1, height: 1 });
  const { icc } = await sharp(await pixel.withIccProfile("p3").png().toBuffer()).metadata();
  return icc;
}

/** Returns the body of the primary image's `colr` box of the given type. */
function findColorBox(file: Buffer, colorType: "prof" | "rICC" | "nclx"): Buffer | undefined {
  return parsePrimaryProperties(file)
    .find(({ type, payload }) => type === "colr" && payload.toString("latin1", 0, 4) === colorType)
    ?.payload.subarray(4);
}

/** HEIC and AVIF give their colour space as an ICC profile or as code points. */
export async function readHeifProfile(file: Buffer): Promise<Buffer | undefined> {
  const iccProfile = findColorBox(file, "prof") ?? findColorBox(file, "rICC");
  if (iccProfile) return iccProfile;
  const primaries = findColorBox(file, "nclx")?.readUInt16BE(0);
  return primaries === DISPLAY_P3_PRIMARIES ? loadDisplayP3Profile() : undefined;
}

/** Converts the pixels of `bitmap` from the RGB space of `iccProfile`, if any, to sRGB. */
export async function convertToSrgb(
  bitmap: Bitmap,
  iccProfile: Buffer | undefined,
): Promise<Bitmap> {
  if (!iccProfile) return bitmap;
  // sharp takes an input profile only from a file, so the pixels pass through a tagged PNG.
  const png = await openBitmap(bitmap).png({ compressionLevel: 0 }).toBuffer();
  const payload = Buffer.concat([Buffer.from("icc\0\0"), deflateSync(iccProfile)]);
  return renderBitmap(sharp(insertPngChunk(png, { type: "iCCP", payload }), { failOn: "error" }));
}
