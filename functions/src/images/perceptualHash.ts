import phash from "sharp-phash";
import type { Bitmap } from "./bitmap";

/** Returns the 64-bit DCT hash of `bitmap` as 16 hexadecimal digits. */
export async function computePerceptualHash({ pixels, width, height }: Bitmap): Promise<string> {
  const bits = await phash(pixels, { raw: { width, height, channels: 3 } });
  return BigInt(`0b${bits}`).toString(16).padStart(16, "0");
}
