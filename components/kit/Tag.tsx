import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, spacing, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

interface TagProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  background?: ColorName;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A read-only pill, such as "5 km" or "Approved". */
export default function Tag({
  label,
  icon,
  color = "accent",
  background = "tint",
  isCompact = false,
  style,
}: TagProps) {
  return (
    <View
      style={[
        styles.tag,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant={isCompact ? "badge" : "label"} color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { paddingHorizontal: spacing.sm },
});
