import type { PhotoSize } from "../../../domain/photos";

/** Paths appear in URLs, so they hold the photo id only. */
export function getPhotoDirectory(photoId: string): string {
  return `photos/${photoId}`;
}

export function getOriginalPath(photoId: string): string {
  return `${getPhotoDirectory(photoId)}/original`;
}

export function getCopyPath(photoId: string, size: PhotoSize): string {
  return `${getPhotoDirectory(photoId)}/${size}.webp`;
}
