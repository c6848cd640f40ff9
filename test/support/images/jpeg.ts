import type { Sharp } from "sharp";
import { JPEG_MARKERS, parseJpeg } from "../../../functions/src/images/containers/jpeg";
import { encodeUint16, joinBytes } from "./bytes";
import {
  buildExif,
  buildSamsungTrailer,
  buildXmp,
  CAPTURE_EPOCH_MS,
  CAPTURE_TIME,
  type ExifFields,
} from "./metadata";
import { drawScene, PICTURE_SIZE } from "./pictures";

/** The traits of an encoder. With none set, the output is what libjpeg writes. */
export interface Encoder {
  quality?: number;
  hasOptimizedHuffman?: boolean;
  hasCustomTables?: boolean;
  hasPackedTables?: boolean;
  /** Uses the luminance quantization table for chrominance too. */
  hasIdenticalTables?: boolean;
  hasHuffmanTablesFirst?: boolean;
  hasRestartInterval?: boolean;
  hasJfifHeader?: boolean;
  /** Replaces the start of the luminance quantization table. Hexadecimal. */
  tablePrefix?: string;
}

export interface Camera {
  exif: ExifFields;
  encoder: Encoder;
  thumbnailEncoder: Encoder;
  xmp?: string;
  trailer?: Buffer;
}

export const APP1 = 0xe1;
const JFIF_HEADER = "JFIF\0\x01\x01\0\0\x01\0\x01\0\0";
/** Longer than any test picture, so that the scan needs no restart markers. */
const RESTART_INTERVAL = 0xffff;
const CUSTOM_TABLES: Encoder = { hasCustomTables: true };
const HARDWARE: Encoder = { ...CUSTOM_TABLES, hasPackedTables: true };
const HDR_PLUS: Encoder = { tablePrefix: "03030402050101040401010404040103" };
const HDR_PLUS_XMP = buildXmp("<xmpNote:HasExtendedXMP>1E61</xmpNote:HasExtendedXMP>");
const HDR_PLUS_EXIF = { make: "Google", software: "HDR+ 1.0.839895461zd" };

export const IPHONE_EXIF = {
  make: "Apple",
  model: "iPhone 16",
  software: "18.5",
  makerNote: "Apple iOS",
};
export const GALAXY_EXIF = { make: "samsung", model: "Galaxy S25", software: "S931U1UEU1AYA1" };
const GALAXY_TRAILER = buildSamsungTrailer({ Image_UTC_Data: String(CAPTURE_EPOCH_MS) });

/** The structure of each camera's originals, as seen in public sample files. */
export const CAMERAS = {
  iphone: {
    exif: IPHONE_EXIF,
    encoder: { ...HARDWARE, hasRestartInterval: true },
    thumbnailEncoder: HARDWARE,
  },
  pixel9: {
    exif: { ...HDR_PLUS_EXIF, model: "Pixel 9" },
    xmp: HDR_PLUS_XMP,
    encoder: { ...HDR_PLUS, hasPackedTables: true },
    thumbnailEncoder: { ...CUSTOM_TABLES, hasJfifHeader: true },
  },
  pixel10: {
    exif: { ...HDR_PLUS_EXIF, model: "Pixel 10 Pro" },
    xmp: HDR_PLUS_XMP,
    encoder: { ...HDR_PLUS, hasJfifHeader: true },
    thumbnailEncoder: { ...CUSTOM_TABLES, hasJfifHeader: true },
  },
  galaxy: {
    exif: GALAXY_EXIF,
    encoder: { ...CUSTOM_TABLES, hasRestartInterval: true },
    thumbnailEncoder: { hasRestartInterval: true },
    trailer: GALAXY_TRAILER,
  },
  huawei: {
    exif: { make: "HUAWEI", model: "COL-L29", makerNote: "HUAWEI" },
    encoder: { ...CUSTOM_TABLES, hasRestartInterval: true, hasJfifHeader: true },
    thumbnailEncoder: { hasJfifHeader: true },
  },
  oneplus: {
    exif: { make: "OnePlus", model: "IN2023", hasUnsortedTags: true },
    encoder: { hasPackedTables: true },
    thumbnailEncoder: { hasPackedTables: true },
  },
  casio: {
    exif: { make: "CASIO", model: "EX-Z750" },
    encoder: HARDWARE,
    thumbnailEncoder: HARDWARE,
  },
} satisfies Record<string, Camera>;

