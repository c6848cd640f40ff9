import { randomUUID } from "node:crypto";
import type { Timestamp, Transaction } from "firebase-admin/firestore";
import type { DecisionDetails } from "../../../domain/decisions";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";

interface Decision {
  moderatorId: string;
  subjectUserId: string | null;
  subjectProfileId: string;
  details: DecisionDetails;
}

/** `decisions/{id}`: an append-only log. It holds ids and no names, since it outlives accounts. */
export interface DecisionDocument extends Decision {
  id: string;
  decidedAt: Timestamp;
}

export function getDecisions({ firestore }: Dependencies) {
  return getCollection<DecisionDocument>(firestore, "decisions");
}

/** Logs `decision` in `transaction`, so that it commits together with its effects. */
export function recordDecision(
  dependencies: Dependencies,
  transaction: Transaction,
  decision: Decision,
): void {
  const id = randomUUID();
  const decidedAt = getTimestamp(dependencies.clock);
  transaction.create(getDecisions(dependencies).doc(id), { ...decision, id, decidedAt });
}
