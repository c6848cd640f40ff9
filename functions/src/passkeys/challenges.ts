import { randomBytes } from "node:crypto";
import type { Timestamp, Transaction } from "firebase-admin/firestore";
import { DaylitError } from "../../../domain/errors";
import { HOUR_MS, MINUTE_MS } from "../../../domain/time";
import { requireUnexpired } from "../auth/requireUnexpired";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { ApplyWrites } from "../transactions";

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;
const CHALLENGE_BYTE_COUNT = 32;

export const CHALLENGE_LIMIT: RateLimit = {
  name: "passkeyChallenges",
  maxCount: 300,
  windowMs: HOUR_MS,
  errorCode: "too_many_requests",
};

/** `passkeyChallenges/{challengeHash}` */
interface ChallengeDocument {
  /** The member who is registering a passkey, or null for a sign-in. */
  userId: string | null;
  expiresAt: Timestamp;
}

export function getChallenges({ firestore }: Dependencies) {
  return getCollection<ChallengeDocument>(firestore, "passkeyChallenges");
}

function getChallengeReference(dependencies: Dependencies, challenge: string) {
  const challengeHash = computeKeyedHash(dependencies.settings, "passkeyChallenge", challenge);
  return getChallenges(dependencies).doc(challengeHash);
}

/** Stores a random challenge for `userId`, counted against the limit of `rateLimitSubject`. */
export function issueChallenge(
  dependencies: Dependencies,
  { userId, rateLimitSubject }: { userId: string | null; rateLimitSubject: string },
): Promise<string> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const countChallenge = await prepareRateLimit(
      dependencies,
      transaction,
      CHALLENGE_LIMIT,
      rateLimitSubject,
    );
    countChallenge();

    const challenge = randomBytes(CHALLENGE_BYTE_COUNT).toString("base64url");
    const expiresAt = getTimestamp(dependencies.clock, CHALLENGE_TTL_MS);
    transaction.create(getChallengeReference(dependencies, challenge), { userId, expiresAt });
    return challenge;
  });
}

/** Checks that `challenge` is valid for `userId`, and returns the write that invalidates it. */
export async function prepareChallengeUse(
  dependencies: Dependencies,
  transaction: Transaction,
  challenge: string,
  userId: string | null,
): Promise<ApplyWrites> {
  const reference = getChallengeReference(dependencies, challenge);
  const snapshot = await transaction.get(reference);
  const stored = requireUnexpired(dependencies.clock, snapshot, "passkey_refused");
  if (stored.userId !== userId) throw new DaylitError("passkey_refused");
  return () => transaction.delete(reference);
}
