import { StyleSheet, View } from "react-native";
import { GENDER_LABELS } from "../../constants/labels";
import { spacing } from "../../constants/theme";
import { GENDERS, type Gender } from "../../domain/genders";
import Chip from "../kit/Chip";
import Field from "../kit/Field";

interface GenderChipsProps {
  label: string;
  role: "radio" | "checkbox";
  selected: Gender[];
  onPress: (gender: Gender) => void;
  error?: string;
}

export default function GenderChips({ label, role, selected, onPress, error }: GenderChipsProps) {
  const isSingleChoice = role === "radio";
  return (
    <Field label={label} error={error}>
      <View role={isSingleChoice ? "radiogroup" : "group"} aria-label={label} style={styles.chips}>
        {GENDERS.map((gender) => (
          <Chip
            key={gender}
            role={role}
            label={GENDER_LABELS[gender][isSingleChoice ? "singular" : "plural"]}
            isSelected={selected.includes(gender)}
            onPress={() => onPress(gender)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
