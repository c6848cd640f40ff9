import * as z from "zod";
import { SIGN_IN_CODE_LENGTH } from "../limits";
import { normalizeCode } from "../signIn";
import { defineCallable } from "./defineCallable";

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "That doesn't look like an e-mail address.";

export interface SignInToken {
  /** The argument of `signInWithCustomToken`. */
  token: string;
}

export type CodeVerification =
  ({ status: "signedIn" } & SignInToken) | { status: "signUpRequired"; ticket: string };

const emailSchema = z
  .string()
  // An address copied from a contact card can carry invisible direction marks.
  .overwrite((text) => text.replace(/\p{Cf}/gu, ""))
  .trim()
  .toLowerCase()
  .min(1, "Enter your e-mail address.")
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

const codeSchema = z.string().overwrite(normalizeCode).length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

export const authContract = {
  sendSignInCode: defineCallable("public", z.object({ email: emailSchema })).withResult<void>(),
  verifySignInCode: defineCallable(
    "public",
    z.object({ email: emailSchema, code: codeSchema }),
  ).withResult<CodeVerification>(),
};
