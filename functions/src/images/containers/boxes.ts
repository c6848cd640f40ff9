import { MAX_RECORD_COUNT } from "./recordLimit";

/** A box of the ISO base media file format, the container of HEIC and AVIF. */
export interface Box {
  type: string;
  payload: Buffer;
  /** True if the box declares more bytes than its parent holds. */
  isTruncated: boolean;
}

const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;

/** Lists the boxes in `bytes`, and stops at the first bytes that are not a box header. */
export function parseBoxes(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  let offset = 0;
  while (offset + 8 <= bytes.length && boxes.length < MAX_RECORD_COUNT) {
    let size = bytes.readUInt32BE(offset);
    const headerLength = size === SIZE_IN_64_BITS ? 16 : 8;
    if (offset + headerLength > bytes.length) break;
    if (size === SIZE_IN_64_BITS) size = Number(bytes.readBigUInt64BE(offset + 8));
    else if (size === SIZE_TO_END) size = bytes.length - offset;
    if (size < headerLength) break;
    boxes.push({
      type: bytes.toString("latin1", offset + 4, offset + 8),
      payload: bytes.subarray(offset + headerLength, offset + size),
      isTruncated: offset + size > bytes.length,
    });
    offset += size;
  }
  return boxes;
}
