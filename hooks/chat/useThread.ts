import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useOutbox } from "../../context/OutboxContext";
import { useServices } from "../../context/ServicesContext";
import type { MessageDocument } from "../../domain/documents/message";
import { HOUR_MS } from "../../domain/time";
import { fetchPageBefore, watchLatestPage } from "../../networking/messages";
import type { Subscribe } from "../../types/subscription";
import { appendOlderPage, hasGap, mergeLatestPage, type Thread } from "../../util/chat/thread";
import { useSubscription } from "../../util/useSubscription";

function getQueryKey(matchId: string) {
  return ["thread", matchId];
}

/** Merges each latest page into the query cache and removes its messages from the outbox. */
function useLatestPage(matchId: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const outbox = useOutbox();

  const subscribe = useCallback<Subscribe<Thread>>(
    ({ onValue, onError }) => {
      function handlePage(page: Thread) {
        const previous = queryClient.getQueryData<Thread>(getQueryKey(matchId));
        queryClient.setQueryData(getQueryKey(matchId), mergeLatestPage(previous, page));
        const deliveredIds = new Set(page.messages.map(({ clientId }) => clientId));
        outbox.removeEntries(({ clientId }) => deliveredIds.has(clientId));
        // A message in the gap appears in no later page.
        if (hasGap(previous, page)) {
          outbox.removeEntries((entry) => entry.matchId === matchId && entry.status === "sent");
        }
        onValue(page);
      }
      return watchLatestPage(backend, matchId)({ onValue: handlePage, onError });
    },
    [backend, queryClient, outbox, matchId],
  );
  return useSubscription(subscribe);
}

/** The live thread. It is cached in memory, so that reopening a chat is instant and works offline. */
export function useThread(matchId: string) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const { error, refetch } = useLatestPage(matchId);
  const { data } = useQuery<Thread>({
    queryKey: getQueryKey(matchId),
    queryFn: skipToken,
    structuralSharing: false,
    gcTime: HOUR_MS,
  });
  const olderPage = useMutation({
    mutationFn: (cursor: MessageDocument) => fetchPageBefore(backend, cursor),
    onSuccess: (page, cursor) =>
      queryClient.setQueryData<Thread>(
        getQueryKey(matchId),
        (thread) => thread && appendOlderPage(thread, cursor, page),
      ),
    meta: { isErrorShownInline: true },
  });

  function loadOlderPage() {
    const cursor = data?.messages.at(-1);
    if (cursor && data?.hasOlder && !olderPage.isPending) olderPage.mutate(cursor);
  }

  return { data, error, refetch, loadOlderPage, hasOlderPageFailed: olderPage.isError };
}
