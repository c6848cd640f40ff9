import { StyleSheet, View } from "react-native";
import { MODE_LABELS } from "../../constants/labels";
import { colors, radii, spacing } from "../../constants/theme";
import type { Mode } from "../../domain/modes";
import AppText from "../kit/AppText";
import IconCircle from "../kit/IconCircle";
import { RadioMark } from "../kit/RadioRow";
import Touchable from "../kit/Touchable";

interface ModeCardProps {
  mode: Mode;
  isSelected: boolean;
  onPress: () => void;
}

export default function ModeCard({ mode, isSelected, onPress }: ModeCardProps) {
  const { name, icon, description } = MODE_LABELS[mode];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconCircle
        icon={icon}
        size={52}
        color={isSelected ? "page" : "accent"}
        background={isSelected ? "accent" : "field"}
      />
      <View style={styles.text}>
        <AppText variant="section">{name}</AppText>
        <AppText variant="help" color="muted">
          {description}
        </AppText>
      </View>
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 116,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  text: { flex: 1 },
});
