import sharp, { type Sharp } from "sharp";
import { type Bitmap, openBitmap, renderBitmap } from "../../../../functions/src/images/bitmap";

const GRID_SIZE = 32;
const BLOCK_SIZE = 4;
const PREVIEW_SIDE_PIXELS = 256;
/** In standard deviations of luminance, for the block that differs most. */
const MAX_BLOCK_DIFFERENCE = 0.6;
/** Keeps sensor noise in a nearly flat picture from being amplified into a difference. */
const MIN_LUMINANCE_DEVIATION = 16;

/** Samples luminance on a grid, normalized because thumbnails get their own tone curve. */
async function sampleLuminance(image: Sharp): Promise<number[]> {
  const grid = image.resize(GRID_SIZE, GRID_SIZE, { fit: "fill" }).greyscale();
  const samples = [...(await grid.raw().toBuffer())];
  const mean = computeMean(samples);
  const deviation = Math.sqrt(computeMean(samples.map((sample) => (sample - mean) ** 2)));
  return samples.map((sample) => (sample - mean) / Math.max(deviation, MIN_LUMINANCE_DEVIATION));
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Compares block by block, so that a replaced face is not averaged away by its background. */
function computeMaxBlockDifference(left: number[], right: number[]): number {
  const blocksPerRow = GRID_SIZE / BLOCK_SIZE;
  const blockSums = new Map<number, number>();
  left.forEach((sample, index) => {
    const blockRow = Math.floor(index / GRID_SIZE / BLOCK_SIZE);
    const blockColumn = Math.floor((index % GRID_SIZE) / BLOCK_SIZE);
    const blockIndex = blockRow * blocksPerRow + blockColumn;
    const difference = Math.abs(sample - (right[index] ?? 0));
    blockSums.set(blockIndex, (blockSums.get(blockIndex) ?? 0) + difference);
  });
  return Math.max(...blockSums.values()) / BLOCK_SIZE ** 2;
}

/** Opens the largest centred region of `source` that has the aspect ratio of `target`. */
function cropToAspectRatio(source: Bitmap, target: Bitmap): Sharp {
  const scale = Math.min(source.width / target.width, source.height / target.height);
  const width = Math.max(1, Math.round(target.width * scale));
  const height = Math.max(1, Math.round(target.height * scale));
  const left = Math.floor((source.width - width) / 2);
  const top = Math.floor((source.height - height) / 2);
  return openBitmap(source).extract({ left, top, width, height });
}

export async function measureDifference(picture: Bitmap, thumbnail: Bitmap): Promise<number> {
  const preview = await renderBitmap(openBitmap(picture), PREVIEW_SIDE_PIXELS);
  // A camera stretches, letterboxes or crops the picture to fit its fixed thumbnail size.
  const alignments: [Sharp, Sharp][] = [
    [openBitmap(preview), openBitmap(thumbnail)],
    [openBitmap(preview), cropToAspectRatio(thumbnail, preview)],
    [cropToAspectRatio(preview, thumbnail), openBitmap(thumbnail)],
  ];
  const differences = alignments.map(async ([left, right]) =>
    computeMaxBlockDifference(await sampleLuminance(left), await sampleLuminance(right)),
  );
  return Math.min(...(await Promise.all(differences)));
}

/** Returns null if `file` does not decode. */
export async function decodeThumbnail(file: Buffer, orientation: number): Promise<Bitmap | null> {
  try {
    // A thumbnail has no orientation tag of its own: it takes the picture's.
    const tagged = await sharp(file, { failOn: "error", limitInputPixels: 2048 * 2048 })
      .withMetadata({ orientation })
      .tiff({ compression: "none" })
      .toBuffer();
    return await renderBitmap(sharp(tagged, { autoOrient: true }));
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
  return (
    thumbnail !== null && (await measureDifference(picture, thumbnail)) <= MAX_BLOCK_DIFFERENCE
  );
}
