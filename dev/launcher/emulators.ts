import { createWriteStream, mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { createInterface } from "node:readline";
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
  configPath?: string;
  extraArguments?: string[];
  environment?: Record<string, string>;
  onOutputLine?: (line: string) => void;
}

/** Starts the Auth, Firestore and Functions emulators, and logs to `EMULATOR_LOG_PATH`. */
export function startEmulators({
  stateDirectory,
  configPath = resolveFromRoot("firebase.dev.json"),
  extraArguments = [],
  environment,
  onOutputLine,
}: EmulatorOptions) {
  const emulators = startProcess(
    "firebase",
    [
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      // Runs all functions in one process, instead of cold-starting a process for each.
      `--inspect-functions=${PORTS.functionsInspector}`,
      ...extraArguments,
    ],
    {
      cwd: stateDirectory,
      env: { ...process.env, ...environment, DAYLIT_STATE_DIRECTORY: stateDirectory },
      stdio: ["ignore", "pipe", "pipe"],
      // Keeps Ctrl-C from reaching the CLI twice: a second SIGINT makes it skip the data export.
      detached: true,
    },
  );

  mkdirSync(dirname(EMULATOR_LOG_PATH), { recursive: true });
  const log = createWriteStream(EMULATOR_LOG_PATH);
  const ready = new Promise<void>((resolve, reject) => {
    function handleLine(line: string) {
      log.write(`${line}\n`);
      onOutputLine?.(line);
      if (line.includes("All emulators ready")) resolve();
      if (line.includes("Failed to load function definition")) {
        reject(new LaunchError(`The functions failed to load: see ${EMULATOR_LOG_PATH}.`));
      }
    }
    for (const input of [emulators.child.stdout, emulators.child.stderr]) {
      if (input) createInterface({ input }).on("line", handleLine);
    }
    void emulators.exitCode.then(() =>
      reject(new LaunchError(`The emulators failed to start: see ${EMULATOR_LOG_PATH}.`)),
    );
  });
  return { ...emulators, ready };
}
