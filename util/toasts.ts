import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "../constants/errorMessages";

export function showToast(text: string, type: "success" | "info" | "error" = "success"): void {
  // On Android the library does not move a bottom toast above the keyboard.
  Toast.show({ type, text1: text, position: Keyboard.isVisible() ? "top" : "bottom" });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}
