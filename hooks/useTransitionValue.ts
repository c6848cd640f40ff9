import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useReducedMotion } from "./useReducedMotion";

/** Returns a value that eases from `initialValue` to `toValue`, or jumps under "reduce motion". */
export function useTransitionValue(toValue: number, durationMs: number, initialValue = toValue) {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue, durationMs, isMotionReduced]);

  return value;
}
