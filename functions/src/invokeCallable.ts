import { contract, type CallableName, type CallableResult } from "../../domain/contract";
import type { CallableDefinition } from "../../domain/contract/defineCallable";
import { DaylitError } from "../../domain/errors";
import { authorizeUser, type TokenClaims } from "./authorization";
import type { Dependencies } from "./dependencies";
import { handlers } from "./modules";
import type { Handler } from "./serverModule";

export interface Invocation {
  claims: TokenClaims | undefined;
  ipAddress: string;
  data: unknown;
}

/** Authorizes and parses `invocation` as the contract declares, then runs the handler `name`. */
export async function invokeCallable<Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  { claims, ipAddress, data }: Invocation,
): Promise<CallableResult<Name>> {
  const definition: CallableDefinition = contract[name];
  const { access, input } = definition;
  const caller =
    access === "public" ? { ipAddress } : await authorizeUser(dependencies, claims, access);
  const parsed = input.safeParse(data ?? {});
  if (!parsed.success) throw new DaylitError("invalid_input", { cause: parsed.error });

  // TypeScript cannot correlate `caller` and `parsed` with `Name` through the contract lookup.
  const handlerArguments = [dependencies, caller, parsed.data] as Parameters<Handler<Name>>;
  const handler: Handler<Name> = handlers[name];
  return handler(...handlerArguments);
}
