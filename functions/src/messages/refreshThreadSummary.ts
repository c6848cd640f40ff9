import { getOtherProfileId, type MatchDocument } from "../../../domain/documents/match";
import type { MessagePreview } from "../../../domain/documents/message";
import type { Collections } from "../collections";
import type { Dependencies } from "../dependencies";

/** Badges show this count as "99+", so counting stops here. */
const MAX_UNREAD_COUNT = 100;
const MAX_PREVIEW_LENGTH = 120;

export function queryUnreadMessages(
  collections: Collections,
  match: MatchDocument,
  readerProfileId: string,
) {
  return collections
    .getMessages(match.id)
    .where("senderProfileId", "==", getOtherProfileId(match, readerProfileId))
    .where("readAt", "==", null);
}

async function countUnreadMessages(
  collections: Collections,
  match: MatchDocument,
  readerProfileId: string,
): Promise<number> {
  const query = queryUnreadMessages(collections, match, readerProfileId).limit(MAX_UNREAD_COUNT);
  return (await query.count().get()).data().count;
}

async function readLastMessage(
  collections: Collections,
  matchId: string,
): Promise<MessagePreview | null> {
  const latest = await collections.getMessages(matchId).orderBy("sentAt", "desc").limit(1).get();
  const message = latest.docs[0]?.data();
  if (!message) return null;
  const { senderProfileId, sentAt, call } = message;
  const body = [...message.body].slice(0, MAX_PREVIEW_LENGTH).join("");
  return { senderProfileId, sentAt, body, ...(call && { call }) };
}

/**
 * Recomputes `lastMessage` and `unreadCounts` from the thread, so the result does not depend on
 * the order or number of calls. Returns the updated match, or null if it has been deleted.
 */
export function refreshThreadSummary(
  { firestore, collections }: Dependencies,
  matchId: string,
): Promise<MatchDocument | null> {
  return firestore.runTransaction(async (transaction) => {
    const reference = collections.matches.doc(matchId);
    const match = (await transaction.get(reference)).data();
    if (!match) return null;

    // The lock on the match serializes refreshes. The thread is read without locks, so that no
    // send waits: a change that these reads miss is followed by a refresh of its own.
    const [lastMessage, unreadCountA, unreadCountB] = await Promise.all([
      readLastMessage(collections, matchId),
      countUnreadMessages(collections, match, match.profileAId),
      countUnreadMessages(collections, match, match.profileBId),
    ]);
    const unreadCounts = { [match.profileAId]: unreadCountA, [match.profileBId]: unreadCountB };
    transaction.update(reference, { lastMessage, unreadCounts });
    return { ...match, lastMessage, unreadCounts };
  });
}
