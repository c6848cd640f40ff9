import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { joinDateParts } from "../../util/calendarDates";
import Field from "../kit/Field";
import TextField from "../kit/TextField";
import type { BirthDateFieldProps } from "./BirthDateField";

const PART_FIELDS = [
  { name: "day", label: "Day", placeholder: "DD", flex: 2 },
  { name: "month", label: "Month", placeholder: "MM", flex: 2 },
  { name: "year", label: "Year", placeholder: "YYYY", flex: 3 },
] as const;

/** The native picker renders nothing in a browser, where three labelled fields replace it. */
export default function BirthDateField({ error, onChange }: BirthDateFieldProps) {
  const [parts, setParts] = useState({ day: "", month: "", year: "" });

  function changePart(name: keyof typeof parts, text: string) {
    const nextParts = { ...parts, [name]: text };
    setParts(nextParts);
    onChange(joinDateParts(nextParts));
  }

  return (
    <Field error={error}>
      <View role="group" aria-label="Date of birth" style={styles.row}>
        {PART_FIELDS.map(({ name, flex, label, placeholder }) => (
          <View key={name} style={{ flex }}>
            <TextField
              label={label}
              placeholder={placeholder}
              inputMode="numeric"
              value={parts[name]}
              onChangeText={(text) => changePart(name, text)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
});
