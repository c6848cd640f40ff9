import { useActiveProfile } from "../../context/SessionContext";
import { MEDIA_REFRESH_MS } from "../../domain/limits";
import { useCallableQuery } from "../useCallable";
import { CONTINUATION_DELAY_MS } from "./useBatch";

export function useNudgesReceived() {
  const { visible } = useActiveProfile();
  return useCallableQuery(
    "listNudgesReceived",
    {},
    {
      enabled: visible,
      refetchInterval: ({ state }) =>
        state.status === "success" && state.data?.isCounting
          ? CONTINUATION_DELAY_MS
          : MEDIA_REFRESH_MS,
    },
  );
}
