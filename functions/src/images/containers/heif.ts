import { type Box, parseBoxes } from "./boxes";

const VERSION_AND_FLAGS_LENGTH = 4;

function findPayload(boxes: Box[], type: string): Buffer {
  return boxes.find((box) => box.type === type)?.payload ?? Buffer.alloc(0);
}

/** Returns the children of the top-level `meta` box, which describe the file's images. */
export function parseMetaBoxes(file: Buffer): Box[] {
  return parseBoxes(findPayload(parseBoxes(file), "meta").subarray(VERSION_AND_FLAGS_LENGTH));
}

export function parseReferenceBoxes(metaBoxes: Box[]): Box[] {
  return parseBoxes(findPayload(metaBoxes, "iref").subarray(VERSION_AND_FLAGS_LENGTH));
}

/** Returns the properties of all of the file's images. */
export function parsePropertyBoxes(metaBoxes: Box[]): Box[] {
  return parseBoxes(findPayload(parseBoxes(findPayload(metaBoxes, "iprp")), "ipco"));
}

/** Returns the 1-based property indexes that the `ipma` box associates with `itemId`. */
function readPropertyIndexes(associations: Buffer, itemId: number): number[] {
  const idLength = associations.readUInt8(0) === 0 ? 2 : 4;
  const indexLength = associations.readUInt8(3) & 1 ? 2 : 1;
  // An index's top bit marks the property as essential.
  const indexMask = indexLength === 2 ? 0x7fff : 0x7f;
  let offset = VERSION_AND_FLAGS_LENGTH + 4;
  while (offset < associations.length) {
    const indexCount = associations.readUInt8(offset + idLength);
    const indexesOffset = offset + idLength + 1;
    if (associations.readUIntBE(offset, idLength) === itemId) {
      return Array.from(
        { length: indexCount },
        (_, index) =>
          associations.readUIntBE(indexesOffset + index * indexLength, indexLength) & indexMask,
      );
    }
    offset = indexesOffset + indexCount * indexLength;
  }
  return [];
}

/** Returns the properties of the primary image. Throws `RangeError` if a box is malformed. */
export function parsePrimaryProperties(file: Buffer): Box[] {
  const metaBoxes = parseMetaBoxes(file);
  const primaryId = findPayload(metaBoxes, "pitm").subarray(VERSION_AND_FLAGS_LENGTH);
  const associations = findPayload(parseBoxes(findPayload(metaBoxes, "iprp")), "ipma");
  const indexes = readPropertyIndexes(associations, primaryId.readUIntBE(0, primaryId.length));
  return parsePropertyBoxes(metaBoxes).filter((_, index) => indexes.includes(index + 1));
}

/** Returns the primary image's upright dimensions. Throws `RangeError` if a box is malformed. */
export function readHeifDimensions(file: Buffer): { width: number; height: number } {
  const properties = parsePrimaryProperties(file);
  const extent = findPayload(properties, "ispe");
  const width = extent.readUInt32BE(VERSION_AND_FLAGS_LENGTH);
  const height = extent.readUInt32BE(VERSION_AND_FLAGS_LENGTH + 4);
  const [quarterTurns = 0] = findPayload(properties, "irot");
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}
