import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { readPhoto } from "../../adapters/server/photoChecker/readers/readPhoto";
import { checkLocalPhoto, type LocalResult } from "./checkLocalPhoto";
import { resolveArgumentPath, runCommand } from "./commandLine";
import { computeMedian } from "./computeMedian";

const USAGE = "Usage: npm run eval-photos -- DIR, where DIR has one subdirectory for each class";
const VERDICTS: LocalResult["verdict"][] = ["approved", "needs_review", "rejected", "refused"];

/** Returns the files in each subdirectory of `directory`. The subdirectory names their class. */
async function listLabelledFiles(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith("."))
    .map((entry) => ({
      className: path.relative(directory, entry.parentPath),
      filePath: path.join(entry.parentPath, entry.name),
    }))
    .filter(({ className }) => className !== "" && !className.startsWith("."));
}

/** Returns the first word of EXIF's Make, since one maker spells its name in several ways. */
async function readMaker(filePath: string): Promise<string> {
  const { metadata } = await readPhoto(await readFile(filePath));
  return metadata.camera.make.toUpperCase().replace(/ .*/, "");
}

async function evaluateFile(className: string, filePath: string) {
  const { verdict, findings, copies } = await checkLocalPhoto(filePath);
  return {
    className,
    verdict,
    codes: findings.map((finding) => finding.code),
    maker: copies ? await readMaker(filePath) : "",
    copyLengths: copies && { card: copies.card.length, avatar: copies.avatar.length },
  };
}

type Evaluation = Awaited<ReturnType<typeof evaluateFile>>;

function countOutcomes(evaluations: Evaluation[]) {
  const verdictCounts = VERDICTS.map(
    (verdict) => [verdict, evaluations.filter((row) => row.verdict === verdict).length] as const,
  );
  return {
    files: evaluations.length,
    ...Object.fromEntries(verdictCounts),
    camera_original: evaluations.filter(({ codes }) => codes.includes("camera_original")).length,
    clear_face: evaluations.filter(({ codes }) => codes.includes("clear_face")).length,
  };
}

function printTable(evaluations: Evaluation[], key: "className" | "maker"): void {
  const groups = [...new Set(evaluations.map((row) => row[key]))].filter(Boolean).sort();
  const rows = groups.map((group) => [
    group,
    countOutcomes(evaluations.filter((row) => row[key] === group)),
  ]);
  console.table(Object.fromEntries(rows));
}

runCommand(async () => {
  const [directory] = parseArgs({ allowPositionals: true }).positionals;
  const files = directory ? await listLabelledFiles(resolveArgumentPath(directory)) : [];
  if (files.length === 0) throw new Error(USAGE);

  const evaluations: Evaluation[] = [];
  for (const { className, filePath } of files) {
    evaluations.push(await evaluateFile(className, filePath));
  }

  console.log("By class");
  printTable(evaluations, "className");
  console.log("By camera maker");
  printTable(evaluations, "maker");
  for (const size of ["card", "avatar"] as const) {
    const lengths = evaluations.flatMap(({ copyLengths }) => copyLengths?.[size] ?? []);
    console.log(`Median ${size} copy: ${(computeMedian(lengths) / 1000).toFixed(1)} KB`);
  }
});
