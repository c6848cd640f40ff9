import { runTransaction, type DocumentData, type DocumentReference } from "firebase/firestore";
import { toDaylitError } from "./errors";

/**
 * Writes `data` in one request, and rejects with a `DaylitError`. A transaction fails when the
 * device is offline, whereas `setDoc` would never settle and would keep the write in a queue.
 */
export async function commitDocument(
  reference: DocumentReference,
  data: DocumentData,
): Promise<void> {
  try {
    await runTransaction(
      reference.firestore,
      (transaction) => Promise.resolve(transaction.set(reference, data)),
      { maxAttempts: 1 },
    );
  } catch (error) {
    throw toDaylitError(error);
  }
}
