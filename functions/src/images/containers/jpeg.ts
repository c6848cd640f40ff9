import { MAX_RECORD_COUNT } from "./recordLimit";

export const JPEG_MARKERS = {
  baselineFrame: 0xc0,
  huffmanTables: 0xc4,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTables: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  app15: 0xef,
  comment: 0xfe,
} as const;

export interface JpegSegment {
  marker: number;
  payload: Buffer;
}

export interface JpegContainer {
  segments: JpegSegment[];
  /** The bytes after the primary image's EOI marker, such as a gain map or a video. */
  trailer: Buffer;
  isTruncated: boolean;
}

/** Skips entropy-coded data, in which 0xFF is followed by 0x00 or a restart marker. */
function findMarkerOffset(file: Buffer, startOffset: number): number {
  let offset = file.indexOf(0xff, startOffset);
  while (offset !== -1 && offset + 1 < file.length) {
    const marker = file.readUInt8(offset + 1);
    const isRestart = marker >= 0xd0 && marker <= 0xd7;
    if (marker !== 0x00 && marker !== 0xff && !isRestart) return offset;
    offset = file.indexOf(0xff, offset + 1);
  }
  return -1;
}

/** Lists the primary image's segments. */
export function parseJpeg(file: Buffer): JpegContainer {
  const segments: JpegSegment[] = [];
  let offset = findMarkerOffset(file, 2);
  while (offset !== -1 && segments.length < MAX_RECORD_COUNT) {
    const marker = file.readUInt8(offset + 1);
    if (marker === JPEG_MARKERS.endOfImage) {
      return { segments, trailer: file.subarray(offset + 2), isTruncated: false };
    }
    if (offset + 4 > file.length) break;
    const segmentEnd = offset + 2 + file.readUInt16BE(offset + 2);
    segments.push({ marker, payload: file.subarray(offset + 4, segmentEnd) });
    offset = findMarkerOffset(file, segmentEnd);
  }
  return { segments, trailer: Buffer.alloc(0), isTruncated: true };
}
