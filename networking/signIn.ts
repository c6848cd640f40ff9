import { signInWithCustomToken } from "firebase/auth";
import type { SignInToken } from "../domain/contract/auth";
import type { Backend } from "./backend";
import { toDaylitError } from "./errors";

export async function startAuthSession({ auth }: Backend, { token }: SignInToken): Promise<void> {
  try {
    await signInWithCustomToken(auth, token);
  } catch (error) {
    throw toDaylitError(error);
  }
}
