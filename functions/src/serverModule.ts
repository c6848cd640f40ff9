import type { CallableName, CallableResult, Contract, ParsedInput } from "../../domain/contract";
import type { UserDocument } from "../../domain/documents/user";
import type { ScheduleOptions } from "firebase-functions/scheduler";
import type { Dependencies } from "./dependencies";

export interface Visitor {
  ipAddress: string;
}

/** A public callable is called by a `Visitor`; any other by its authorized user. */
export type Handler<Name extends CallableName> = (
  dependencies: Dependencies,
  caller: Contract[Name]["access"] extends "public" ? Visitor : UserDocument,
  input: ParsedInput<Name>,
) => Promise<CallableResult<Name>>;

export type Handlers<Names extends CallableName = CallableName> = {
  [Name in Names]: Handler<Name>;
};

/** A timed job. `run` must be idempotent and check its own deadlines. */
export interface Job {
  options: ScheduleOptions;
  run: (dependencies: Dependencies) => Promise<void>;
}

/** What one domain adds to the deployed functions. Keys become function names. */
export interface ServerModule<DomainContract = object> {
  handlers: Handlers<keyof DomainContract & CallableName>;
  jobs?: Record<string, Job>;
  /** Creates the domain's Firestore triggers, task queues and HTTP endpoints. */
  createTriggers?: (getDependencies: () => Dependencies) => Record<string, unknown>;
}
