import type { ReactNode } from "react";
import { StyleSheet, View, type PressableProps } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "disabled"> {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  accessory?: ReactNode;
  /** Without it the row is static, and `accessory` can be a control. */
  onPress?: () => void;
}

export default function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  onPress,
  accessory = onPress && <Icon name="chevron-forward" size={18} color="muted" />,
  ...pressableProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : "accent"} />}
      <View style={styles.text}>
        <AppText color={isDestructive ? "danger" : "text"} style={styles.label}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="help" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  // A right-to-left name would otherwise be aligned apart from its description.
  label: { textAlign: "left" },
  text: { flex: 1, paddingVertical: spacing.md },
});
