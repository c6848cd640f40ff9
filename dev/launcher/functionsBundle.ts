import { build, context, type BuildOptions } from "esbuild";
import { getFunctionsBuildOptions } from "../../scripts/functionsBuildOptions";
import { LOOPBACK_ENVIRONMENT } from "../loopbackEnvironment";

/** The emulator sets K_SERVICE, which makes firebase-admin call the cloud metadata address. */
const LOOPBACK_BANNER = `
process.env.METADATA_SERVER_DETECTION = "none";
process.env.GCE_METADATA_HOST = "${LOOPBACK_ENVIRONMENT.GCE_METADATA_HOST}";
delete process.env.K_SERVICE;`;

const BUILD_OPTIONS: BuildOptions = {
  ...getFunctionsBuildOptions("dev/functions"),
  banner: { js: LOOPBACK_BANNER },
};

export async function bundleDevFunctions(): Promise<void> {
  await build(BUILD_OPTIONS);
}

/** Bundles now and after each edit. The emulator reloads when the bundle changes. */
export async function watchDevFunctions() {
  const buildContext = await context(BUILD_OPTIONS);
  await buildContext.rebuild();
  await buildContext.watch();
  return { stop: () => buildContext.dispose() };
}
