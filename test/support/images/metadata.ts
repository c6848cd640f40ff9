import { encodeUint16, encodeUint32, joinBytes } from "./bytes";

export interface ExifFields {
  make?: string;
  model?: string;
  software?: string;
  description?: string;
  userComment?: Buffer;
  capturedAt?: string;
  modifiedAt?: string;
  orientation?: number;
  width?: number;
  height?: number;
  makerNote?: string;
  hasUnsortedTags?: boolean;
  thumbnail?: Buffer;
}

type Entry = [tag: number, value: string | number | Buffer | undefined];

export const CAPTURE_TIME = "2026:05:01 12:00:00";
export const CAPTURE_EPOCH_MS = Date.UTC(2026, 4, 1, 11);

const TIFF_TYPES = { ascii: 2, short: 3, long: 4, undefined: 7 };
const ORIENTATION_TAG = 0x0112;
/** Each directory has a fixed place, so that its offset is known before the others are encoded. */
const OFFSETS = { image: 8, exif: 1024, thumbnailDirectory: 2048, thumbnail: 2112 };

function encodeValue(tag: number, value: string | number | Buffer) {
  if (typeof value === "number") {
    return tag === ORIENTATION_TAG
      ? { type: TIFF_TYPES.short, count: 1, bytes: encodeUint16(value) }
      : { type: TIFF_TYPES.long, count: 1, bytes: encodeUint32(value) };
  }
  const isText = typeof value === "string";
  const bytes = isText ? Buffer.from(`${value}\0`) : value;
  return { type: isText ? TIFF_TYPES.ascii : TIFF_TYPES.undefined, count: bytes.length, bytes };
}

function writeDirectory(tiff: Buffer, offset: number, entries: Entry[], nextOffset = 0): void {
  const fields = entries.flatMap(([tag, value]) =>
    value === undefined ? [] : { tag, ...encodeValue(tag, value) },
  );
  let valueOffset = offset + 2 + fields.length * 12 + 4;
  const records = fields.map(({ tag, type, count, bytes }) => {
    const header = joinBytes(encodeUint16(tag, type), encodeUint32(count));
    if (bytes.length <= 4) return Buffer.concat([header, bytes], 12);
    const pointer = encodeUint32(valueOffset);
    valueOffset += bytes.copy(tiff, valueOffset);
    return joinBytes(header, pointer);
  });
  joinBytes(encodeUint16(fields.length), ...records, encodeUint32(nextOffset)).copy(tiff, offset);
}

/** Builds an EXIF block, starting with its "Exif" identifier. */
export function buildExif(fields: ExifFields): Buffer {
  const { thumbnail, makerNote } = fields;
  const tiff = Buffer.concat([joinBytes("MM\0*", encodeUint32(OFFSETS.image))], OFFSETS.thumbnail);
  const imageEntries: Entry[] = [
    [0x010e, fields.description],
    [0x010f, fields.make],
    [0x0110, fields.model],
    [ORIENTATION_TAG, fields.orientation],
    [0x0131, fields.software],
    [0x0132, fields.modifiedAt],
    [0x8769, OFFSETS.exif],
  ];
  if (fields.hasUnsortedTags) imageEntries.reverse();
  writeDirectory(tiff, OFFSETS.image, imageEntries, thumbnail && OFFSETS.thumbnailDirectory);
  writeDirectory(tiff, OFFSETS.exif, [
    [0x9003, fields.capturedAt],
    [0x927c, makerNote && Buffer.from(makerNote.padEnd(32, "\0"))],
    [0x9286, fields.userComment],
    [0xa002, fields.width],
    [0xa003, fields.height],
  ]);
  writeDirectory(tiff, OFFSETS.thumbnailDirectory, [
    [0x0201, OFFSETS.thumbnail],
    [0x0202, thumbnail?.length],
  ]);
  return joinBytes("Exif\0\0", tiff, thumbnail ?? []);
}

/** Wraps XMP property elements in a packet. */
export function buildXmp(properties: string): string {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description>${properties}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

export function getSourceTypeUri(term: string): string {
  return `http://cv.iptc.org/newscodes/digitalsourcetype/${term}`;
}

function encodeLittleEndian(...values: number[]): Buffer {
  return encodeUint32(...values).swap32();
}

/** Builds the named blocks that Samsung appends to a file. */
export function buildSamsungTrailer(values: Record<string, string>): Buffer {
  const blocks = Object.entries(values).map(([name, value]) =>
    joinBytes(encodeLittleEndian(0, name.length), name, value),
  );
  const entries = blocks.map((block, index) =>
    encodeLittleEndian(0, joinBytes(...blocks.slice(index)).length, block.length),
  );
  const directory = joinBytes("SEFH", encodeLittleEndian(107, blocks.length), ...entries);
  return joinBytes(...blocks, directory, encodeLittleEndian(directory.length), "SEFT");
}
