import type { BuildOptions } from "esbuild";
import { resolveFromRoot } from "./paths";

/** Bundles `index.ts` of `sourceDirectory` with the shared code, leaving npm packages external. */
export function getFunctionsBuildOptions(sourceDirectory: string): BuildOptions {
  return {
    entryPoints: [resolveFromRoot(sourceDirectory, "index.ts")],
    outfile: resolveFromRoot(sourceDirectory, "lib/index.js"),
    bundle: true,
    sourcemap: true,
    packages: "external",
    platform: "node",
    target: "node20",
    // An ES module bundle would hoist the image libraries out of their lazily imported modules.
    format: "cjs",
    logLevel: "warning",
  };
}
