import { useQueryClient } from "@tanstack/react-query";
import { useAccount } from "../../context/SessionContext";
import { getMatchId } from "../../domain/documents/match";
import { showToast } from "../../util/toasts";
import { useDiscardUnsentText } from "../chat/useDiscardUnsentText";
import { useCallableMutation } from "../useCallable";

export function useBlock(displayName: string, onBlocked: () => void) {
  const queryClient = useQueryClient();
  const { profileIds } = useAccount().user;
  const discardUnsentText = useDiscardUnsentText();
  return useCallableMutation("block", {
    meta: { isErrorShownInline: true },
    onSuccess: (_result, { profileId }) => {
      for (const ownId of Object.values(profileIds)) {
        discardUnsentText(getMatchId(ownId, profileId));
      }
      for (const name of ["buildBatch", "listNudgesReceived", "listBlocks"]) {
        void queryClient.invalidateQueries({ queryKey: [name] });
      }
      showToast(`You blocked ${displayName}.`);
      onBlocked();
    },
  });
}
