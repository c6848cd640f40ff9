import { assertRecordCount } from "./recordLimit";

export const JPEG_MARKERS = {
  baselineFrame: 0xc0,
  huffmanTables: 0xc4,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTables: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  comment: 0xfe,
} as const;

export interface JpegSegment {
  marker: number;
  /** The offset of `payload` in the file. */
  payloadOffset: number;
  payload: Buffer;
}

export interface JpegContainer {
  segments: JpegSegment[];
  /** The offset after the primary image's EOI marker, where gain maps and videos start. */
  endOffset: number;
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

/** Lists the primary image's segments. Throws `RangeError` if `file` ends before EOI. */
export function parseJpeg(file: Buffer): JpegContainer {
  const segments: JpegSegment[] = [];
  let offset = findMarkerOffset(file, 2);
  while (offset !== -1) {
    const marker = file.readUInt8(offset + 1);
    if (marker === JPEG_MARKERS.endOfImage) return { segments, endOffset: offset + 2 };
    const payloadOffset = offset + 4;
    const segmentEnd = offset + 2 + file.readUInt16BE(offset + 2);
    segments.push({ marker, payloadOffset, payload: file.subarray(payloadOffset, segmentEnd) });
    assertRecordCount(segments.length);
    offset = findMarkerOffset(file, segmentEnd);
  }
  throw new RangeError("The JPEG has no EOI marker");
}
