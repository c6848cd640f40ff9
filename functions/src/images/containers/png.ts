import { crc32 } from "node:zlib";
import { MAX_RECORD_COUNT } from "./recordLimit";

const SIGNATURE_LENGTH = 8;
/** The length, type and CRC fields around a chunk's payload. */
const CHUNK_OVERHEAD = 12;
const HEADER_CHUNK_END = SIGNATURE_LENGTH + CHUNK_OVERHEAD + 13;

export interface PngChunk {
  type: string;
  payload: Buffer;
}

/** Lists the chunks before IEND. */
export function parsePng(file: Buffer): { chunks: PngChunk[]; isTruncated: boolean } {
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD <= file.length && chunks.length < MAX_RECORD_COUNT) {
    const length = file.readUInt32BE(offset);
    const type = file.toString("latin1", offset + 4, offset + 8);
    if (type === "IEND") return { chunks, isTruncated: false };
    chunks.push({ type, payload: file.subarray(offset + 8, offset + 8 + length) });
    offset += length + CHUNK_OVERHEAD;
  }
  return { chunks, isTruncated: true };
}

/** Returns a copy of `file` with `chunk` directly after IHDR. */
export function insertPngChunk(file: Buffer, { type, payload }: PngChunk): Buffer {
  const chunk = Buffer.alloc(payload.length + CHUNK_OVERHEAD);
  chunk.writeUInt32BE(payload.length);
  chunk.write(type, 4, "latin1");
  payload.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([
    file.subarray(0, HEADER_CHUNK_END),
    chunk,
    file.subarray(HEADER_CHUNK_END),
  ]);
}
