import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";

const STEPS = ["age", "mode", "profile", "location"] as const;

interface OnboardingProgressProps {
  step: (typeof STEPS)[number];
}

export default function OnboardingProgress({ step }: OnboardingProgressProps) {
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${STEPS.length}`}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index < stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
});
