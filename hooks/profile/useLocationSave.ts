import { useAccount } from "../../context/SessionContext";
import type { CallableInput } from "../../domain/contract";
import { showToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";
import { useScreenExit } from "../useScreenExit";

/** Saves a position. The first one ends onboarding; a later one returns to the tabs. */
export function useLocationSave() {
  const { returnToTabs } = useScreenExit();
  const { hasLocation } = useAccount().user;
  const { mutate, isPending, variables } = useCallableMutation("saveLocation");

  function finishUpdate() {
    showToast("Location updated.");
    returnToTabs();
  }

  return {
    saveLocation: (location: CallableInput<"saveLocation">) =>
      mutate(location, { onSuccess: hasLocation ? finishUpdate : undefined }),
    pendingLocation: isPending ? variables : null,
  };
}
