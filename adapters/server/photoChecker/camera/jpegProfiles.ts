import { type JpegEncoding, readJpegEncoding } from "../readers/jpegEncoding";
import type { PhotoMetadata } from "../readers/metadata";
import { readXmpValues } from "../readers/xmp";
import type { MakerFamily } from "./makerFamily";

interface JpegEvidence extends PhotoMetadata {
  image: JpegEncoding;
  thumbnail: JpegEncoding;
}

/** The start of the luminance table of Google's camera app, the same from Pixel 3 to Pixel 10. */
const HDR_PLUS_TABLE_PREFIX = "03030402050101040401010404040103";
const OLD_QUALCOMM_THUMBNAIL = { longSidePixels: 512, libjpegQuality: 75 };

/** iPhones use a hardware encoder with Apple's own tables, for the thumbnail too. */
function isAppleJpeg({ image, thumbnail, camera }: JpegEvidence): boolean {
  return (
    image.tableLayout === "packed" &&
    image.libjpegQuality === null &&
    thumbnail.libjpegQuality === null &&
    /^\d+(\.\d+)*$/.test(camera.software)
  );
}

/**
 * Google's camera app, which has ports to other phones, keeps its maker note in extended XMP.
 * It gives its own tables to either the hardware encoder or libjpeg, whose JFIF header follows EXIF.
 */
function isHdrPlusJpeg({ image, thumbnail, camera, xmp }: JpegEvidence): boolean {
  return (
    camera.software.startsWith("HDR+") &&
    readXmpValues(xmp, "HasExtendedXMP").length > 0 &&
    (image.tableLayout === "packed" || image.appIdentifiers.includes("JFIF")) &&
    image.luminanceTable.startsWith(HDR_PLUS_TABLE_PREFIX) &&
    thumbnail.libjpegQuality === null &&
    thumbnail.luminanceTable !== image.luminanceTable
  );
}

/** Recent Galaxy phones write restart markers in both images, and append the capture time. */
function isGalaxyJpeg({ image, thumbnail, samsungTrailer }: JpegEvidence): boolean {
  return (
    image.hasRestartInterval && thumbnail.hasRestartInterval && samsungTrailer.has("Image_UTC_Data")
  );
}

/** Huawei and others use libjpeg's layout with restart markers and their own tables. */
function isRestartMarkerJpeg({ image, camera }: JpegEvidence): boolean {
  return image.hasRestartInterval && image.libjpegQuality === null && camera.makerNoteHeader !== "";
}

/** Apart from Go's, the libraries that pack their tables add a JFIF header. */
function isHardwareEncoding({ tableLayout, appIdentifiers }: JpegEncoding): boolean {
  return tableLayout === "packed" && !appIdentifiers.includes("JFIF");
}

function resemblesGo({ libjpegQuality, subsampling, hasRestartInterval }: JpegEncoding): boolean {
  return libjpegQuality !== null && subsampling === "4:2:0" && !hasRestartInterval;
}

function isDedicatedCameraJpeg({ image, thumbnail }: JpegEvidence): boolean {
  return isHardwareEncoding(image) && isHardwareEncoding(thumbnail) && !resemblesGo(image);
}

/** Qualcomm's encoder writes the same stream as Go's, so its files need a second trait. */
function isPhoneHardwareJpeg({ image, thumbnail, camera, samsungTrailer }: JpegEvidence): boolean {
  if (!isHardwareEncoding(image) || !isHardwareEncoding(thumbnail)) return false;
  if (!resemblesGo(image) || !resemblesGo(thumbnail)) return true;
  const hasOldQualcommThumbnail =
    thumbnail.longSidePixels === OLD_QUALCOMM_THUMBNAIL.longSidePixels &&
    thumbnail.libjpegQuality === OLD_QUALCOMM_THUMBNAIL.libjpegQuality;
  return camera.hasUnsortedTags || samsungTrailer.has("Image_UTC_Data") || hasOldQualcommThumbnail;
}

const PROFILES: Record<MakerFamily, ((evidence: JpegEvidence) => boolean)[]> = {
  apple: [isAppleJpeg],
  google: [isHdrPlusJpeg],
  samsung: [isGalaxyJpeg, isPhoneHardwareJpeg, isHdrPlusJpeg],
  android: [isPhoneHardwareJpeg, isRestartMarkerJpeg, isHdrPlusJpeg],
  other: [isDedicatedCameraJpeg],
};

function isCameraEncoding({ tableLayout, subsampling, appIdentifiers }: JpegEncoding): boolean {
  return tableLayout !== "other" && subsampling !== "other" && !appIdentifiers.includes("Adobe");
}

/**
 * Without a thumbnail, a packed layout is not enough, because iOS apps export it too. They write
 * neither 4:2:2 nor Samsung's trailer.
 */
function isOriginalWithoutThumbnail(
  family: MakerFamily,
  image: JpegEncoding,
  { samsungTrailer }: PhotoMetadata,
): boolean {
  if (!isHardwareEncoding(image)) return false;
  if (family === "samsung") return samsungTrailer.has("Image_UTC_Data");
  return family === "other" && image.subsampling === "4:2:2";
}

/** True if `image` is encoded in one of the ways that the cameras of `family` encode. */
export function matchesJpegProfile(
  family: MakerFamily,
  image: JpegEncoding,
  metadata: PhotoMetadata,
): boolean {
  // Cameras start with EXIF. Libraries start with JFIF, and exiftool leaves that in front.
  const [firstIdentifier] = image.appIdentifiers;
  const hasCameraHeader =
    firstIdentifier === "Exif" || (family === "apple" && firstIdentifier === "AMPF");
  if (!hasCameraHeader || !isCameraEncoding(image)) return false;
  // An iPhone may encode its thumbnail with ImageIO, but never its picture.
  if (image.tableLayout === "imageIo") return false;
  if (!metadata.camera.thumbnail) return isOriginalWithoutThumbnail(family, image, metadata);

  const thumbnail = readJpegEncoding(metadata.camera.thumbnail);
  return (
    isCameraEncoding(thumbnail) &&
    PROFILES[family].some((matchesProfile) => matchesProfile({ ...metadata, image, thumbnail }))
  );
}
