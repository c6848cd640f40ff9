import { httpsCallableFromURL } from "firebase/functions";
import type { CallableInput, CallableName, CallableResult } from "../domain/contract";
import { SECOND_MS } from "../domain/time";
import type { Backend } from "./backend";
import { toDaylitError } from "./errors";

const TIMEOUT_MS = 30 * SECOND_MS;

/** Calls the callable `name`. Rejects with a `DaylitError`. */
export async function callFunction<Name extends CallableName>(
  { functions, functionsUrl }: Backend,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableResult<Name>> {
  const callable = httpsCallableFromURL<CallableInput<Name>, CallableResult<Name>>(
    functions,
    `${functionsUrl}/${name}`,
    { timeout: TIMEOUT_MS },
  );
  try {
    return (await callable(input)).data;
  } catch (error) {
    throw toDaylitError(error);
  }
}
