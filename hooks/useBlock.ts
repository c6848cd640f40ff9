import { useQueryClient } from "@tanstack/react-query";
import { showToast } from "../util/toasts";
import { useCallableMutation } from "./useCallable";

export function useBlock(displayName: string, onBlocked: () => void) {
  const queryClient = useQueryClient();
  return useCallableMutation("block", {
    meta: { isErrorShownInline: true },
    onSuccess: () => {
      for (const name of ["buildBatch", "listNudgesReceived", "listBlocks"]) {
        void queryClient.invalidateQueries({ queryKey: [name] });
      }
      showToast(`You blocked ${displayName}`);
      onBlocked();
    },
  });
}
