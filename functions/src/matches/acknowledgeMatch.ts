import { FieldValue } from "firebase-admin/firestore";
import { requireActiveProfileId } from "../authorization";
import type { Handler } from "../serverModule";
import { readViewableMatch } from "./readViewableMatch";

/** Records that the caller has been shown the match moment. */
export const acknowledgeMatch: Handler<"acknowledgeMatch"> = async (
  dependencies,
  user,
  { matchId },
) => {
  const profileId = requireActiveProfileId(user);
  await readViewableMatch(dependencies, matchId, profileId);
  // Both people often acknowledge at once, and `arrayRemove` needs no transaction.
  const unseenProfileIds = FieldValue.arrayRemove(profileId);
  await dependencies.collections.matches.doc(matchId).update({ unseenProfileIds });
};
