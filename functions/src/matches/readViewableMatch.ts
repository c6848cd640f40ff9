import type { MatchDocument } from "../../../domain/documents/match";
import { DaylitError } from "../../../domain/errors";
import type { Dependencies } from "../dependencies";

/** Reads `matchId` if `profileId` may see it. A missing and a lost match give the same error. */
export async function readViewableMatch(
  { collections }: Dependencies,
  matchId: string,
  profileId: string,
): Promise<MatchDocument> {
  const match = (await collections.matches.doc(matchId).get()).data();
  if (!match?.viewerProfileIds.includes(profileId)) throw new DaylitError("match_unavailable");
  return match;
}
