import { createServer } from "node:http";
import { initializeApp } from "firebase-admin/app";
import { createDependencies } from "../functions/src/dependencies";
import { resolveFromRoot } from "../scripts/paths";
import { PORTS, PROJECT_ID } from "./addresses";
import { createDeskApp } from "./desk/createDeskApp";
import { EMULATOR_LOG_PATH, STACK_PORTS, startEmulators } from "./launcher/emulators";
import { watchDevFunctions } from "./launcher/functionsBundle";
import { startServer } from "./launcher/httpServer";
import { startMetro } from "./launcher/metro";
import { requireEmulatorPrograms, requireFreePorts } from "./launcher/prerequisites";
import { LaunchError, runLauncher } from "./launcher/runLauncher";
import { printFunctionLog, printInstructions, printSignInCodes } from "./launcher/terminalOutput";
import { seedSamples } from "./samples/seedSamples";
import { writeCheckerMode } from "./server/configurableChecker";
import { createStandIns } from "./server/standIns";
import { prepareStateDirectory } from "./server/statePaths";

void runLauncher(async (registerService) => {
  const flags = process.argv.slice(2);
  if (flags.some((flag) => flag !== "--real")) {
    throw new LaunchError("Usage: npm run dev [-- --real]");
  }
  const usesRealAdapters = flags.includes("--real");
  requireEmulatorPrograms();
  await requireFreePorts(STACK_PORTS);
  console.log("Starting the emulators and bundling the app…");

  const paths = prepareStateDirectory(resolveFromRoot(".dev"));
  writeCheckerMode(paths.checkerMode, usesRealAdapters ? "real" : "0.1");
  const dependencies = createDependencies(
    initializeApp({ projectId: PROJECT_ID }),
    createStandIns(paths),
  );

  registerService(await watchDevFunctions());
  registerService(await startServer(createServer(createDeskApp(dependencies, paths)), PORTS.desk));
  const emulators = registerService(
    startEmulators({
      stateDirectory: paths.directory,
      extraArguments: [`--import=${paths.emulatorData}`, "--export-on-exit"],
    }),
  );
  emulators.onOutputLine(printFunctionLog);
  const metro = registerService(
    startMetro({ EXPO_PUBLIC_CALL_TRANSPORT: usesRealAdapters ? "webrtc" : "loopback" }),
  );
  await Promise.all([emulators.ready.then(() => seedSamples(dependencies)), metro.ready]);

  printInstructions(usesRealAdapters);
  printSignInCodes(paths.mail);
  await Promise.race([emulators.exitCode, metro.exitCode]);
  throw new LaunchError(`Expo or the emulators stopped: see above and ${EMULATOR_LOG_PATH}.`);
});
