import type { JpegEncoding } from "../readers/jpegEncoding";
import type { PhotoMetadata } from "../readers/metadata";
import { readXmpValues } from "../readers/xmp";
import type { MakerFamily } from "./makerFamily";

interface JpegEvidence extends PhotoMetadata {
  image: JpegEncoding;
  thumbnail: JpegEncoding;
}

/** The start of the luminance table of Google's camera app, the same from Pixel 3 to Pixel 10. */
const HDR_PLUS_TABLE_PREFIX = "03030402050101040401010404040103";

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

/** Huawei and others use libjpeg's layout with restart markers, which no library defaults to. */
function isRestartMarkerJpeg({ image, thumbnail, camera }: JpegEvidence): boolean {
  const hasVendorTables = image.libjpegQuality === null && camera.makerNoteHeader !== "";
  return image.hasRestartInterval && (hasVendorTables || thumbnail.hasRestartInterval);
}

/** A hardware encoder wrote both images. Libraries that pack their tables add a JFIF header. */
function isHardwareJpeg({ image, thumbnail }: JpegEvidence): boolean {
  return [image, thumbnail].every(
    ({ tableLayout, appIdentifiers }) =>
      tableLayout === "packed" && !appIdentifiers.includes("JFIF"),
  );
}

/** Go's encoder writes the same stream as Qualcomm's, which is plausible in a phone only. */
function isDedicatedCameraJpeg(evidence: JpegEvidence): boolean {
  const { libjpegQuality, subsampling, hasRestartInterval } = evidence.image;
  const resemblesGo = libjpegQuality !== null && subsampling === "4:2:0" && !hasRestartInterval;
  return isHardwareJpeg(evidence) && !resemblesGo;
}

const PROFILES: Record<MakerFamily, ((evidence: JpegEvidence) => boolean)[]> = {
  apple: [isAppleJpeg],
  google: [isHdrPlusJpeg],
  samsung: [isGalaxyJpeg, isHardwareJpeg, isHdrPlusJpeg],
  android: [isHardwareJpeg, isRestartMarkerJpeg, isHdrPlusJpeg],
  other: [isDedicatedCameraJpeg],
};

function isCameraEncoding({ tableLayout, subsampling, appIdentifiers }: JpegEncoding): boolean {
  return tableLayout !== "other" && subsampling !== "other" && !appIdentifiers.includes("Adobe");
}

/** True if the JPEG is encoded in one of the ways that the cameras of `family` encode. */
export function matchesJpegProfile(family: MakerFamily, evidence: JpegEvidence): boolean {
  // Cameras start with EXIF. Libraries start with JFIF, and exiftool leaves that in front.
  const [firstIdentifier] = evidence.image.appIdentifiers;
  const hasCameraHeader =
    firstIdentifier === "Exif" || (family === "apple" && firstIdentifier === "AMPF");
  return (
    hasCameraHeader &&
    isCameraEncoding(evidence.image) &&
    isCameraEncoding(evidence.thumbnail) &&
    PROFILES[family].some((matchesProfile) => matchesProfile(evidence))
  );
}
