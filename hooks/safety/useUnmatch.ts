import { useQueryClient } from "@tanstack/react-query";
import { showToast } from "../../util/toasts";
import { useDiscardUnsentText } from "../chat/useDiscardUnsentText";
import { useCallableMutation } from "../useCallable";

export function useUnmatch(displayName: string, onUnmatched: () => void) {
  const queryClient = useQueryClient();
  const discardUnsentText = useDiscardUnsentText();
  return useCallableMutation("unmatch", {
    meta: { isErrorShownInline: true },
    onSuccess: (_result, { matchId }) => {
      discardUnsentText(matchId);
      void queryClient.invalidateQueries({ queryKey: ["listNudgesReceived"] });
      showToast(`You unmatched ${displayName}.`);
      onUnmatched();
    },
  });
}
