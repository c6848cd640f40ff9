import type { ViewProps } from "react-native";

/** Lets a screen reader move a slider. iOS maps only the `adjustable` role to its trait. */
export function getSliderControlProps(onStep: (stepCount: number) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
