import { matchesThumbnail } from "../camera/compareThumbnail";
import { findContradictions } from "../camera/contradictions";
import { matchesHeicProfile } from "../camera/heicProfiles";
import { matchesJpegProfile } from "../camera/jpegProfiles";
import { getMakerFamily } from "../camera/makerFamily";
import { readHeifLayout } from "../readers/heifLayout";
import { readJpegEncoding } from "../readers/jpegEncoding";
import type { Photo } from "../readers/readPhoto";
import type { Finding } from "../scoring";

function isEncodedByCamera({ file, format, metadata }: Photo): boolean {
  const family = getMakerFamily(metadata.camera.make);
  if (format === "heic") return matchesHeicProfile(family, readHeifLayout(file), metadata);
  return format === "jpeg" && matchesJpegProfile(family, readJpegEncoding(file), metadata);
}

/**
 * EXIF is easy to copy, so it only names the camera. The evidence is that the picture is encoded
 * as that camera encodes, and that nothing else in the file disagrees.
 */
export async function checkCameraOriginal(photo: Photo): Promise<Finding[]> {
  const { camera, isReadable } = photo.metadata;
  if (!isReadable) return [{ code: "metadata_unreadable", detail: "camera details" }];
  if (!camera.make || !camera.model) return [{ code: "no_camera_details" }];

  const cameraName = camera.model.startsWith(camera.make)
    ? camera.model
    : `${camera.make} ${camera.model}`;
  const doubts = findContradictions(photo).map((detail): Finding => ({
    code: "camera_contradiction",
    detail,
  }));
  if (
    camera.thumbnail &&
    !(await matchesThumbnail(photo.bitmap, camera.thumbnail, camera.orientation))
  ) {
    doubts.push({ code: "thumbnail_mismatch" });
  }
  if (!isEncodedByCamera(photo)) doubts.push({ code: "camera_unconfirmed", detail: cameraName });
  return doubts.length > 0 ? doubts : [{ code: "camera_original", detail: cameraName }];
}
