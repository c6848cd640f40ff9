import type { Transaction } from "firebase-admin/firestore";
import { DaylitError, type ErrorCode } from "../../domain/errors";
import { getTimestamp, type Dependencies } from "./dependencies";
import type { ApplyWrites } from "./transactions";

export interface RateLimit {
  name: string;
  maxCount: number;
  /** The window starts at the first use. */
  windowMs: number;
  errorCode: ErrorCode;
}

/** Counts one use of `limit` by `subject`. Throws `limit.errorCode` if the window is full. */
export async function prepareRateLimit(
  { collections, clock }: Dependencies,
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
): Promise<ApplyWrites> {
  const reference = collections.rateLimits.doc(`${limit.name}_${subject}`);
  const stored = (await transaction.get(reference)).data();
  const usage =
    stored && stored.expiresAt.toMillis() > clock.now()
      ? stored
      : { subject, count: 0, expiresAt: getTimestamp(clock, limit.windowMs) };
  if (usage.count >= limit.maxCount) throw new DaylitError(limit.errorCode);
  return () => transaction.set(reference, { ...usage, count: usage.count + 1 });
}
