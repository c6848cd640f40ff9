import { createWriteStream, mkdirSync } from "node:fs";
import { dirname } from "node:path";
import firebaseConfig from "../../firebase.dev.json";
import { resolveFromRoot } from "../../scripts/paths";
import { PORTS, PROJECT_ID } from "../addresses";
import { startProcess } from "./childProcess";
import { LaunchError } from "./runLauncher";

export const EMULATOR_LOG_PATH = resolveFromRoot("artifacts/emulators.log");

const { hub, logging, eventarc, tasks } = firebaseConfig.emulators;
export const STACK_PORTS = [
  ...Object.values(PORTS),
  ...[hub, logging, eventarc, tasks].map(({ port }) => port),
];

interface EmulatorOptions {
  stateDirectory: string;
  extraArguments?: string[];
  environment?: Record<string, string>;
}

/** Starts the Auth, Firestore and Functions emulators, and logs to `EMULATOR_LOG_PATH`. */
export function startEmulators({
  stateDirectory,
  extraArguments = [],
  environment,
}: EmulatorOptions) {
  const emulators = startProcess(
    "firebase",
    [
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      `--config=${resolveFromRoot("firebase.dev.json")}`,
      // Runs all functions in one process, instead of cold-starting a process for each.
      `--inspect-functions=${PORTS.functionsInspector}`,
      ...extraArguments,
    ],
    {
      cwd: stateDirectory,
      env: {
        ...process.env,
        ...environment,
        DAYLIT_STATE_DIRECTORY: stateDirectory,
        // In seconds. The default of 10 is too short while the app is bundled on the same cores.
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      },
      stdio: ["ignore", "pipe", "pipe"],
      // Keeps Ctrl-C from reaching the CLI twice: a second SIGINT makes it skip the data export.
      detached: true,
    },
  );

  mkdirSync(dirname(EMULATOR_LOG_PATH), { recursive: true });
  const log = createWriteStream(EMULATOR_LOG_PATH);
  let hasLoadedFunctions = false;
  emulators.onOutputLine((line) => {
    log.write(`${line}\n`);
    hasLoadedFunctions ||= line.includes("Loaded functions definitions");
  });

  const failureMessage = `The emulators failed to start: see ${EMULATOR_LOG_PATH}.`;
  const ready = emulators.waitForOutput("All emulators ready", failureMessage).then(() => {
    // The CLI reports that it is ready even if the functions bundle threw while loading.
    if (!hasLoadedFunctions) throw new LaunchError(failureMessage);
  });
  return { ...emulators, ready };
}
