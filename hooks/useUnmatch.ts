import { useQueryClient } from "@tanstack/react-query";
import { showToast } from "../util/toasts";
import { useCallableMutation } from "./useCallable";

export function useUnmatch(displayName: string, onUnmatched: () => void) {
  const queryClient = useQueryClient();
  return useCallableMutation("unmatch", {
    meta: { isErrorShownInline: true },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ["listNudgesReceived"] });
      showToast(`You unmatched ${displayName}`);
      onUnmatched();
    },
  });
}
