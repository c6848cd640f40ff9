import { useActiveProfile } from "../../context/SessionContext";
import type { Batch } from "../../domain/contract/discovery";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { useCallableQuery } from "../useCallable";

/** The delay before calling again when the server stopped at its read limit. */
export const CONTINUATION_DELAY_MS = 100;

function getRefetchDelayMs(batch: Batch | undefined, hasFailed: boolean): number {
  if (!batch || hasFailed) return MEDIA_REFRESH_MS;
  if (batch.isSearching) return CONTINUATION_DELAY_MS;
  const untilNextBatchMs = batch.nextBatchAtMs - Date.now();
  return untilNextBatchMs > 0 ? Math.min(untilNextBatchMs, MEDIA_REFRESH_MS) : MEDIA_REFRESH_MS;
}

export function useBatch() {
  const { visible } = useActiveProfile();
  return useCallableQuery(
    "buildBatch",
    {},
    {
      enabled: visible,
      refetchOnMount: false,
      refetchInterval: ({ state }) => getRefetchDelayMs(state.data, state.status === "error"),
    },
  );
}
