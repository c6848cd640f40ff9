import { randomBytes } from "node:crypto";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** The files that the functions process shares with the desk and the tests. */
export function getStatePaths(directory: string) {
  return {
    directory,
    secretKey: join(directory, "secret-key"),
    checkerMode: join(directory, "checker-mode"),
    mail: join(directory, "mail.jsonl"),
    pushes: join(directory, "pushes.jsonl"),
    media: join(directory, "media"),
    emulatorData: join(directory, "emulator-data"),
  };
}

export type StatePaths = ReturnType<typeof getStatePaths>;

/** Creates `directory` and its random secret key, unless they exist. */
export function prepareStateDirectory(directory: string): StatePaths {
  const paths = getStatePaths(directory);
  mkdirSync(directory, { recursive: true });
  if (!existsSync(paths.secretKey)) writeFileSync(paths.secretKey, randomBytes(32).toString("hex"));
  return paths;
}
