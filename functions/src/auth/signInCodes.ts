import { randomInt } from "node:crypto";
import type { Timestamp } from "firebase-admin/firestore";
import { DaylitError } from "../../../domain/errors";
import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from "../../../domain/limits";
import { MINUTE_MS } from "../../../domain/time";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import { hashAddress } from "./addresses";
import { requireUnexpired } from "./requireUnexpired";

/** `signInCodes/{addressHash}`: the one valid code of an address. */
interface SignInCodeDocument {
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

export function getSignInCodes({ firestore }: Dependencies) {
  return getCollection<SignInCodeDocument>(firestore, "signInCodes");
}

function getCodeReference(dependencies: Dependencies, email: string) {
  return getSignInCodes(dependencies).doc(hashAddress(dependencies.settings, email));
}

function hashCode({ settings }: Dependencies, email: string, code: string): string {
  return computeKeyedHash(settings, "signInCode", `${code} ${email}`);
}

export function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Makes `code` the valid code of `email`, replacing any earlier one. */
export async function storeCode(dependencies: Dependencies, email: string, code: string) {
  await getCodeReference(dependencies, email).set({
    codeHash: hashCode(dependencies, email, code),
    attemptCount: 0,
    expiresAt: getTimestamp(dependencies.clock, SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });
}

/** Deletes the code of `email` if it equals `code`. Otherwise counts an attempt and throws. */
export async function consumeCode(dependencies: Dependencies, email: string, code: string) {
  const { firestore, clock } = dependencies;
  const reference = getCodeReference(dependencies, email);

  const isCorrect = await firestore.runTransaction(async (transaction) => {
    const stored = requireUnexpired(clock, await transaction.get(reference), "code_expired");
    if (stored.attemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) {
      throw new DaylitError("code_attempts_exceeded");
    }
    if (stored.codeHash === hashCode(dependencies, email, code)) {
      transaction.delete(reference);
      return true;
    }
    transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    return false;
  });
  // Throwing inside the transaction would roll back `attemptCount`.
  if (!isCorrect) throw new DaylitError("code_incorrect");
}
