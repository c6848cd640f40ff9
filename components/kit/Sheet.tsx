import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Animated, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { useTransitionValue } from "../../hooks/useTransitionValue";
import AppText from "./AppText";
import { KeyboardAvoider } from "./keyboard";
import { SheetLayer } from "./SheetLayer";

interface SheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  onClose: () => void;
}

const ENTRY_MS = 220;
const ENTRY_DISTANCE = 160;

/**
 * A bottom sheet, open while it is mounted. It hides while another screen covers its own, so that
 * an incoming call is never behind it.
 *
 * Keep a text field's state in a component inside `children`. On iOS, new `children` render one
 * commit late, and a late `value` moves the cursor and cancels autocorrect.
 */
export default function Sheet({ title, description, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const translateY = useTransitionValue(0, ENTRY_MS, ENTRY_DISTANCE);

  if (!isFocused) return null;
  return (
    <SheetLayer label={title} onClose={onClose}>
      <KeyboardAvoider style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.scrim} />
        <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            {description !== undefined && <AppText color="muted">{description}</AppText>}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoider>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end" },
  scrim: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.scrim,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.column,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
});
