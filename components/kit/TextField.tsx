import { useState, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, radii, spacing, typography, type ColorName } from "../../constants/theme";
import { countCharacters } from "../../domain/text";
import AppText from "./AppText";
import Field from "./Field";
import Icon, { type IconName } from "./Icon";

interface TextFieldProps extends Omit<TextInputProps, "style" | "maxLength"> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut; the schema refuses it. */
  characterLimit?: number;
  background?: ColorName;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  characterLimit,
  background = "field",
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  const counter = characterLimit !== undefined && (
    <AppText variant="counter" color={characterCount > characterLimit ? "danger" : "muted"}>
      {characterCount.toLocaleString("en")} / {characterLimit.toLocaleString("en")}
    </AppText>
  );

  return (
    <Field label={isLabelHidden ? undefined : label} accessory={counter} error={error}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors[background] },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: "transparent",
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
