import { useQuery } from "@tanstack/react-query";
import { AccessibilityInfo } from "react-native";

/** The system's "reduce motion" setting, read again whenever the app returns to the foreground. */
export function useReducedMotion(): boolean {
  const { data } = useQuery({
    queryKey: ["reducedMotion"],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    refetchOnMount: false,
  });
  return data ?? false;
}
