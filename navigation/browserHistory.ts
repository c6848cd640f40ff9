import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "../types/navigation";

/**
 * Makes a browser's back button go back a screen. Every screen has the path "/", because a route
 * name or id in the history would reveal what the member did. No link opens a screen.
 */
export const BROWSER_HISTORY_OPTIONS: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getPathFromState: () => "/",
  getStateFromPath: () => undefined,
};
