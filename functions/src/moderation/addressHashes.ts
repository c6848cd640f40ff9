import type { Transaction } from "firebase-admin/firestore";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import {
  getLiftableAction,
  getReports,
  replaceReport,
  type ReportDocument,
} from "../reports/reportDocuments";
import type { ApplyWrites } from "../transactions";
import { deriveStanding, type Standing } from "./standing";

/** `addressHashes/{keyed hash}`: links a deleted account's address to the reports about it. */
interface AddressHashDocument {
  userId: string;
}

export function getAddressHashes({ firestore }: Dependencies) {
  return getCollection<AddressHashDocument>(firestore, "addressHashes");
}

async function readReceivedReports(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<ReportDocument[]> {
  const query = getReports(dependencies).where("reportedUserId", "==", userId);
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

function requiresAddressHash(report: ReportDocument): boolean {
  return report.state === "open" || getLiftableAction(report) !== null;
}

/** Keeps `addressHash` past the deletion of `userId` if a ban, suspension or open report stands. */
export async function prepareAddressHashRetention(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  addressHash: string,
): Promise<ApplyWrites> {
  const reports = await readReceivedReports(dependencies, transaction, userId);
  if (!reports.some(requiresAddressHash)) return () => {};
  return () => transaction.set(getAddressHashes(dependencies).doc(addressHash), { userId });
}

/** Deletes the address hash of `userId` unless `updatedReport` or another report requires it. */
export async function prepareAddressHashRelease(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  updatedReport: ReportDocument,
): Promise<ApplyWrites> {
  const stored = await readReceivedReports(dependencies, transaction, userId);
  if (replaceReport(stored, updatedReport).some(requiresAddressHash)) return () => {};
  const hashes = await transaction.get(
    getAddressHashes(dependencies).where("userId", "==", userId),
  );
  return () => hashes.forEach(({ ref }) => transaction.delete(ref));
}

/**
 * Moves the reports of the deleted account that had `addressHash` to the new account `userId`,
 * and returns the standing that the new account starts with.
 */
export async function prepareRejoin(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  addressHash: string,
): Promise<{ standing: Standing; applyWrites: ApplyWrites }> {
  const hashReference = getAddressHashes(dependencies).doc(addressHash);
  const former = (await transaction.get(hashReference)).data();
  if (!former) return { standing: deriveStanding([]), applyWrites: () => {} };

  const reports = getReports(dependencies);
  const received = await readReceivedReports(dependencies, transaction, former.userId);
  const filed = await transaction.get(reports.where("reporterUserId", "==", former.userId));
  return {
    standing: deriveStanding(received),
    applyWrites: () => {
      for (const { id } of received) {
        transaction.update(reports.doc(id), { reportedUserId: userId });
      }
      for (const { ref } of filed.docs) transaction.update(ref, { reporterUserId: userId });
      transaction.delete(hashReference);
    },
  };
}
