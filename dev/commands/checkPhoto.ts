import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { checkLocalPhoto } from "./checkLocalPhoto";
import { resolveArgumentPath, runCommand } from "./commandLine";

const USAGE = "Usage: npm run -s check-photo -- [--out DIR] FILE...";

/** Returns `<basePath>.webp`, or the first of `<basePath>.2.webp` and so on that does not exist. */
function findUnusedPath(basePath: string): string {
  let copyPath = `${basePath}.webp`;
  for (let suffix = 2; existsSync(copyPath); suffix++) copyPath = `${basePath}.${suffix}.webp`;
  return copyPath;
}

// libheif reports a damaged file with `console.log`, and stdout must hold only JSON lines.
console.log = console.error;

runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    options: { out: { type: "string" } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error(USAGE);
  const outputDirectory = values.out && resolveArgumentPath(values.out);
  if (outputDirectory) await mkdir(outputDirectory, { recursive: true });

  for (const file of files) {
    const startTime = performance.now();
    const { verdict, score, reasons, copies } = await checkLocalPhoto(resolveArgumentPath(file));
    const ms = Math.round(performance.now() - startTime);
    if (outputDirectory && copies) {
      await writeFile(findUnusedPath(path.join(outputDirectory, path.basename(file))), copies.full);
    }
    process.stdout.write(`${JSON.stringify({ file, verdict, score, reasons, ms })}\n`);
  }
});
