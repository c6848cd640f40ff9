import { useState } from "react";
import { StyleSheet } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { MIN_BIRTH_DATE } from "../../domain/contract/accounts";
import { formatCalendarDate, toCalendarDate, toUtcNoon } from "../../util/calendarDates";
import AppText from "../kit/AppText";
import Field from "../kit/Field";
import Icon from "../kit/Icon";
import Touchable from "../kit/Touchable";

export interface BirthDateFieldProps {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  error?: string;
  onChange: (birthDate: string) => void;
}

const INITIAL_PICKER_DATE = "2000-01-01";

export default function BirthDateField({ value, error, onChange }: BirthDateFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value ? formatCalendarDate(value) : "Choose a date";

  function confirmDate(date: Date) {
    // Android opens the picker again if it is still visible when its date changes.
    setIsPickerOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <Field label="Date of birth" error={error}>
      <Touchable
        aria-label={`Date of birth: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Icon name="calendar-outline" color="muted" />
        <AppText color={value ? "text" : "muted"}>{text}</AppText>
      </Touchable>
      <DateTimePickerModal
        isVisible={isPickerOpen}
        mode="date"
        display="spinner"
        // The picker and the JavaScript engine can disagree about a local zone's past offsets.
        timeZoneName="UTC"
        date={toUtcNoon(value || INITIAL_PICKER_DATE)}
        minimumDate={toUtcNoon(MIN_BIRTH_DATE)}
        maximumDate={new Date()}
        buttonTextColorIOS={colors.accent}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
});
