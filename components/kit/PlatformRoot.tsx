import * as ScreenCapture from "expo-screen-capture";
import { useEffect, type PropsWithChildren } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

const MAX_BLUR_INTENSITY = 1;

/** The last screen can show a chat or a mode. Android's only means also blocks screenshots. */
function hideAppSwitcherPreview(): Promise<void> {
  return Platform.OS === "ios"
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.preventScreenCaptureAsync();
}

export default function PlatformRoot({ children }: PropsWithChildren) {
  useEffect(() => {
    void hideAppSwitcherPreview();
  }, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
