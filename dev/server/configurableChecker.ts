import { readFileSync, writeFileSync } from "node:fs";
import * as z from "zod";
import type { PhotoChecker } from "../../functions/src/interfaces";

export const checkerModeSchema = z.enum(["0.1", "0.5", "0.9", "unreachable", "real"]);
export type CheckerMode = z.infer<typeof checkerModeSchema>;

export function readCheckerMode(modePath: string): CheckerMode {
  return checkerModeSchema.parse(readFileSync(modePath, "utf8"));
}

export function writeCheckerMode(modePath: string, mode: CheckerMode): void {
  writeFileSync(modePath, mode);
}

/** Reads the mode at `modePath` on every check, so that another process can change it. */
export function createConfigurableChecker(
  modePath: string,
  realChecker: PhotoChecker,
): PhotoChecker {
  return {
    check(path) {
      const mode = readCheckerMode(modePath);
      if (mode === "real") return realChecker.check(path);
      if (mode === "unreachable") return Promise.reject(new Error("Checker mode is unreachable."));
      return Promise.resolve({ score: Number(mode) });
    },
  };
}
