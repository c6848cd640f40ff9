const FOOTER_LENGTH = 8;
const DIRECTORY_HEADER_LENGTH = 12;
const DIRECTORY_ENTRY_LENGTH = 12;
const MAX_DIRECTORY_LENGTH = 4096;
const BLOCK_HEADER_LENGTH = 8;
const MAX_NAME_LENGTH = 256;

/**
 * Reads the named blocks (SEF) that Samsung's camera and gallery append to JPEG and HEIC files.
 * The layout is: blocks, a directory that starts with "SEFH", the directory's length, "SEFT".
 */
export function readSamsungTrailer(file: Buffer): Map<string, Buffer> {
  const blocks = new Map<string, Buffer>();
  if (file.toString("latin1", file.length - 4) !== "SEFT") return blocks;
  const footerOffset = file.length - FOOTER_LENGTH;
  const directoryLength = file.readUInt32LE(footerOffset);
  if (directoryLength > Math.min(footerOffset, MAX_DIRECTORY_LENGTH)) return blocks;

  const directoryOffset = footerOffset - directoryLength;
  for (
    let entryOffset = directoryOffset + DIRECTORY_HEADER_LENGTH;
    entryOffset + DIRECTORY_ENTRY_LENGTH <= footerOffset;
    entryOffset += DIRECTORY_ENTRY_LENGTH
  ) {
    const blockOffset = directoryOffset - file.readUInt32LE(entryOffset + 4);
    const block = file.subarray(blockOffset, blockOffset + file.readUInt32LE(entryOffset + 8));
    if (blockOffset < 0 || block.length < BLOCK_HEADER_LENGTH) continue;
    const nameEnd = BLOCK_HEADER_LENGTH + Math.min(block.readUInt32LE(4), MAX_NAME_LENGTH);
    blocks.set(block.toString("latin1", BLOCK_HEADER_LENGTH, nameEnd), block.subarray(nameEnd));
  }
  return blocks;
}
