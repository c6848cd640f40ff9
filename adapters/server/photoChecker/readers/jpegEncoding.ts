import {
  JPEG_MARKERS,
  type JpegSegment,
  parseJpeg,
} from "../../../../functions/src/images/containers/jpeg";

/** What a JPEG's encoder chose. Copying metadata onto a file changes none of it. */
export interface JpegEncoding {
  /**
   * "packed" has one segment for each kind of table, as hardware writes. "split" has one for each
   * table, as libjpeg writes. "imageIo" is split with the Huffman tables first, as Apple's software
   * writes. All three are baseline colour with the standard Huffman tables. "other" is FFmpeg's
   * output and any progressive or optimized file: a camera has no time for the second pass.
   */
  tableLayout: "packed" | "split" | "imageIo" | "other";
  /** The luminance quantization table in zigzag order, as hexadecimal digits. */
  luminanceTable: string;
  /** The libjpeg quality that yields `luminanceTable`, or null for a custom table. */
  libjpegQuality: number | null;
  subsampling: "4:2:0" | "4:2:2" | "other";
  hasRestartInterval: boolean;
  longSidePixels: number;
  /** The identifiers of the APP segments in file order, such as "Exif", "JFIF" and "Adobe". */
  appIdentifiers: string[];
}

/** Table K.1 of ITU-T T.81 in zigzag order, which libjpeg scales by its quality setting. */
const STANDARD_LUMINANCE_TABLE = [
  16, 11, 12, 14, 12, 10, 16, 14, 13, 14, 18, 17, 16, 19, 24, 40, 26, 24, 22, 22, 24, 49, 35, 37,
  29, 40, 58, 51, 61, 60, 57, 51, 56, 55, 64, 72, 92, 78, 64, 68, 87, 69, 55, 56, 80, 109, 81, 87,
  95, 98, 103, 104, 103, 62, 77, 113, 121, 112, 100, 120, 92, 101, 103, 99,
];
/** The combined payload length of the four Huffman tables in T.81, Annex K. */
const STANDARD_HUFFMAN_LENGTH = 416;
const QUANTIZATION_TABLE_LENGTH = 65;
const FFMPEG_DC_QUANTIZER = 8;
const FRAME_OFFSETS = { height: 1, width: 3, luminanceSampling: 7 };
/** 0x12 is 4:2:2 after a lossless quarter turn. */
const SUBSAMPLINGS: Record<number, JpegEncoding["subsampling"]> = {
  0x22: "4:2:0",
  0x21: "4:2:2",
  0x12: "4:2:2",
};

function buildLibjpegTable(quality: number): string {
  const percent = quality < 50 ? Math.floor(5000 / quality) : 200 - 2 * quality;
  const scaled = STANDARD_LUMINANCE_TABLE.map((value) => Math.round((value * percent) / 100));
  return Buffer.from(scaled.map((value) => Math.min(Math.max(value, 1), 255))).toString("hex");
}

const LIBJPEG_QUALITIES = new Map(
  Array.from({ length: 100 }, (_, index) => [buildLibjpegTable(index + 1), index + 1]),
);

function getPayloads(segments: JpegSegment[], marker: number): Buffer[] {
  return segments.filter((segment) => segment.marker === marker).map(({ payload }) => payload);
}

/** FFmpeg packs its tables as hardware does, but has one quantization table, which it may repeat. */
function hasFfmpegTables(tables: Buffer): boolean {
  if (tables.length < 2 * QUANTIZATION_TABLE_LENGTH) return true;
  const luminance = tables.subarray(1, QUANTIZATION_TABLE_LENGTH);
  const chrominance = tables.subarray(QUANTIZATION_TABLE_LENGTH + 1);
  return luminance[0] === FFMPEG_DC_QUANTIZER && luminance.equals(chrominance);
}

function getTableLayout(segments: JpegSegment[]): JpegEncoding["tableLayout"] {
  const quantization = getPayloads(segments, JPEG_MARKERS.quantizationTables);
  const huffman = getPayloads(segments, JPEG_MARKERS.huffmanTables);
  if (Buffer.concat(huffman).length !== STANDARD_HUFFMAN_LENGTH) return "other";
  if (hasFfmpegTables(Buffer.concat(quantization))) return "other";
  if (quantization.length === 1 && huffman.length === 1) return "packed";
  if (quantization.length !== 2 || huffman.length !== 4) return "other";
  const markers = segments.map(({ marker }) => marker);
  const hasLibjpegOrder =
    markers.indexOf(JPEG_MARKERS.quantizationTables) < markers.indexOf(JPEG_MARKERS.huffmanTables);
  return hasLibjpegOrder ? "split" : "imageIo";
}

/** Returns 0 if `frame` is missing or truncated, as it can be in a thumbnail. */
function readLongSide(frame: Buffer | undefined): number {
  if (!frame || frame.length < FRAME_OFFSETS.luminanceSampling) return 0;
  const { width, height } = FRAME_OFFSETS;
  return Math.max(frame.readUInt16BE(width), frame.readUInt16BE(height));
}

function getAppIdentifier({ payload }: JpegSegment): string {
  const header = payload.toString("latin1", 0, 18);
  // Apple marks a file that has several images by extending the JFIF header with "AMPF".
  if (header.startsWith("JFIF") && header.endsWith("AMPF")) return "AMPF";
  return /^\w*/.exec(header)?.[0] ?? "";
}

export function readJpegEncoding(file: Buffer): JpegEncoding {
  const { segments } = parseJpeg(file);
  const [frame] = getPayloads(segments, JPEG_MARKERS.baselineFrame);
  const [quantization] = getPayloads(segments, JPEG_MARKERS.quantizationTables);
  const luminanceTable = quantization?.toString("hex", 1, QUANTIZATION_TABLE_LENGTH) ?? "";
  return {
    tableLayout: frame ? getTableLayout(segments) : "other",
    luminanceTable,
    libjpegQuality: LIBJPEG_QUALITIES.get(luminanceTable) ?? null,
    subsampling: SUBSAMPLINGS[frame?.[FRAME_OFFSETS.luminanceSampling] ?? 0] ?? "other",
    hasRestartInterval: getPayloads(segments, JPEG_MARKERS.restartInterval).length > 0,
    longSidePixels: readLongSide(frame),
    appIdentifiers: segments
      .filter(({ marker }) => marker >= JPEG_MARKERS.app0 && marker <= JPEG_MARKERS.app15)
      .map(getAppIdentifier),
  };
}
