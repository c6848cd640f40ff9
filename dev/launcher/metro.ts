import { resolveFromRoot } from "../../scripts/paths";
import { APP_URL, PORTS } from "../addresses";
import { startProcess } from "./childProcess";

/** Requests the web bundle once, so that the first page load does not wait for Metro. */
async function warmUpBundle(): Promise<void> {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${APP_URL} has no script element.`);
  await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer();
}

/** Starts Expo's development server on the dev entry. */
export function startMetro(environment: Record<string, string>) {
  const metro = startProcess("expo", ["start", "--localhost", `--port=${PORTS.app}`], {
    cwd: resolveFromRoot("dev"),
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const listening = metro.waitForOutput("Waiting on", "Expo failed to start.");
  return { ...metro, ready: listening.then(warmUpBundle) };
}
