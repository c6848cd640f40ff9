import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { use, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../../constants/theme";
import { KeyboardAvoider, KeyboardScrollView } from "./keyboard";
import OfflineBanner from "./OfflineBanner";
import ScreenHeader from "./ScreenHeader";

interface ScreenProps extends PropsWithChildren, Pick<ScrollViewProps, "refreshControl"> {
  /** Adds the tinted header, with a back button where there is a screen to go back to. */
  title?: ReactNode;
  headerActions?: ReactNode;
  /** Stays above the keyboard and the home bar. Holds the primary action. */
  footer?: ReactNode;
  /**
   * - `scroll`: scrolls, with gutters and gaps between children.
   * - `fullBleed`: scrolls, with no padding, under the status bar.
   * - `fixed`: does not scroll or pad, for a screen that has its own list.
   */
  layout?: "scroll" | "fullBleed" | "fixed";
  background?: "page" | "tint" | "sunrise";
  /** Lets the screen use a desktop browser's width. */
  isWide?: boolean;
}

export default function Screen({
  title,
  headerActions,
  footer,
  layout = "scroll",
  background = "page",
  isWide = false,
  refreshControl,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasHeader = title !== undefined;
  const backgroundColor = background === "page" ? colors.page : colors.tint;
  const paddingTop = hasHeader || layout === "fullBleed" ? 0 : insets.top;
  const maxWidth = isWide ? sizes.wideColumn : sizes.column;

  const bottomBar = (
    <View style={{ backgroundColor, paddingBottom: isTab ? 0 : insets.bottom }}>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop, maxWidth }]}>
      {background === "sunrise" && (
        <LinearGradient
          colors={[colors.nudgeTint, colors.tint]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasHeader && <ScreenHeader title={title} actions={headerActions} isTab={isTab} />}
      {hasHeader && <OfflineBanner />}
      {layout === "fixed" ? (
        <KeyboardAvoider style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {bottomBar}
        </KeyboardAvoider>
      ) : (
        <KeyboardScrollView
          footer={bottomBar}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            layout === "scroll" && styles.padded,
            background === "tint" && styles.belowSameTint,
          ]}
        >
          {children}
        </KeyboardScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: "100%", alignSelf: "center" },
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  padded: { gap: spacing.lg, padding: spacing.gutter },
  belowSameTint: { paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
