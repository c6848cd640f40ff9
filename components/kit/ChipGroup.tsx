import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import Chip from "./Chip";
import Field from "./Field";

interface ChipGroupProps<Value extends string> {
  label: string;
  role?: "radio" | "checkbox";
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValues: Value[];
  onPress: (value: Value) => void;
  error?: string;
}

export default function ChipGroup<Value extends string>({
  label,
  role = "radio",
  values,
  getLabel,
  selectedValues,
  onPress,
  error,
}: ChipGroupProps<Value>) {
  return (
    <Field label={label} error={error}>
      <View
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={label}
        style={styles.chips}
      >
        {values.map((value) => (
          <Chip
            key={value}
            role={role}
            label={getLabel(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
