import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { PhotoQueueCursor, QueuedPhoto } from "../../domain/contract/photos";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { SECOND_MS } from "../../domain/time";
import { useCallableQuery } from "../useCallable";

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function usePhotoQueueCountQuery() {
  return useCallableQuery("countPhotoQueue", {}, { refetchInterval: POLL_INTERVAL_MS });
}

export function usePhotoQueueCount(): number | undefined {
  return usePhotoQueueCountQuery().data;
}

/** Steps through the review queue, oldest first. `query.data` is the rest of the current page. */
export function usePhotoQueue() {
  const queryClient = useQueryClient();
  const [cursor, setCursor] = useState<PhotoQueueCursor | null>(null);
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const query = useCallableQuery(
    "getPhotoQueue",
    { after: cursor },
    {
      select: (page) => page.filter(({ id }) => !visitedIds.includes(id)),
      refetchInterval: ({ state }) => (state.data?.length ? MEDIA_REFRESH_MS : POLL_INTERVAL_MS),
      // A cached page would show photos that have been decided.
      gcTime: 0,
    },
  );

  /** Moves past the current photo, whether it was decided or skipped. */
  function advanceQueue({ id, createdAtMs }: QueuedPhoto) {
    setVisitedIds((ids) => [...ids, id]);
    if (query.data?.at(-1)?.id === id) setCursor({ id, createdAtMs });
    void queryClient.invalidateQueries({ queryKey: ["countPhotoQueue"] });
  }

  function restartQueue() {
    setVisitedIds([]);
    setCursor(null);
    if (cursor === null) void queryClient.resetQueries({ queryKey: ["getPhotoQueue"] });
  }

  return { query, advanceQueue, restartQueue };
}
