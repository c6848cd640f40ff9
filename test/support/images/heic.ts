import { encodeUint16, encodeUint32, joinBytes } from "./bytes";
import { buildExif, CAPTURE_TIME, type ExifFields } from "./metadata";

// No npm package here encodes HEVC, so these are two flat 320 px tiles encoded with x265.
const DECODER_CONFIGURATION =
  "AQNwAAAAAAAAAAAAPPAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAPLoCQCEAAQAsQgEBA3AAAAMAkAAAAwAAAwA8oAoIBQWW6kkprm4EBAwIAAADAAgAAAMACEAiAAEAB0QBwXKwYkA=";
const RED_TILE =
  "AAAAcigBrwYymkUROlr8/Tfz+T///uAb6H+Oziq8QmPu8nVq824m4FnDgAAAAwAABCwZbgWc6wAAAwAAAwAAAwAAAwAAEXAAAAMAzgAAAwAAAwAAAwAAFHAAABOAAAADAAADAAADAcsAAFyAAAADAAADAAC9gA==";
const BLUE_TILE =
  "AAAAcigBrwYymkUROlr8/Tf4eH/kf2LXf//CfKq8QmPu8nVq824m4FnDgAAAAwAABCwZbgWc6wAAAwAAAwAAAwAAAwAAEXAAAAMAzgAAAwAAAwAAAwAAFHAAABOAAAADAAADAAADAcsAAFyAAAADAAADAAC9gA==";
export const TILE_COLORS = { red: [200, 60, 40], blue: [40, 90, 200] };

export const BOX_ORDERS = {
  apple: "dinf pitm iinf iref iprp idat iloc",
  samsung: "iinf pitm iprp iloc idat iref",
  galaxyS24Fe: "pitm iinf iloc iprp idat iref",
  android: "iloc iinf pitm iprp idat iref",
  libheif: "pitm idat iloc iinf iprp iref",
};

const TILE_SIDE = 320;
const GRID_SIZE = { width: 2 * TILE_SIDE, height: TILE_SIDE };
const ITEM_IDS = { grid: 1, leftTile: 2, rightTile: 3, thumbnail: 4, exif: 5, xmp: 6 };
const VERSION_0 = encodeUint32(0);

export interface HeicOptions {
  boxOrder?: string;
  exif?: ExifFields;
  xmp?: string;
  hasThumbnail?: boolean;
  hasDepthMap?: boolean;
  /** The size that the header declares, if not the true one. */
  size?: { width: number; height: number };
  /** Further property boxes of the primary image, such as `irot` and `colr`. */
  properties?: Buffer[];
}

export function buildBox(type: string, ...parts: Parameters<typeof joinBytes>): Buffer {
  const payload = joinBytes(...parts);
  return joinBytes(encodeUint32(payload.length + 8), type, payload);
}

function buildItems({ exif, xmp = " " }: HeicOptions) {
  const exifBlock = buildExif({ ...GRID_SIZE, capturedAt: CAPTURE_TIME, ...exif });
  const grid = joinBytes([0, 0, 0, 1], encodeUint16(GRID_SIZE.width, GRID_SIZE.height));
  return [
    { id: ITEM_IDS.grid, type: "grid", bytes: grid },
    { id: ITEM_IDS.leftTile, type: "hvc1", bytes: Buffer.from(RED_TILE, "base64") },
    { id: ITEM_IDS.rightTile, type: "hvc1", bytes: Buffer.from(BLUE_TILE, "base64") },
    { id: ITEM_IDS.thumbnail, type: "hvc1", bytes: Buffer.from(RED_TILE, "base64") },
    { id: ITEM_IDS.exif, type: "Exif", bytes: joinBytes(encodeUint32(6), exifBlock) },
    { id: ITEM_IDS.xmp, type: "mime\0application/rdf+xml", bytes: Buffer.from(xmp) },
  ];
}

function buildReference(type: string, fromId: number, ...toIds: number[]): Buffer {
  return buildBox(type, encodeUint16(fromId, toIds.length, ...toIds));
}

function buildPropertiesBox({
  size = GRID_SIZE,
  properties = [],
  hasDepthMap,
}: HeicOptions): Buffer {
  const tileProperties = [
    buildBox("hvcC", Buffer.from(DECODER_CONFIGURATION, "base64")),
    buildBox("ispe", VERSION_0, encodeUint32(TILE_SIDE, TILE_SIDE)),
  ];
  const gridProperties = [
    buildBox("ispe", VERSION_0, encodeUint32(size.width, size.height)),
    ...properties,
  ];
  const depthProperty = hasDepthMap
    ? buildBox("auxC", VERSION_0, "urn:mpeg:hevc:2015:auxid:2\0")
    : [];
  const gridIndexes = gridProperties.map((_, index) => tileProperties.length + index + 1);
  const associations = [
    joinBytes(encodeUint16(ITEM_IDS.grid), [gridIndexes.length], gridIndexes),
    ...[ITEM_IDS.leftTile, ITEM_IDS.rightTile, ITEM_IDS.thumbnail].map((id) =>
      joinBytes(encodeUint16(id), [2, 1, 2]),
    ),
  ];
  return buildBox(
    "iprp",
    buildBox("ipco", ...tileProperties, ...gridProperties, depthProperty),
    buildBox("ipma", VERSION_0, encodeUint32(associations.length), ...associations),
  );
}

/** Builds a 640 × 320 HEIC with a red tile on the left and a blue tile on the right. */
export function buildHeic(options: HeicOptions = {}): Buffer {
  const items = buildItems(options);
  const fileType = buildBox("ftyp", "heic", encodeUint32(0), "mif1heic");
  const locations = items.map(({ id, bytes }, index) => {
    const offset =
      fileType.length + 8 + joinBytes(...items.slice(0, index).map((item) => item.bytes)).length;
    return joinBytes(encodeUint16(id, 0, 1), encodeUint32(offset, bytes.length));
  });
  const descriptions = items.map(({ id, type }) =>
    buildBox("infe", [2, 0, 0, 0], encodeUint16(id, 0), `${type}\0`),
  );
  const boxes: Record<string, Buffer> = {
    pitm: buildBox("pitm", VERSION_0, encodeUint16(ITEM_IDS.grid)),
    iinf: buildBox("iinf", VERSION_0, encodeUint16(items.length), ...descriptions),
    iloc: buildBox("iloc", VERSION_0, [0x44, 0], encodeUint16(items.length), ...locations),
    iprp: buildPropertiesBox(options),
    iref: buildBox(
      "iref",
      VERSION_0,
      buildReference("dimg", ITEM_IDS.grid, ITEM_IDS.leftTile, ITEM_IDS.rightTile),
      buildReference("cdsc", ITEM_IDS.exif, ITEM_IDS.grid),
      options.hasThumbnail ? buildReference("thmb", ITEM_IDS.thumbnail, ITEM_IDS.grid) : [],
    ),
  };
  const boxTypes = (options.boxOrder ?? BOX_ORDERS.libheif).split(" ");
  const handler = buildBox("hdlr", VERSION_0, encodeUint32(0), "pict", Buffer.alloc(13));
  return joinBytes(
    fileType,
    buildBox("mdat", ...items.map((item) => item.bytes)),
    buildBox("meta", VERSION_0, handler, ...boxTypes.map((type) => boxes[type] ?? buildBox(type))),
  );
}
