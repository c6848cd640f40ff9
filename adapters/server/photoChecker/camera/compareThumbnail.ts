import sharp, { type Sharp } from "sharp";
import { type Bitmap, openBitmap, renderBitmap } from "../../../../functions/src/images/bitmap";
import { detectImageFormat } from "../../../../functions/src/images/imageFormat";
import { applyOrientation } from "../../../../functions/src/images/orientation";
import { measureGridDifference, sampleLuminanceGrid } from "./luminanceGrid";

const PREVIEW_SIDE_PIXELS = 256;
const MAX_THUMBNAIL_PIXELS = 2048 * 2048;
/** In standard deviations of luminance. Unrelated pictures differ by about 2. */
const MAX_DIFFERENCE = 0.6;

/**
 * Opens the largest region of `source` that has the aspect ratio of `target`.
 * `anchor` is 0 for the top or left edge, 0.5 for the centre and 1 for the opposite edge.
 */
function cropToAspectRatio(source: Bitmap, target: Bitmap, anchor: number): Sharp {
  const scale = Math.min(source.width / target.width, source.height / target.height);
  const width = Math.max(1, Math.round(target.width * scale));
  const height = Math.max(1, Math.round(target.height * scale));
  const left = Math.floor((source.width - width) * anchor);
  const top = Math.floor((source.height - height) * anchor);
  return openBitmap(source).extract({ left, top, width, height });
}

async function measureDifference(picture: Bitmap, thumbnail: Bitmap): Promise<number> {
  const preview = await renderBitmap(openBitmap(picture), PREVIEW_SIDE_PIXELS);
  // A camera stretches, crops or letterboxes the picture to fit its fixed thumbnail size.
  const alignments = [
    { left: openBitmap(preview), right: openBitmap(thumbnail) },
    { left: cropToAspectRatio(preview, thumbnail, 0.5), right: openBitmap(thumbnail) },
    ...[0, 0.5, 1].map((anchor) => ({
      left: openBitmap(preview),
      right: cropToAspectRatio(thumbnail, preview, anchor),
    })),
  ];
  const differences = alignments.map(async ({ left, right }) =>
    measureGridDifference(await sampleLuminanceGrid(left), await sampleLuminanceGrid(right)),
  );
  return Math.min(...(await Promise.all(differences)));
}

/** Returns null if `file` does not decode. */
async function decodeThumbnail(file: Buffer, orientation: number): Promise<Bitmap | null> {
  // sharp would also render formats that uploads may not have, such as SVG.
  if (detectImageFormat(file) !== "jpeg") return null;
  try {
    const thumbnail = sharp(file, { failOn: "error", limitInputPixels: MAX_THUMBNAIL_PIXELS });
    // A thumbnail has no orientation tag of its own: it takes the picture's.
    return await renderBitmap(await applyOrientation(thumbnail, orientation), PREVIEW_SIDE_PIXELS);
  } catch {
    return null;
  }
}

/** True if the EXIF thumbnail in `file` shows the same scene as the upright `picture`. */
export async function matchesThumbnail(
  picture: Bitmap,
  file: Buffer,
  orientation: number,
): Promise<boolean> {
  const thumbnail = await decodeThumbnail(file, orientation);
  return thumbnail !== null && (await measureDifference(picture, thumbnail)) <= MAX_DIFFERENCE;
}
