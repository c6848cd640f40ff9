import { startProcess } from "./launcher/childProcess";
import { LaunchError, runLauncher } from "./launcher/runLauncher";
import { startTestStack } from "./launcher/testStack";

interface Suite {
  command: string;
  args: string[];
  requires: "nothing" | "emulators" | "browser";
}

const SUITES: Record<string, Suite> = {
  server: { command: "vitest", args: ["run", "--project=!release"], requires: "emulators" },
  components: { command: "jest", args: [], requires: "nothing" },
  browser: { command: "playwright", args: ["test", "--project=browser"], requires: "browser" },
  screens: { command: "playwright", args: ["test", "--project=screens"], requires: "browser" },
  chromium: { command: "playwright", args: ["test"], requires: "browser" },
  release: { command: "vitest", args: ["run", "--project=release"], requires: "emulators" },
};

const DEFAULT_SUITE_NAMES = ["server", "components", "browser"];

function getSuite(name: string) {
  const suite = SUITES[name];
  if (suite) return { ...suite, name };
  throw new LaunchError(`Unknown suite "${name}": use one of ${Object.keys(SUITES).join(", ")}.`);
}

// Usage: runTests.ts [suite [arguments for its runner]]
void runLauncher(async (registerService) => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  const suites = (suiteName ? [suiteName] : DEFAULT_SUITE_NAMES).map(getSuite);
  if (suites.some(({ requires }) => requires !== "nothing")) {
    const needsBrowser = suites.some(({ requires }) => requires === "browser");
    await startTestStack(registerService, { needsBrowser });
  }

  const failedNames: string[] = [];
  for (const { name, command, args } of suites) {
    const runner = registerService(startProcess(command, [...args, ...runnerArguments]));
    if ((await runner.exitCode) !== 0) failedNames.push(name);
  }
  if (failedNames.length > 0) throw new LaunchError(`Failed suites: ${failedNames.join(", ")}.`);
  console.log(`Passed suites: ${suites.map(({ name }) => name).join(", ")}.`);
  return 0;
});
