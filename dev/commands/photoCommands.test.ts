import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { stripVTControlCharacters } from "node:util";
import { execa } from "execa";
import { afterAll, beforeAll, expect, it } from "vitest";
import { buildBox, buildHeic } from "../../test/support/images/heic";
import { buildCameraJpeg, CAMERAS } from "../../test/support/images/jpeg";
import { drawScene } from "../../test/support/images/pictures";

const directory = await mkdtemp(path.join(tmpdir(), "check-photo-"));
const FILES = {
  "camera/me.jpg": await buildCameraJpeg(CAMERAS.iphone),
  "misnamed/me.jpg": await drawScene("portrait").png().toBuffer(),
  "misnamed/damaged.heic": buildHeic({ properties: [buildBox("irot")] }),
};
const EXISTING_FILE_PATH = path.join(directory, "copies/me.jpg.webp");
let outputLines;

/** Runs a command as npm does when it is typed in `directory`. */
function runScript(script, commandArguments) {
  return execa("tsx", [script, ...commandArguments], {
    preferLocal: true,
    lines: true,
    env: { INIT_CWD: directory },
  });
}

beforeAll(async () => {
  for (const [name, contents] of Object.entries(FILES)) {
    await mkdir(path.join(directory, path.dirname(name)), { recursive: true });
    await writeFile(path.join(directory, name), contents);
  }
  await mkdir(path.dirname(EXISTING_FILE_PATH));
  await writeFile(EXISTING_FILE_PATH, "existing contents");
  const files = ["missing.jpg", ...Object.keys(FILES)];
  ({ stdout: outputLines } = await runScript("dev/commands/checkPhoto.ts", [
    "--out",
    "copies",
    ...files,
  ]));
}, 120_000);

afterAll(() => rm(directory, { recursive: true }));

it("prints one JSON line for each file and nothing else", () => {
  const ms = expect.any(Number);
  expect(outputLines.map((line) => JSON.parse(line))).toEqual([
    {
      file: "missing.jpg",
      verdict: "refused",
      score: null,
      reasons: [expect.stringContaining("no such file")],
      ms,
    },
    {
      file: "camera/me.jpg",
      verdict: "approved",
      score: 0.1,
      reasons: [expect.stringContaining("iPhone 16"), "Shows a clear face"],
      ms,
    },
    {
      file: "misnamed/me.jpg",
      verdict: "needs_review",
      score: 0.5,
      reasons: ["No camera details in the file"],
      ms,
    },
    {
      file: "misnamed/damaged.heic",
      verdict: "refused",
      score: null,
      reasons: [expect.stringContaining("damaged")],
      ms,
    },
  ]);
});

it("writes a separate copy of each readable file, also when names collide", async () => {
  const names = await readdir(path.join(directory, "copies"));
  expect(names.sort()).toEqual(["me.jpg.2.webp", "me.jpg.3.webp", "me.jpg.webp"]);
});

it("does not overwrite a file in the output directory", async () => {
  expect(await readFile(EXISTING_FILE_PATH, "utf8")).toBe("existing contents");
});

it("counts verdicts by class and by maker in eval-photos", { timeout: 120_000 }, async () => {
  const { stdout } = await runScript("dev/commands/evalPhotos.ts", ["."]);
  const rows = stdout.map((line) => stripVTControlCharacters(line).match(/\w+/g)?.join(" "));
  expect(rows).toContain(
    "index files approved needs_review rejected refused camera_original clear_face",
  );
  expect(rows).toContain("misnamed 2 0 1 0 1 0 1");
  expect(rows).toContain("APPLE 1 1 0 0 0 1 1");
});
