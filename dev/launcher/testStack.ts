import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { resolveFromRoot } from "../../scripts/paths";
import { PORTS } from "../addresses";
import { writeCheckerMode } from "../server/configurableChecker";
import { createMediaRouter } from "../server/mediaRouter";
import { getDiskMediaOptions, MEDIA_ROUTE } from "../server/standIns";
import { prepareStateDirectory } from "../server/statePaths";
import { startProcess } from "./childProcess";
import { STACK_PORTS, startEmulators } from "./emulators";
import { bundleDevFunctions } from "./functionsBundle";
import { startServer } from "./httpServer";
import { findChromium, requireEmulatorPrograms, requireFreePorts } from "./prerequisites";
import { LaunchError, type RegisterService } from "./runLauncher";

/** Serves a static export of the dev entry, which loads faster than Metro's development bundle. */
async function serveWebExport(registerService: RegisterService): Promise<void> {
  const bundler = registerService(
    startProcess("expo", ["export", "--platform=web", "--no-minify"], {
      cwd: resolveFromRoot("dev"),
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
  if ((await bundler.exitCode) !== 0) throw new LaunchError("The web export failed.");
  const app = express().use(express.static(resolveFromRoot("dev/dist")));
  registerService(await startServer(createServer(app), PORTS.app));
}

/**
 * Starts the emulators, the media server and optionally the web app on a temporary state
 * directory. Child processes find that directory in DAYLIT_STATE_DIRECTORY.
 */
export async function startTestStack(
  registerService: RegisterService,
  { needsBrowser }: { needsBrowser: boolean },
): Promise<void> {
  requireEmulatorPrograms();
  if (needsBrowser) findChromium();
  await requireFreePorts(STACK_PORTS);

  const stateDirectory = await mkdtemp(join(tmpdir(), "daylit-"));
  registerService({ stop: () => rm(stateDirectory, { recursive: true, force: true }) });
  process.env.DAYLIT_STATE_DIRECTORY = stateDirectory;
  const paths = prepareStateDirectory(stateDirectory);
  writeCheckerMode(paths.checkerMode, "0.1");

  const mediaApp = express().use(MEDIA_ROUTE, createMediaRouter(getDiskMediaOptions(paths)));
  registerService(await startServer(createServer(mediaApp), PORTS.desk));

  await bundleDevFunctions();
  const emulators = registerService(
    startEmulators({ stateDirectory, environment: { TMPDIR: stateDirectory } }),
  );
  await Promise.all([emulators.ready, needsBrowser ? serveWebExport(registerService) : null]);
}
