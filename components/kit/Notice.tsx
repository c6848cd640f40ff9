import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { colors, fonts, radii, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

const TONES = {
  info: { icon: "information-circle-outline", color: "accent", background: "field", text: "muted" },
  waiting: { icon: "time", color: "waiting", background: "nudgeTint", text: "text" },
  danger: { icon: "alert-circle", color: "danger", background: "dangerTint", text: "text" },
} as const;

interface NoticeProps extends PropsWithChildren {
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** A bold first sentence. */
  title?: string;
}

export default function Notice({ tone = "info", icon, title, children }: NoticeProps) {
  const appearance = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[appearance.background] }]}
    >
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <AppText variant="help" color={appearance.text} style={styles.text}>
        {title !== undefined && (
          <AppText variant="help" style={styles.title}>
            {title}{" "}
          </AppText>
        )}
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
  title: { fontFamily: fonts.bold },
});
