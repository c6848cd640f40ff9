import { useQueryClient } from "@tanstack/react-query";
import type { ProfileCard } from "../../domain/cards";
import type { Batch } from "../../domain/contract/discovery";
import type { NudgeAllowance } from "../../domain/contract/nudges";
import { getErrorCode } from "../../domain/errors";
import { playNudgeHaptic } from "../../util/haptics";
import { showToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";

/** Nudges or passes on `card`. `onCardRemoved` runs once the card has left the batch. */
export function useCardAnswer({ profileId, displayName }: ProfileCard, onCardRemoved: () => void) {
  const queryClient = useQueryClient();

  function removeCard(allowance?: NudgeAllowance) {
    queryClient.setQueriesData<Batch>({ queryKey: ["buildBatch"] }, (batch) => {
      if (!batch) return batch;
      const cards = batch.cards.filter((card) => card.profileId !== profileId);
      return { ...batch, cards, allowance: allowance ?? batch.allowance };
    });
    void queryClient.invalidateQueries({ queryKey: ["listNudgesReceived"] });
  }

  // This also cancels a fetch that started before the answer and would bring the card back.
  function refreshBatch() {
    void queryClient.invalidateQueries({ queryKey: ["buildBatch"] });
  }

  const nudge = useCallableMutation("nudge", {
    onSuccess: ({ matchId, allowance }) => {
      removeCard(allowance);
      playNudgeHaptic();
      if (matchId === null) showToast(`You nudged ${displayName}.`);
    },
    onSettled: refreshBatch,
  });
  const pass = useCallableMutation("pass", {
    onSuccess: () => removeCard(),
    onSettled: refreshBatch,
  });

  // Callbacks given to `mutate` do not run if the member has already left the screen.
  const screenCallbacks = {
    onSuccess: onCardRemoved,
    onError: (error: Error) => {
      if (getErrorCode(error) === "profile_unavailable") onCardRemoved();
    },
  };

  return {
    sendNudge: () => nudge.mutate({ profileId }, screenCallbacks),
    sendPass: () => pass.mutate({ profileId }, screenCallbacks),
    isNudging: nudge.isPending,
    isPassing: pass.isPending,
  };
}
