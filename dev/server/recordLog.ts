import { appendFileSync, existsSync, readFileSync } from "node:fs";

export function appendRecord(path: string, record: object): void {
  appendFileSync(path, `${JSON.stringify(record)}\n`);
}

/** Returns the records of the JSON Lines file at `path`, oldest first. */
export function readRecords<Entry>(path: string): Entry[] {
  if (!existsSync(path)) return [];
  // The text after the last newline is empty, or a record that another process is still writing.
  const lines = readFileSync(path, "utf8").split("\n").slice(0, -1);
  return lines.map((line) => JSON.parse(line) as Entry);
}
