import { StyleSheet, View, type DimensionValue } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width = "100%", height, radius = radii.full }: SkeletonBlockProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.field }} />;
}

/** The loading placeholder of a list of people. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={56} height={56} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
