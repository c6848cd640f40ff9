import { useState, type ReactNode } from "react";
import { View, type ScrollViewProps, type ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../constants/theme";

export interface KeyboardScrollViewProps extends ScrollViewProps {
  footer: ReactNode;
}

/** Shrinks its content to the space above the keyboard. */
export function KeyboardAvoider(props: ViewProps) {
  // The keyboard covers the home bar, so content no longer needs its bottom inset.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

/** Keeps `footer` above the keyboard, and scrolls the focused field above both. */
export function KeyboardScrollView({ footer, ...scrollProps }: KeyboardScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      />
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}