function encodeSegment(marker: number, payload: Buffer): Buffer {
  return joinBytes([0xff, marker], encodeUint16(payload.length + 2), payload);
}

/** Inserts a segment directly after the SOI marker. */
export function prependSegment(file: Buffer, marker: number, payload: Buffer): Buffer {
  return joinBytes(file.subarray(0, 2), encodeSegment(marker, payload), file.subarray(2));
}

export function prependJfifHeader(file: Buffer, extension = ""): Buffer {
  return prependSegment(file, JPEG_MARKERS.app0, joinBytes(JFIF_HEADER, extension));
}

export function prependExif(file: Buffer, fields: ExifFields): Buffer {
  return prependSegment(file, APP1, buildExif(fields));
}

export function prependXmp(file: Buffer, xmp: string): Buffer {
  return prependSegment(file, APP1, Buffer.from(`http://ns.adobe.com/xap/1.0/\0${xmp}`));
}

/** Encodes with sharp, and rewrites the header the way that `encoder` writes it. */
export async function encodeJpeg(image: Sharp, encoder: Encoder = {}): Promise<Buffer> {
  const { quality = 90, hasOptimizedHuffman = false } = encoder;
  const source = await image.jpeg({ quality, optimiseCoding: hasOptimizedHuffman }).toBuffer();
  const { segments } = parseJpeg(source);
  const { quantizationTables, baselineFrame, huffmanTables, restartInterval } = JPEG_MARKERS;
  const [{ payload: luminanceTable }, { payload: chrominanceTable }] = segments;
  luminanceTable.write(encoder.tablePrefix ?? "", 1, "hex");
  // The highest frequency is absent from the test pictures, so changing it changes no pixel.
  if (encoder.hasCustomTables) luminanceTable[luminanceTable.length - 1] += 1;
  if (encoder.hasIdenticalTables) luminanceTable.copy(chrominanceTable, 1, 1);

  const markers = encoder.hasHuffmanTablesFirst
    ? [baselineFrame, huffmanTables, quantizationTables]
    : [quantizationTables, baselineFrame, huffmanTables];
  const header = markers.flatMap((marker) => {
    const payloads = segments
      .filter((segment) => segment.marker === marker)
      .map(({ payload }) => payload);
    return (encoder.hasPackedTables ? [Buffer.concat(payloads)] : payloads).map((payload) =>
      encodeSegment(marker, payload),
    );
  });
  if (encoder.hasRestartInterval) {
    header.push(encodeSegment(restartInterval, encodeUint16(RESTART_INTERVAL)));
  }
  const scan = source.subarray(source.lastIndexOf(Buffer.from([0xff, JPEG_MARKERS.startOfScan])));
  const file = joinBytes(source.subarray(0, 2), ...header, scan);
  return encoder.hasJfifHeader ? prependJfifHeader(file) : file;
}

interface Changes extends Partial<Camera> {
  picture?: Sharp;
  thumbnail?: Sharp;
}

/** Builds a portrait as `camera` would write it, apart from `changes`. */
export async function buildCameraJpeg(camera: Camera, changes: Changes = {}): Promise<Buffer> {
  const { encoder, thumbnailEncoder, xmp, trailer } = { ...camera, ...changes };
  const { picture = drawScene("portrait"), thumbnail = picture.clone().resize(120) } = changes;
  const image = await encodeJpeg(picture, encoder);
  const file = prependExif(xmp ? prependXmp(image, xmp) : image, {
    ...PICTURE_SIZE,
    capturedAt: CAPTURE_TIME,
    modifiedAt: CAPTURE_TIME,
    thumbnail: await encodeJpeg(thumbnail, thumbnailEncoder),
    ...camera.exif,
    ...changes.exif,
  });
  return joinBytes(file, trailer ?? []);
}
