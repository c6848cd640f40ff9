import sharp from "sharp";
import { parseJpeg } from "../../../../functions/src/images/containers/jpeg";
import type { ImageFormat } from "../../../../functions/src/images/imageFormat";

const MAX_PACKET_COUNT = 32;
const JPEG_XMP_IDENTIFIER = "http://ns.adobe.com/xap/1.0/\0";

/** sharp returns no XMP for a Pixel's JPEG, which also has extended XMP and a gain map. */
function readJpegPackets(file: Buffer): string[] {
  const { length } = JPEG_XMP_IDENTIFIER;
  return parseJpeg(file)
    .segments.filter(({ payload }) => payload.toString("latin1", 0, length) === JPEG_XMP_IDENTIFIER)
    .map(({ payload }) => payload.toString("utf8", length));
}

/** Finds uncompressed packets anywhere in `file`. A HEIC has one for each of its images. */
function scanForPackets(file: Buffer): string[] {
  const packets: string[] = [];
  let start = file.indexOf("<x:xmpmeta");
  while (start !== -1 && packets.length < MAX_PACKET_COUNT) {
    const end = file.indexOf("</x:xmpmeta>", start);
    if (end === -1) break;
    packets.push(file.toString("utf8", start, end));
    start = file.indexOf("<x:xmpmeta", end);
  }
  return packets;
}

/** Returns the file's XMP. ExifReader would miss it in a compressed PNG chunk. */
export async function readXmp(file: Buffer, format: ImageFormat): Promise<string> {
  if (format === "jpeg") return readJpegPackets(file).join("\n");
  if (format === "heic") return scanForPackets(file).join("\n");
  const { xmp } = await sharp(file, { failOn: "error" }).metadata();
  // sharp reads only the PNG chunks that come before the pixels.
  return xmp?.toString() ?? scanForPackets(file).join("\n");
}

/**
 * Returns the values of `property` in any namespace, written as an attribute, an element, a
 * resource or the first item of a list. Generators write XMP that XML parsers refuse.
 */
export function readXmpValues(xmp: string, property: string): string[] {
  const attribute = String.raw`(?:\s+rdf:resource)?\s*=\s*(?:"([^"<]*)"|'([^'<]*)')`;
  const element = String.raw`(?:\s[^<>]{0,200})?>(?:\s*<rdf:[^<>]{0,200}>){0,2}([^<]*)`;
  const pattern = new RegExp(`:${property}(?:${attribute}|${element})`, "g");
  return [...xmp.matchAll(pattern)]
    .map((match) => (match[1] ?? match[2] ?? match[3] ?? "").trim())
    .filter((value) => value !== "");
}
