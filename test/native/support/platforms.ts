import { Platform } from "react-native";

/** Declares a suite under one platform's preset only, so that the other reports no skipped tests. */
export function describeOnPlatform(platform, title, declareTests) {
  if (Platform.OS === platform) describe(title, declareTests);
}
