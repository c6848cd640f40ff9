import { Portal } from "@gorhom/portal";
import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { SheetLayerProps } from "./SheetLayer";

export { PortalProvider as SheetHost } from "@gorhom/portal";

/**
 * A portal instead of `Modal`: UIKit drops a modal presentation that overlaps another, as when one
 * sheet replaces a second or closes under the photo picker.
 */
export function SheetLayer({ onClose, children }: SheetLayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
