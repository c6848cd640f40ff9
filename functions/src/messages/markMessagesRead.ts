import { requireActiveProfileId } from "../authorization";
import { getTimestamp } from "../dependencies";
import { readViewableMatch } from "../matches/readViewableMatch";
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
  const match = await readViewableMatch(dependencies, matchId, profileId);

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
