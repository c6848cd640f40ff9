import { ScrollView } from "react-native";
import type { KeyboardScrollViewProps } from "./keyboard";

// A browser moves the page out of the keyboard's way by itself.
export { View as KeyboardAvoider } from "react-native";

export function KeyboardScrollView({ footer, ...scrollProps }: KeyboardScrollViewProps) {
  return (
    <>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...scrollProps} />
      {footer}
    </>
  );
}
