import * as z from "zod";

/**
 * Who may call:
 * - `public`: anyone.
 * - `account`: every account that is not deleted.
 * - `unbanned`: as `account`, except banned accounts.
 * - `member`: an account in good standing.
 * - `moderator`: as `member`, with both the custom claim and the live role.
 */
export type Access = "public" | "account" | "unbanned" | "member" | "moderator";

export interface CallableDefinition<
  AccessLevel extends Access = Access,
  Schema extends z.ZodType = z.ZodType,
  Result = unknown,
> {
  access: AccessLevel;
  input: Schema;
  /** Carries the result type. It has no value at run time. */
  result?: Result;
}

export function defineCallable<AccessLevel extends Access, Schema extends z.ZodType>(
  access: AccessLevel,
  input: Schema,
) {
  return {
    withResult: <Result>(): CallableDefinition<AccessLevel, Schema, Result> => ({ access, input }),
  };
}

export const noInputSchema = z.object({});
