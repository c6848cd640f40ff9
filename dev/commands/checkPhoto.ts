import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { checkLocalPhoto } from "./checkLocalPhoto";
import { resolveArgumentPath, runCommand } from "./commandLine";

const USAGE = "Usage: npm run -s check-photo -- [--out DIR] FILE...";

/** Names the copy of `files[index]`. Inputs that share a base name get a number each. */
function getCopyName(files: string[], index: number): string {
  const names = files.slice(0, index + 1).map((file) => path.basename(file));
  const occurrence = names.filter((name) => name === names[index]).length;
  return occurrence === 1 ? `${names[index]}.webp` : `${names[index]}.${occurrence}.webp`;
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

  for (const [index, file] of files.entries()) {
    const startTime = performance.now();
    const { verdict, score, reasons, copies } = await checkLocalPhoto(resolveArgumentPath(file));
    const ms = Math.round(performance.now() - startTime);
    if (outputDirectory && copies) {
      await writeFile(path.join(outputDirectory, getCopyName(files, index)), copies.full);
    }
    process.stdout.write(`${JSON.stringify({ file, verdict, score, reasons, ms })}\n`);
  }
});
