import path from "node:path";

/** Resolves `argument` from the directory in which it was typed: npm runs scripts at the root. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** Runs `main`, and reports a failure as one line and a non-zero exit code. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
