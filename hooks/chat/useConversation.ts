import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useOutbox, useOutboxEntries } from "../../context/OutboxContext";
import { useActiveProfile } from "../../context/SessionContext";
import type { MatchDocument } from "../../domain/documents/match";
import { MINUTE_MS } from "../../domain/time";
import { buildThreadRows } from "../../util/chat/threadRows";
import { useCurrentTime } from "../useCurrentTime";
import { useMarkRead } from "./useMarkRead";
import { useThread } from "./useThread";

/** The thread of `match` together with its messages in the outbox. */
export function useConversation(match: MatchDocument) {
  const profileId = useActiveProfile().id;
  const outbox = useOutbox();
  const entries = useOutboxEntries();
  const thread = useThread(match.id);
  const nowMs = useCurrentTime(MINUTE_MS);
  const messages = thread.data?.messages;
  // Nothing is marked while the listener is down, so that marking resumes when it recovers.
  useMarkRead(match, messages && !thread.error ? messages : []);

  const rows = useMemo(() => {
    const matchEntries = entries.filter(({ matchId }) => matchId === match.id);
    return buildThreadRows(messages ?? [], matchEntries, profileId, nowMs);
  }, [messages, entries, match.id, profileId, nowMs]);

  function sendText(body: string) {
    outbox.enqueueMessage({
      clientId: randomUUID(),
      matchId: match.id,
      senderProfileId: profileId,
      body,
    });
  }

  return { thread, rows, nowMs, sendText };
}
