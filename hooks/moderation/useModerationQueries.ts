import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext";
import type { QueueCursor, TimeCursor } from "../../domain/contract/moderation";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { callFunction } from "../../networking/callFunction";
import { ensureModeratorClaim } from "../../networking/moderatorToken";
import { useCallableQuery } from "../useCallable";
import { useRefetchOnFocus } from "../useRefetchOnFocus";
import { usePagedCallable } from "./usePagedCallable";

/** Has data once the ID token is current, so that a new moderator need not sign in again. */
export function useModeratorClaim() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ["moderatorClaim"],
    queryFn: () => ensureModeratorClaim(backend).then(() => true),
    gcTime: 0,
  });
}

export function useReportCounts() {
  useRefetchOnFocus("countReports");
  return useCallableQuery("countReports", {}, { refetchInterval: MEDIA_REFRESH_MS });
}

export function useReportQueue() {
  const { backend } = useServices();
  return usePagedCallable("listReports", (cursor: QueueCursor | null) =>
    callFunction(backend, "listReports", { cursor }),
  );
}

export function useDecisionLog() {
  const { backend } = useServices();
  return usePagedCallable("listDecisions", (cursor: TimeCursor | null) =>
    callFunction(backend, "listDecisions", { cursor }),
  );
}

export function useReportCase(reportId: string, submissionIndex: number) {
  return useCallableQuery(
    "getReportCase",
    { reportId, submissionIndex },
    { refetchInterval: MEDIA_REFRESH_MS, placeholderData: keepPreviousData },
  );
}
