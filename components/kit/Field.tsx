import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";

interface FieldProps extends PropsWithChildren {
  label?: string;
  /** Rendered at the end of the label row: a counter or the current value. */
  accessory?: ReactNode;
  error?: string;
}

/** Lays out any form control with its label above and its error below. */
export default function Field({ label, accessory, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="label" color="accent" style={styles.label}>
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="help" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  label: { flex: 1 },
});
