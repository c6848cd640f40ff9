import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";

export const cardStyles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
