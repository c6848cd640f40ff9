import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { ROOT_DIRECTORY } from "../../scripts/paths";

/** Starts `command`, by default in the repository root and with this process's terminal. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}) {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit", ...options });
  const exitCode = once(child, "exit").then(() => child.exitCode ?? 1);
  return {
    child,
    exitCode,
    async stop() {
      child.kill("SIGINT");
      await exitCode;
    },
  };
}
