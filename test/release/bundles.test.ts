import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { API_KEY, LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/addresses";
import { SAMPLE_DOMAIN, SAMPLES } from "../../dev/samples/samples";

const WEB_DIRECTORY = "dist/_expo/static/js/web";
const MAX_WEB_GZIP_BYTES = 800_000;

const DEV_STRINGS = [
  PROJECT_ID,
  API_KEY,
  SAMPLE_DOMAIN,
  LOOPBACK_HOST,
  ...[PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.desk].map((port) => `localhost:${port}`),
  ...SAMPLES.map(({ bio }) => bio),
];

function readFiles(directory, extension) {
  const fileNames = readdirSync(directory).filter((name) => name.endsWith(extension));
  expect(fileNames, `${extension} files in ${directory}`).not.toEqual([]);
  return fileNames.map((name) => readFileSync(join(directory, name), "utf8"));
}

describe.each([
  WEB_DIRECTORY,
  "dist/_expo/static/js/ios",
  "dist/_expo/static/js/android",
  "functions/lib",
])("%s", (directory) => {
  test("is built from no module of dev/ or test/", () => {
    const ownSources = readFiles(directory, ".map")
      .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
      .filter((source) => !source.includes("node_modules/"));
    expect(ownSources).toContainEqual(expect.stringContaining("/domain/limits.ts"));
    expect(ownSources.filter((source) => /\/(dev|test)\/|\.test\./.test(source))).toEqual([]);
  });

  test("holds no sample account or development address", () => {
    const code = readFiles(directory, ".js").join("\n");
    expect(DEV_STRINGS.filter((text) => code.includes(text))).toEqual([]);
  });
});

test("the web bundle's JavaScript is at most 800 KB gzipped", () => {
  const sizes = readFiles(WEB_DIRECTORY, ".js").map((code) => gzipSync(code).length);
  const totalBytes = sizes.reduce((total, size) => total + size);
  console.log(`Web JavaScript: ${totalBytes} bytes gzipped`);
  expect(totalBytes).toBeLessThanOrEqual(MAX_WEB_GZIP_BYTES);
});
