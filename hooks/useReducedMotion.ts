import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** The system's "reduce motion" setting when the component mounted. */
export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  return isMotionReduced;
}
