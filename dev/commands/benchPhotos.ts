import { readFile } from "node:fs/promises";
import { parseArgs } from "node:util";
import decodeHeic from "heic-decode";
import sharp from "sharp";
import { CARD_WIDTH_PIXELS } from "../../functions/src/images/renderCopies";
import { validateImage } from "../../functions/src/images/validateImage";
import { checkPhotoBytes } from "./checkLocalPhoto";
import { resolveArgumentPath, runCommand } from "./commandLine";
import { computeMedian } from "./computeMedian";

const USAGE = "Usage: npm run -s bench-photos -- FILE...";
const WARM_UP_RUN_COUNT = 2;
const MEASURED_RUN_COUNT = 5;

async function measureMs(operation: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await operation();
  return Math.round(performance.now() - startTime);
}

/** Times the path from bytes to verdict and copies against a bare decode, in alternating runs. */
async function benchmarkFile(original: Buffer) {
  const { format, width, height } = await validateImage(original);
  const decodeBare = () =>
    format === "heic"
      ? decodeHeic({ buffer: original })
      : sharp(original).resize(CARD_WIDTH_PIXELS).raw().toBuffer();

  const runs = [];
  for (let index = 0; index < WARM_UP_RUN_COUNT + MEASURED_RUN_COUNT; index++) {
    // Padding gives each run its own digest, so that `decodeImage` cannot reuse a result.
    const bytes = Buffer.concat([original, Buffer.alloc(index)]);
    runs.push({
      bare: await measureMs(decodeBare),
      check: await measureMs(() => checkPhotoBytes(bytes)),
    });
  }

  const measuredRuns = runs.slice(WARM_UP_RUN_COUNT);
  const bareMs = computeMedian(measuredRuns.map((run) => run.bare));
  const checkMs = computeMedian(measuredRuns.map((run) => run.check));
  return {
    megapixels: Math.round((width * height) / 1e6),
    bareMs,
    checkMs,
    ratio: Number((checkMs / bareMs).toFixed(1)),
    peakMegabytes: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}

runCommand(async () => {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) throw new Error(USAGE);
  for (const file of files) {
    const figures = await benchmarkFile(await readFile(resolveArgumentPath(file)));
    console.log(JSON.stringify({ file, ...figures }));
  }
});
