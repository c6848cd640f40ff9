import * as Linking from "expo-linking";
import { showErrorToast } from "./toasts";

/** Opens the phone's Settings at this app's permissions. */
export function openSystemSettings(): void {
  Linking.openSettings().catch(showErrorToast);
}
