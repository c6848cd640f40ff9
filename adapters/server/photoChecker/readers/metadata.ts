import ExifReader, { type ExpandedTags } from "exifreader";
import { z } from "zod";
import { JPEG_MARKERS, parseJpeg } from "../../../../functions/src/images/containers/jpeg";
import type { ImageFormat } from "../../../../functions/src/images/imageFormat";
import { readSamsungTrailer } from "./samsungTrailer";
import { readXmp, readXmpValues } from "./xmp";

/** EXIF's description of the capture. A missing text field is an empty string. */
export interface CameraDetails {
  make: string;
  model: string;
  software: string;
  /** Local times in EXIF's format, `yyyy:MM:dd HH:mm:ss`. */
  capturedAt: string;
  modifiedAt: string;
  width?: number;
  height?: number;
  orientation: number;
  /** The first bytes of the maker note, which name its format. */
  makerNoteHeader: string;
  /** True if the tags are not in ascending order. exiftool and piexif sort what they write. */
  hasUnsortedTags: boolean;
  thumbnail?: Buffer;
}

export interface PhotoMetadata {
  /** False if a metadata block is malformed, in which case the other fields are incomplete. */
  isReadable: boolean;
  camera: CameraDetails;
  /** Values of the fields in which a program names itself. */
  toolNames: string[];
  /** Values of the free-text fields, which a program or a person may have written. */
  comments: string[];
  /** The keywords of PNG text chunks. */
  pngKeywords: string[];
  xmp: string;
  samsungTrailer: Map<string, Buffer>;
}

const MAX_DECOMPRESSED_BYTES = 8 * 1024 * 1024;
const MAKER_NOTE_HEADER_LENGTH = 16;
const SORTED_TAG_NAMES = ["Make", "Model", "Orientation", "XResolution", "YResolution", "DateTime"];
const XMP_COMMENT_PROPERTIES = ["Credit", "description", "UserComment"];

async function loadTags(file: Buffer): Promise<ExpandedTags | null> {
  try {
    return await ExifReader.load(file, {
      expanded: true,
      async: true,
      excludeTags: { xmp: true, icc: true, mpf: true },
      decompress: { maxDecompressedSize: MAX_DECOMPRESSED_BYTES },
    });
  } catch (error) {
    return error instanceof ExifReader.errors.MetadataMissingError ? {} : null;
  }
}

function getText(tag: { description: unknown } | undefined): string {
  return typeof tag?.description === "string" ? tag.description.trim() : "";
}

const rawTagSchema = z.object({ value: z.union([z.array(z.number()), z.array(z.string())]) });

/** Reads a tag that has no fixed encoding. Dropping NULs turns Latin text in UTF-16 into ASCII. */
function getRawText(tag: unknown): string {
  const values = rawTagSchema.safeParse(tag).data?.value ?? [];
  const isBytes = values.every((value) => typeof value === "number");
  return (isBytes ? Buffer.from(values).toString() : values.join("")).replaceAll("\0", "");
}

/** ExifReader adds the keys of `exif` in file order. */
function hasUnsortedTags(exif: object): boolean {
  const fileOrder = Object.keys(exif).filter((name) => SORTED_TAG_NAMES.includes(name));
  return fileOrder.join() !== SORTED_TAG_NAMES.filter((name) => name in exif).join();
}

function getCameraDetails({ exif = {}, Thumbnail }: ExpandedTags): CameraDetails {
  return {
    make: getText(exif.Make),
    model: getText(exif.Model),
    software: getText(exif.Software),
    capturedAt: getText(exif.DateTimeOriginal),
    modifiedAt: getText(exif.DateTime),
    width: exif.PixelXDimension?.value,
    height: exif.PixelYDimension?.value,
    // Some Android phones write 0, which is not a valid orientation.
    orientation: exif.Orientation?.value || 1,
    makerNoteHeader: getRawText(exif.MakerNote).slice(0, MAKER_NOTE_HEADER_LENGTH),
    hasUnsortedTags: hasUnsortedTags(exif),
    thumbnail: Thumbnail?.base64 ? Buffer.from(Thumbnail.base64, "base64") : undefined,
  };
}

function readXmpToolNames(xmp: string): string[] {
  // A catalogue program that only adds keywords also enters itself in the edit history.
  const changes = readXmpValues(xmp, "changed");
  const isMetadataOnly = changes.length > 0 && changes.every((change) => change === "/metadata");
  const properties = ["CreatorTool", "Software", ...(isMetadataOnly ? [] : ["softwareAgent"])];
  return properties.flatMap((property) => readXmpValues(xmp, property));
}

function readJpegComments(file: Buffer): string[] {
  return parseJpeg(file)
    .segments.filter((segment) => segment.marker === JPEG_MARKERS.comment)
    .map((segment) => segment.payload.toString());
}

export async function readMetadata(file: Buffer, format: ImageFormat): Promise<PhotoMetadata> {
  const [tags, xmp] = await Promise.all([loadTags(file), readXmp(file, format)]);
  const { exif = {}, iptc = {}, pngText = {} } = tags ?? {};
  return {
    isReadable: tags !== null,
    camera: getCameraDetails(tags ?? {}),
    toolNames: [
      ...[exif.Software, iptc["Originating Program"], pngText.Software].map(getText),
      ...readXmpToolNames(xmp),
    ],
    comments: [
      getRawText(exif.UserComment).replace(/^(ASCII|UNICODE)/, ""),
      ...[exif.ImageDescription, iptc.Credit, ...Object.values(pngText)].map(getText),
      // ComfyUI stores its graph in these two when it saves WebP.
      ...[exif.Make, exif.Model].map(getText),
      ...XMP_COMMENT_PROPERTIES.flatMap((property) => readXmpValues(xmp, property)),
      ...(format === "jpeg" ? readJpegComments(file) : []),
    ],
    pngKeywords: Object.keys(pngText),
    xmp,
    samsungTrailer: readSamsungTrailer(file),
  };
}
