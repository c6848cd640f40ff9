import type { Sharp } from "sharp";

const BLOCK_SIDE = 4;
const BLOCKS_PER_SIDE = 8;
/** A block may move this many cells, because Pixel phones take the thumbnail from another frame. */
const MAX_SHIFT = 1;
const GRID_SIDE = BLOCK_SIDE * BLOCKS_PER_SIDE + 2 * MAX_SHIFT;
/** Cells that are cut from each edge, where a letterbox bleeds into the picture. */
const BORDER = 1;
/** Keeps sensor noise in a nearly flat picture from being amplified into a difference. */
const MIN_DEVIATION = 16;

/** Returns the grid indexes of `side` × `side` points, `step` apart, from (`start`, `start`). */
function listSquareIndexes(side: number, start: number, step = 1): number[] {
  const positions = Array.from({ length: side }, (_, index) => start + index * step);
  return positions.flatMap((row) => positions.map((column) => row * GRID_SIDE + column));
}

const BLOCK_ORIGINS = listSquareIndexes(BLOCKS_PER_SIDE, MAX_SHIFT, BLOCK_SIDE);
const CELL_OFFSETS = listSquareIndexes(BLOCK_SIDE, 0);
const SHIFT_OFFSETS = listSquareIndexes(2 * MAX_SHIFT + 1, -MAX_SHIFT);

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Samples luminance in standard deviations, because thumbnails get their own tone curve. */
export async function sampleLuminanceGrid(image: Sharp): Promise<number[]> {
  const pixels = await image
    .resize(GRID_SIDE + 2 * BORDER, GRID_SIDE + 2 * BORDER, { fit: "fill" })
    .extract({ left: BORDER, top: BORDER, width: GRID_SIDE, height: GRID_SIDE })
    .greyscale()
    .raw()
    .toBuffer();
  const samples = [...pixels];
  const mean = computeMean(samples);
  const deviation = Math.sqrt(computeMean(samples.map((sample) => (sample - mean) ** 2)));
  return samples.map((sample) => (sample - mean) / Math.max(deviation, MIN_DEVIATION));
}

function measureBlockDifference(left: number[], right: number[], origin: number): number {
  const indexes = CELL_OFFSETS.map((offset) => origin + offset);
  const differences = SHIFT_OFFSETS.map((shift) =>
    computeMean(indexes.map((index) => Math.abs((left[index] ?? 0) - (right[index + shift] ?? 0)))),
  );
  return Math.min(...differences);
}

/** Returns the worst block's difference, so that a background cannot average away a local edit. */
export function measureGridDifference(left: number[], right: number[]): number {
  return Math.max(...BLOCK_ORIGINS.map((origin) => measureBlockDifference(left, right, origin)));
}
