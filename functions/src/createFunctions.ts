import { initializeApp, type App } from "firebase-admin/app";
import { onCall, type Request } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { contract, type CallableName } from "../../domain/contract";
import { createDependencies, type Dependencies } from "./dependencies";
import { toHttpsError } from "./httpsErrors";
import type { ServerAdapters } from "./interfaces";
import { invokeCallable } from "./invokeCallable";
import { jobs, modules } from "./modules";

/** Google's front end appends the peer address to `X-Forwarded-For`; the client sets the rest. */
function getIpAddress(request: Request): string {
  const peerAddress = request.get("x-forwarded-for")?.split(",").at(-1)?.trim();
  return peerAddress ?? request.ip ?? "unknown";
}

function createCallable(name: CallableName, getDependencies: () => Dependencies) {
  return onCall<unknown>(async ({ auth, rawRequest, data }) => {
    try {
      const invocation = { claims: auth?.token, ipAddress: getIpAddress(rawRequest), data };
      return await invokeCallable(getDependencies(), name, invocation);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/**
 * Returns every Cloud Function by name. `createAdapters` runs on first use, because secrets are
 * not available while the Firebase CLI loads the entry point to list its functions.
 */
export function createFunctions(
  createAdapters: (app: App) => ServerAdapters,
): Record<string, unknown> {
  const app = initializeApp();
  let dependencies: Dependencies | undefined;
  const getDependencies = () => (dependencies ??= createDependencies(app, createAdapters(app)));

  const functions: Record<string, unknown> = {};
  for (const name of Object.keys(contract) as CallableName[]) {
    functions[name] = createCallable(name, getDependencies);
  }
  for (const [name, job] of Object.entries(jobs)) {
    functions[name] = onSchedule(job.options, () => job.run(getDependencies()));
  }
  for (const module of modules) {
    Object.assign(functions, module.createTriggers?.(getDependencies));
  }
  return functions;
}
