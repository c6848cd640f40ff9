import { Platform } from "react-native";

/** `Platform.OS`, narrowed to the values of `platformSchema`. */
export const DEVICE_PLATFORM = Platform.select({
  ios: "ios",
  android: "android",
  default: "web",
} as const);
