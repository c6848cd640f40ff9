import { startProcess } from "./launcher/childProcess";
import { LaunchError, runLauncher } from "./launcher/runLauncher";
import { startTestStack } from "./launcher/testStack";

interface Suite {
  command: string;
  args: string[];
  needsBrowser: boolean;
}

const SUITES: Record<string, Suite> = {
  server: { command: "vitest", args: ["run", "--project=!release"], needsBrowser: false },
  browser: { command: "playwright", args: ["test", "--project=browser"], needsBrowser: true },
  screens: { command: "playwright", args: ["test", "--project=screens"], needsBrowser: true },
  chromium: { command: "playwright", args: ["test"], needsBrowser: true },
  release: { command: "vitest", args: ["run", "--project=release"], needsBrowser: false },
};

const DEFAULT_SUITE_NAMES = ["server", "browser"];

function getSuite(name: string) {
  const suite = SUITES[name];
  if (suite) return { ...suite, name };
  throw new LaunchError(`Unknown suite "${name}": use one of ${Object.keys(SUITES).join(", ")}.`);
}

// Usage: runTests.ts [suite [arguments for its runner]]
void runLauncher(async (registerService) => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  const suites = (suiteName ? [suiteName] : DEFAULT_SUITE_NAMES).map(getSuite);
  const needsBrowser = suites.some((suite) => suite.needsBrowser);
  await startTestStack(registerService, { needsBrowser });

  const failedNames: string[] = [];
  for (const { name, command, args } of suites) {
    const runner = registerService(startProcess(command, [...args, ...runnerArguments]));
    if ((await runner.exitCode) !== 0) failedNames.push(name);
  }
  if (failedNames.length > 0) throw new LaunchError(`Failed suites: ${failedNames.join(", ")}.`);
  console.log(`Passed suites: ${suites.map(({ name }) => name).join(", ")}.`);
  return 0;
});
