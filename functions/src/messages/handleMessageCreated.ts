import { getOtherProfileId } from "../../../domain/documents/match";
import type { MessageDocument } from "../../../domain/documents/message";
import type { Dependencies } from "../dependencies";
import { notifyProfile } from "../notifications/notifyProfile";
import { refreshThreadSummary } from "./refreshThreadSummary";

/** Safe to run late, out of order and more than once for the same `message`. */
export async function handleMessageCreated(
  dependencies: Dependencies,
  { matchId, clientId, senderProfileId, call }: MessageDocument,
): Promise<void> {
  const match = await refreshThreadSummary(dependencies, matchId);
  // The push for a call is sent when the call starts.
  if (match?.state !== "active" || call) return;

  const recipientProfileId = getOtherProfileId(match, senderProfileId);
  if (match.unreadCounts[recipientProfileId] === 0) return;
  await notifyProfile(dependencies, recipientProfileId, "messages", `${matchId}/${clientId}`);
}
