import { useOutboxEntries } from "../../context/OutboxContext";
import { useActiveProfile } from "../../context/SessionContext";
import type { MatchDocument } from "../../domain/documents/match";
import { formatCallSummary } from "../../util/chat/labels";
import { useDraft } from "./useDraft";

function formatLastMessage({ lastMessage, state }: MatchDocument, profileId: string): string {
  if (!lastMessage) return state === "active" ? "Say hello" : "No messages";
  const isOwn = lastMessage.senderProfileId === profileId;
  if (lastMessage.call) return formatCallSummary(lastMessage.call, isOwn);
  return isOwn ? `You: ${lastMessage.body}` : lastMessage.body;
}

/** The second line of a Matches row. It reads only the match document and this device's storage. */
export function useMatchPreview(match: MatchDocument) {
  const profileId = useActiveProfile().id;
  const draft = useDraft(match.id).value?.trim();
  const queuedEntry = useOutboxEntries()
    .filter(({ matchId, status }) => matchId === match.id && status !== "sent")
    .at(-1);
  const unreadCount = match.unreadCounts[profileId] ?? 0;
  const isUnsent = queuedEntry !== undefined && queuedEntry.status !== "sending";

  function formatText(): string {
    if (queuedEntry) return `${isUnsent ? "Not sent" : "You"}: ${queuedEntry.body}`;
    if (draft && unreadCount === 0 && match.state === "active") return `Draft: ${draft}`;
    return formatLastMessage(match, profileId);
  }

  return { text: formatText().replace(/\s+/g, " "), isUnsent, unreadCount };
}
