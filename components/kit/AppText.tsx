import { Text, type TextProps } from "react-native";
import { colors, typography, type ColorName } from "../../constants/theme";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

/** Headlines are already large, so they scale less with the system's text size than body text. */
const HEADLINE_MIN_SIZE = 24;

export default function AppText({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const font = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={font.fontSize >= HEADLINE_MIN_SIZE ? 1.3 : 2}
      style={[font, { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
      {...textProps}
    />
  );
}
