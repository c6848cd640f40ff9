import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** Creates a directory that is deleted when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "daylit-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
