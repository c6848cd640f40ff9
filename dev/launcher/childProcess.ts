import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { ROOT_DIRECTORY } from "../../scripts/paths";
import { LaunchError } from "./runLauncher";

/** Starts `command`, by default in the repository root and with this process's terminal. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  const exitCode = once(child, "exit").then(() => child.exitCode ?? 1);

  /** Calls `listener` with each line of the output streams that `options.stdio` pipes. */
  function onOutputLine(listener: (line: string) => void): void {
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on("line", listener);
    }
  }

  /** Resolves at the first line that contains `text`. Rejects if the process exits first. */
  function waitForOutput(text: string, failureMessage: string): Promise<void> {
    return new Promise((resolve, reject) => {
      onOutputLine((line) => {
        if (line.includes(text)) resolve();
      });
      exitCode.then(() => reject(new LaunchError(failureMessage)), reject);
    });
  }

  async function stop(): Promise<void> {
    child.kill("SIGINT");
    await exitCode;
  }

  return { exitCode, onOutputLine, waitForOutput, stop };
}
