import { DateTime } from "luxon";
import { parseJpeg } from "../../../../functions/src/images/containers/jpeg";
import type { Photo } from "../readers/readPhoto";
import { readXmpValues } from "../readers/xmp";

/** Night modes expose and process for a while before the file is written. */
const MAX_PROCESSING_SECONDS = 60;
const MAX_UTC_OFFSET_SECONDS = 14 * 3600;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Returns NaN for a missing or invalid time, which then contradicts nothing. */
function parseExifSeconds(time: string): number {
  return DateTime.fromFormat(time, "yyyy:MM:dd HH:mm:ss", { zone: "utc" }).toSeconds();
}

function hasOtherDimensions({ width, height, metadata: { camera } }: Photo): boolean {
  const isUpright = camera.width === width && camera.height === height;
  const isRotated = camera.width === height && camera.height === width;
  return !isUpright && !isRotated;
}

function isModifiedAfterCapture({ metadata: { camera } }: Photo): boolean {
  const delay = parseExifSeconds(camera.modifiedAt) - parseExifSeconds(camera.capturedAt);
  return delay > MAX_PROCESSING_SECONDS;
}

function hasForeignTrailer({ metadata: { camera, samsungTrailer } }: Photo): boolean {
  const utcSeconds = Number(samsungTrailer.get("Image_UTC_Data")?.toString()) / 1000;
  const offset = Math.abs(parseExifSeconds(camera.capturedAt) - utcSeconds);
  return offset > MAX_UTC_OFFSET_SECONDS + MAX_PROCESSING_SECONDS;
}

/** Tools copy the XMP that announces a gain map, but not the gain map after the image. */
function isGainMapMissing({ file, format, metadata }: Photo): boolean {
  const announcesGainMap = readXmpValues(metadata.xmp, "Semantic").includes("GainMap");
  if (format !== "jpeg" || !announcesGainMap) return false;
  return !parseJpeg(file).trailer.includes(JPEG_SIGNATURE);
}

const CONTRADICTIONS: [isPresent: (photo: Photo) => boolean, description: string][] = [
  [hasOtherDimensions, "the camera recorded a different size"],
  [isModifiedAfterCapture, "it was saved again after it was taken"],
  [hasForeignTrailer, "it holds two different capture times"],
  [isGainMapMissing, "its HDR layer is missing"],
];

/** Describes each way in which the metadata disagrees with the rest of the file. */
export function findContradictions(photo: Photo): string[] {
  return CONTRADICTIONS.filter(([isPresent]) => isPresent(photo)).map(
    ([, description]) => description,
  );
}
