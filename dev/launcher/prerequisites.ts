import { spawnSync } from "node:child_process";
import { createServer } from "node:http";
import which from "which";
import { startServer } from "./httpServer";
import { LaunchError } from "./runLauncher";

export function requireEmulatorPrograms(): void {
  // macOS has a `java` on PATH that only prints an error, so the program is run, not looked up.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new LaunchError("Java is missing: install Java 17 or later for the Firestore emulator.");
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new LaunchError("The Firebase CLI is missing: run `npm install -g firebase-tools@14`.");
  }
}

export function findChromium(): string {
  const path = which.sync(process.env.CHROMIUM_PATH ?? "chromium", { nothrow: true });
  if (!path) throw new LaunchError("Chromium is missing: put it on PATH or set CHROMIUM_PATH.");
  return path;
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = await startServer(createServer(), port).catch((cause: unknown) => {
      throw new LaunchError(`Port ${port} is busy: stop the program that is using it.`, { cause });
    });
    await probe.stop();
  }
}
