import { StackActions, useNavigation } from "@react-navigation/native";
import { useAccount } from "../../context/SessionContext";
import type { CallableInput } from "../../domain/contract";
import { showToast } from "../../util/toasts";
import { useCallableMutation } from "../useCallable";

/** Saves a position. The first one ends onboarding; a later one returns to the tabs. */
export function useLocationSave() {
  const navigation = useNavigation();
  const { hasLocation } = useAccount().user;
  const { mutate, isPending, variables } = useCallableMutation("saveLocation");

  function returnToTabs() {
    showToast("Location updated");
    navigation.dispatch(StackActions.popToTop());
  }

  return {
    saveLocation: (location: CallableInput<"saveLocation">) =>
      mutate(location, { onSuccess: hasLocation ? returnToTabs : undefined }),
    pendingLocation: isPending ? variables : null,
  };
}
