import { showToast } from "./toasts";

/** A page cannot open the browser's settings, so this says where they are. */
export function openSystemSettings(): void {
  showToast("Use the site settings next to your browser's address bar.", "info");
}
