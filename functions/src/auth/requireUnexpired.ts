import type { DocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import { DaylitError, type ErrorCode } from "../../../domain/errors";
import type { Clock } from "../interfaces";
import { requireData } from "../transactions";

/** As `requireData`, and also throws after `expiresAt`, because TTL deletion can lag by a day. */
export function requireUnexpired<Document extends { expiresAt: Timestamp }>(
  clock: Clock,
  snapshot: DocumentSnapshot<Document>,
  errorCode: ErrorCode,
): Document {
  const data = requireData(snapshot, errorCode);
  if (data.expiresAt.toMillis() <= clock.now()) throw new DaylitError(errorCode);
  return data;
}
