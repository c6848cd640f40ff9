import { View } from "react-native";
import Chip from "../kit/Chip";
import Field from "../kit/Field";
import { cardStyles } from "./cardStyles";

interface ChipGroupProps<Value extends string> {
  label: string;
  values: readonly Value[];
  labels: Record<NoInfer<Value>, { name: string }>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export default function ChipGroup<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={cardStyles.wrappingRow}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={labels[value].name}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Field>
  );
}
