import { LOOPBACK_ENVIRONMENT } from "../loopbackEnvironment";

/** An expected failure. Its message is printed without a stack trace. */
export class LaunchError extends Error {}

export interface Service {
  stop(): Promise<void>;
}

/** Registers `service` to be stopped when the launcher exits, and returns it. */
export type RegisterService = <Started extends Service>(service: Started) => Started;

const INTERRUPTED_EXIT_CODE = 130;

function waitForInterrupt(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
    }
  });
}

function reportFailure(error: unknown): number {
  console.error(error instanceof LaunchError ? error.message : error);
  return 1;
}

/**
 * Runs `main` with the loopback settings until it returns an exit code, throws or is interrupted.
 * Then stops its services in reverse order and exits.
 */
export async function runLauncher(
  main: (registerService: RegisterService) => Promise<number>,
): Promise<never> {
  Object.assign(process.env, LOOPBACK_ENVIRONMENT);
  const services: Service[] = [];
  const registerService: RegisterService = (service) => {
    services.unshift(service);
    return service;
  };
  const exitCode = await Promise.race([waitForInterrupt(), main(registerService)]).catch(
    reportFailure,
  );
  for (const service of services) await service.stop();
  process.exit(exitCode);
}
