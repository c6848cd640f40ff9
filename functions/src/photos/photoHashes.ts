import type { Transaction } from "firebase-admin/firestore";
import type { PhotoFinding } from "../../../domain/photoFindings";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";
import { computeLookupKeys, isNearDuplicate } from "./hashKeys";

export const MAX_CANDIDATE_COUNT = 200;

const FINDING_DESCRIPTIONS = {
  rejected_before: "Matches a photo that a moderator rejected",
  other_account: "Matches a photo from another account",
  many_similar: "Resembles too many photos to compare with them all",
};

/** `photoHashes/{userId}_{hash}`. It outlives the photo and is deleted with the account. */
interface PhotoHashDocument {
  userId: string;
  hash: string;
  lookupKeys: string[];
  isRejectedByModerator?: true;
}

export function getPhotoHashes({ firestore }: Dependencies) {
  return getCollection<PhotoHashDocument>(firestore, "photoHashes");
}

/** Merges, so that a re-upload does not clear `isRejectedByModerator`. */
export function writePhotoHash(
  dependencies: Dependencies,
  transaction: Transaction,
  fields: Omit<PhotoHashDocument, "lookupKeys">,
): void {
  const reference = getPhotoHashes(dependencies).doc(`${fields.userId}_${fields.hash}`);
  const lookupKeys = computeLookupKeys(fields.hash);
  transaction.set(reference, { ...fields, lookupKeys }, { merge: true });
}

function buildFinding(code: keyof typeof FINDING_DESCRIPTIONS): PhotoFinding {
  return { code, severity: "review", description: FINDING_DESCRIPTIONS[code] };
}

/** Returns the findings that rule out automatic approval of a photo of `userId` with `hash`. */
export async function readDuplicateFindings(
  dependencies: Dependencies,
  transaction: Transaction,
  { userId, hash }: Pick<PhotoHashDocument, "userId" | "hash">,
): Promise<PhotoFinding[]> {
  const candidates = await transaction.get(
    getPhotoHashes(dependencies)
      .where("lookupKeys", "array-contains-any", computeLookupKeys(hash))
      .limit(MAX_CANDIDATE_COUNT),
  );
  const duplicates = candidates.docs
    .map((snapshot) => snapshot.data())
    .filter((candidate) => isNearDuplicate(hash, candidate.hash));

  const findings: PhotoFinding[] = [];
  if (duplicates.some((duplicate) => duplicate.isRejectedByModerator)) {
    findings.push(buildFinding("rejected_before"));
  }
  if (duplicates.some((duplicate) => duplicate.userId !== userId)) {
    findings.push(buildFinding("other_account"));
  }
  if (candidates.size === MAX_CANDIDATE_COUNT) findings.push(buildFinding("many_similar"));
  return findings;
}
