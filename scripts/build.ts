import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { buildSync } from "esbuild";
import { readAppSettings } from "../settings";
import { getFunctionsBuildOptions } from "./functionsBuildOptions";
import { resolveFromRoot, ROOT_DIRECTORY } from "./paths";

/** Only warns, so that CI and a fresh clone can verify the build without an operator's values. */
function warnOfInvalidSettings(): void {
  const settingsPath = resolveFromRoot(".env");
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
  try {
    readAppSettings();
  } catch (error) {
    console.warn(`\nThe app in dist/ will refuse to start. ${String(error)}`);
  }
}

function buildApp(): void {
  const args = [
    "export",
    "--platform=all",
    "--source-maps=external",
    // The native build compiles the Hermes bytecode.
    "--no-bytecode",
    // Metro's cache holds the settings that an earlier build inlined.
    "--clear",
  ];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync("expo", args, { cwd: ROOT_DIRECTORY, env, stdio: "inherit" });
  warnOfInvalidSettings();
}

// Usage: build.ts [functions]
buildSync(getFunctionsBuildOptions("functions"));
console.log("Built functions/lib/.");
if (process.argv[2] !== "functions") buildApp();
