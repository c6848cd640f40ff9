import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "../constants/errorMessages";

export function showToast(text: string, type: "success" | "info" | "error" = "success"): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "error");
}
