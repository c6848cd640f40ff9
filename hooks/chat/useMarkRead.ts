import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useActiveProfile } from "../../context/SessionContext";
import type { MatchDocument } from "../../domain/documents/match";
import type { MessageDocument } from "../../domain/documents/message";
import { useCallableMutation } from "../useCallable";

const RETRY_COUNT = 3;

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Marks `messages` (newest first) as read, but only while the member can see the screen. */
export function useMarkRead(match: MatchDocument, messages: MessageDocument[]): void {
  const profileId = useActiveProfile().id;
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // A failure needs no toast: the unread badge stays, and the next visit tries again.
  const { mutate } = useCallableMutation("markMessagesRead", {
    meta: { isErrorShownInline: true },
    retry: RETRY_COUNT,
  });

  const hasUnread =
    (match.unreadCounts[profileId] ?? 0) > 0 ||
    messages.some(({ senderProfileId, readAt }) => senderProfileId !== profileId && !readAt);
  const shouldMark = hasUnread && isFocused && appState === "active";
  const lastClientId = messages[0]?.clientId;

  useEffect(() => {
    if (shouldMark && lastClientId) mutate({ matchId: match.id, lastClientId });
  }, [shouldMark, lastClientId, match.id, mutate]);
}
