import type { JpegEncoding } from "../readers/jpegEncoding";
import type { PhotoMetadata } from "../readers/metadata";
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

/** HDR+ uses its own tables with either encoder. Ports of the app run on other phones. */
function isHdrPlusJpeg({ image, thumbnail, camera }: JpegEvidence): boolean {
  return (
    camera.software.startsWith("HDR+") &&
    image.luminanceTable.startsWith(HDR_PLUS_TABLE_PREFIX) &&
    thumbnail.libjpegQuality === null &&
    thumbnail.luminanceTable !== image.luminanceTable
  );
}

/** Before Pixel 3, HDR+ used libjpeg's tables and put EXIF in front of the JFIF header. */
function isEarlyHdrPlusJpeg({ image, thumbnail, camera }: JpegEvidence): boolean {
  return (
    camera.makerNoteHeader.startsWith("HDRP") &&
    image.appIdentifiers.includes("JFIF") &&
    image.libjpegQuality === 95 &&
    thumbnail.libjpegQuality === 60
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

/** MediaTek's camera gives a JFIF header and 4:2:2 sampling to the thumbnail only. */
function isMediaTekJpeg({ image, thumbnail, camera }: JpegEvidence): boolean {
  return (
    camera.software.startsWith("MediaTek Camera") &&
    !image.appIdentifiers.includes("JFIF") &&
    image.subsampling === "4:2:0" &&
    thumbnail.appIdentifiers.includes("JFIF") &&
    thumbnail.subsampling === "4:2:2"
  );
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
  google: [isHdrPlusJpeg, isEarlyHdrPlusJpeg],
  samsung: [isGalaxyJpeg, isHardwareJpeg, isHdrPlusJpeg],
  android: [isHardwareJpeg, isRestartMarkerJpeg, isMediaTekJpeg, isHdrPlusJpeg],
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
