import type { DocumentReference, DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import { DaylitError, type ErrorCode } from "../../domain/errors";

/**
 * Firestore requires a transaction's reads to precede its writes. A `prepare…` function does its
 * reads and returns its writes, so that several can share one transaction.
 */
export type ApplyWrites = () => void;

/** Returns the data of `snapshot`, or throws `errorCode` if the document does not exist. */
export function requireData<Document>(
  snapshot: DocumentSnapshot<Document>,
  errorCode: ErrorCode,
): Document {
  const data = snapshot.data();
  if (data === undefined) throw new DaylitError(errorCode);
  return data;
}

/** Reads `references` in one round trip and returns the documents that exist, in order. */
export async function readDocuments<Document>(
  reader: Transaction | FirebaseFirestore.Firestore,
  references: DocumentReference<Document>[],
): Promise<Document[]> {
  if (references.length === 0) return [];
  // `Firestore.getAll` behaves as `Transaction.getAll` but is declared without the type parameter.
  const snapshots = await (reader as Transaction).getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()).filter((data) => data !== undefined);
}
