import { StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "../kit/AppText";
import type { IconName } from "../kit/Icon";
import IconCircle from "../kit/IconCircle";
import Touchable from "../kit/Touchable";

const TONES = {
  plain: { color: "page", background: "callControl" },
  selected: { color: "text", background: "page" },
  accept: { color: "success", background: "page" },
  end: { color: "page", background: "danger" },
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
  onPress: () => void;
}

export default function CallButton({
  icon,
  label,
  tone = "plain",
  isDisabled = false,
  onPress,
}: CallButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <IconCircle icon={icon} {...TONES[tone]} />
      <AppText variant="help" color="page" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 92, alignItems: "center", gap: spacing.sm },
  disabled: { opacity: 0.4 },
});
