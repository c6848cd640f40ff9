import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface ChipProps {
  label: string;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
}

export default function Chip({ label, role, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? "page" : "text"}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
});
