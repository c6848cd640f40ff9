import type * as z from "zod";
import { accountsContract } from "./accounts";
import { authContract } from "./auth";
import { blocksContract } from "./blocks";
import { callsContract } from "./calls";
import type { Access, CallableDefinition } from "./defineCallable";
import { discoveryContract } from "./discovery";
import { matchesContract } from "./matches";
import { messagesContract } from "./messages";
import { moderationContract } from "./moderation";
import { modesContract } from "./modes";
import { notificationsContract } from "./notifications";
import { nudgesContract } from "./nudges";
import { passkeysContract } from "./passkeys";
import { photosContract } from "./photos";
import { profilesContract } from "./profiles";
import { reportsContract } from "./reports";

/** Every callable's name, access level, input schema and result type. */
export const contract = {
  ...accountsContract,
  ...authContract,
  ...blocksContract,
  ...callsContract,
  ...discoveryContract,
  ...matchesContract,
  ...messagesContract,
  ...moderationContract,
  ...modesContract,
  ...notificationsContract,
  ...nudgesContract,
  ...passkeysContract,
  ...photosContract,
  ...profilesContract,
  ...reportsContract,
};

export type Contract = typeof contract;
export type CallableName = keyof Contract;
export type CallableInput<Name extends CallableName> = z.input<Contract[Name]["input"]>;
export type ParsedInput<Name extends CallableName> = z.output<Contract[Name]["input"]>;
export type CallableResult<Name extends CallableName> =
  Contract[Name] extends CallableDefinition<Access, z.ZodType, infer Result> ? Result : never;
