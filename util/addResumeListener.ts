import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

/**
 * Calls `listener` when the connection returns or the app leaves the background. Returns the
 * function that removes it.
 */
export function addResumeListener(listener: () => void): () => void {
  let wasOffline = false;
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const isOffline = isConnected === false;
    if (wasOffline && !isOffline) listener();
    wasOffline = isOffline;
  });

  let wasInBackground = AppState.currentState === "background";
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    const isInBackground = state === "background";
    if (wasInBackground && !isInBackground) listener();
    wasInBackground = isInBackground;
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}
