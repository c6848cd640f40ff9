import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { content: "page", fill: "accent" },
  secondary: { content: "accent", border: "accent" },
  nudge: { content: "text", fill: "nudge" },
  danger: { content: "page", fill: "danger" },
  dangerOutline: { content: "danger", border: "danger" },
  text: { content: "accent" },
} satisfies Record<string, Appearance>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const enabled: Appearance = APPEARANCES[variant];
  const { content, fill, border }: Appearance = isDisabled
    ? { content: "muted", fill: enabled.fill && "line", border: enabled.border && "line" }
    : enabled;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
