import type { Transaction } from "firebase-admin/firestore";
import { getMatchId } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { MODES } from "../../../domain/modes";
import type { Dependencies } from "../dependencies";
import { getBatches } from "../discovery/batchDocument";
import { getAnswerId, getNudges } from "../nudges/nudgeDocuments";
import { readDocuments } from "../transactions";

/** Reads the matches and Nudges between two users, and their batches, in each mode they share. */
export async function readPairDocuments(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  otherUser: UserDocument,
) {
  const pairs = MODES.flatMap((mode) => {
    const ownId = user.profileIds[mode];
    const otherId = otherUser.profileIds[mode];
    return ownId && otherId ? [{ ownId, otherId }] : [];
  });
  const matchReferences = pairs
    .map(({ ownId, otherId }) => getMatchId(ownId, otherId))
    .map((id) => dependencies.collections.matches.doc(id));
  const nudgeReferences = pairs
    .flatMap(({ ownId, otherId }) => [getAnswerId(ownId, otherId), getAnswerId(otherId, ownId)])
    .map((id) => getNudges(dependencies).doc(id));
  const batchReferences = pairs
    .flatMap(({ ownId, otherId }) => [ownId, otherId])
    .map((id) => getBatches(dependencies).doc(id));

  const [matches, nudges, batches] = await Promise.all([
    readDocuments(transaction, matchReferences),
    readDocuments(transaction, nudgeReferences),
    readDocuments(transaction, batchReferences),
  ]);
  return { matches, nudges, batches };
}
