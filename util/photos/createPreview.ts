import { ImageManipulator } from "expo-image-manipulator";
import type { PickedFile } from "../../types/photoUpload";

const PREVIEW_WIDTH_PIXELS = 480;

/** Returns the URI of a small copy of `file` for its tile. The copy is never uploaded. */
export async function createPreview(file: PickedFile): Promise<string | null> {
  const context = ImageManipulator.manipulate(file.uri);
  try {
    const image = await context.resize({ width: PREVIEW_WIDTH_PIXELS }).renderAsync();
    const { uri } = await image.saveAsync({ compress: 0.8 });
    image.release();
    return uri;
  } catch {
    // The server reads formats that a device may not, such as HEIC, and it alone refuses a file.
    return null;
  } finally {
    context.release();
  }
}
