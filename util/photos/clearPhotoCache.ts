import { Directory, File, Paths } from "expo-file-system";

/** Where expo-image-picker and expo-image-manipulator write their copies. */
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** Deletes every picked original, which can hold a GPS position, and every preview. */
export function clearPhotoCache(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Deletes the picker's copy at `uri`. A file outside the cache is the member's own and is kept. */
export function deleteCachedPhoto(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
