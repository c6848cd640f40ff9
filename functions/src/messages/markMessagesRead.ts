import { DaylitError } from "../../../domain/errors";
import { requireActiveProfileId } from "../authorization";
import { getTimestamp } from "../dependencies";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { queryUnreadMessages, refreshThreadSummary } from "./refreshThreadSummary";

export const markMessagesRead: Handler<"markMessagesRead"> = async (
  dependencies,
  caller,
  { matchId, lastClientId },
) => {
  const { firestore, collections, clock } = dependencies;
  const profileId = requireActiveProfileId(caller);
  const match = (await collections.matches.doc(matchId).get()).data();
  if (!match?.viewerProfileIds.includes(profileId)) throw new DaylitError("match_unavailable");

  const lastShown = await collections.getMessages(matchId).doc(lastClientId).get();
  const unread = await queryUnreadMessages(collections, match, profileId)
    .where("sentAt", "<=", requireData(lastShown, "not_found").sentAt)
    .select()
    .get();

  const batch = firestore.batch();
  for (const snapshot of unread.docs) batch.update(snapshot.ref, { readAt: getTimestamp(clock) });
  await batch.commit();
  await refreshThreadSummary(dependencies, matchId);
};
