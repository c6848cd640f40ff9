import { DaylitError } from "../domain/errors";

/** Rejects with `unreachable` if `promise` has not settled within `timeoutMs`. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DaylitError("unreachable")), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
