import sharp from "sharp";
import type { ImageFormat } from "../../../../functions/src/images/imageFormat";

const MAX_PACKET_COUNT = 32;

/** A HEIC stores XMP as plain text, with one packet for each of its images. */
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
  if (format === "heic") return scanForPackets(file).join("\n");
  const { xmp } = await sharp(file, { failOn: "error" }).metadata();
  return xmp?.toString() ?? "";
}

/**
 * Returns the values of `property` in any namespace, written as an attribute, an element, a
 * resource or the first item of a list. Generators write XMP that XML parsers refuse.
 */
export function readXmpValues(xmp: string, property: string): string[] {
  const attribute = String.raw`(?:\s+rdf:resource)?\s*=\s*(?:"([^"<]*)"|'([^'<]*)')`;
  const element = String.raw`(?:\s[^<>]{0,200})?>(?:\s*<rdf:\w+[^<>]{0,200}>){0,2}([^<]*)`;
  const pattern = new RegExp(`:${property}(?:${attribute}|${element})`, "g");
  return [...xmp.matchAll(pattern)]
    .map((match) => (match[1] ?? match[2] ?? match[3] ?? "").trim())
    .filter((value) => value !== "");
}
