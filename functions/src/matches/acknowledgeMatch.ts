import { FieldValue } from "firebase-admin/firestore";
import { DaylitError } from "../../../domain/errors";
import { requireActiveProfileId } from "../authorization";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";

/** Records that the caller has been shown the match moment. */
export const acknowledgeMatch: Handler<"acknowledgeMatch"> = async (
  { collections },
  user,
  { matchId },
) => {
  const profileId = requireActiveProfileId(user);
  const reference = collections.matches.doc(matchId);
  const match = requireData(await reference.get(), "match_unavailable");
  if (!match.viewerProfileIds.includes(profileId)) throw new DaylitError("match_unavailable");
  // Both people often acknowledge at once, and `arrayRemove` needs no transaction.
  await reference.update({ unseenProfileIds: FieldValue.arrayRemove(profileId) });
};
