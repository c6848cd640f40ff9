import type { PhotoChecker } from "../../../functions/src/interfaces";

/** Creates the in-process checker. `readFile` returns the original stored at a `MediaStore` path. */
export function createPhotoChecker(readFile: (path: string) => Promise<Uint8Array>): PhotoChecker {
  return {
    async check(path) {
      // Imported on first use, so that functions without photos load no image library.
      const { checkPhoto } = await import("./checkPhoto");
      return checkPhoto(await readFile(path));
    },
  };
}
