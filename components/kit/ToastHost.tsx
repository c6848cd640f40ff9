import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { colors, radii, sizes, spacing, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

function renderToast(text: string | undefined, icon: IconName, background: ColorName) {
  if (!text) return null;
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color="page" />
      <AppText variant="label" color="page" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast(text1, "checkmark-circle", "text"),
  info: ({ text1 }) => renderToast(text1, "information-circle", "text"),
  error: ({ text1 }) => renderToast(text1, "alert-circle", "danger"),
};

/** Clears the tab bar and a footer button, so that a toast never covers a control there. */
const BOTTOM_OFFSET = 96;

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.column - 2 * spacing.gutter,
    marginHorizontal: spacing.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
  },
  text: { flexShrink: 1 },
});
