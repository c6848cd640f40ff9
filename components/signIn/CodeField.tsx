import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, radii, spacing, typography } from "../../constants/theme";
import { SIGN_IN_CODE_LENGTH } from "../../domain/limits";
import { extractCode } from "../../domain/signIn";
import AppText from "../kit/AppText";
import Field from "../kit/Field";

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Draws one box a digit under a single input, which keeps paste, autofill and screen readers. */
export default function CodeField({ value, error, onChange }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.active,
                error !== undefined && styles.invalid,
              ]}
            >
              <AppText variant="tabTitle">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          // `caretHidden` would disable long-press paste on Android.
          cursorColor="transparent"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: colors.field,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    position: "absolute",
    inset: 0,
    fontSize: typography.body.fontSize,
    color: "transparent",
    // iOS sends no touches to a view with an opacity below 0.01, which would disable pasting.
    opacity: 0.02,
  },
});
