import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { APPROVE_BELOW_SCORE, REJECT_ABOVE_SCORE } from "../../domain/photos";
import AppText from "../kit/AppText";

const MARKER_SIZE = 16;
const SEGMENTS = [
  { flex: APPROVE_BELOW_SCORE, backgroundColor: colors.success },
  { flex: REJECT_ABOVE_SCORE - APPROVE_BELOW_SCORE, backgroundColor: colors.nudge },
  { flex: 1 - REJECT_ABOVE_SCORE, backgroundColor: colors.danger },
];

/** Shows `score` on a scale of the approve, review and reject ranges. */
export default function ScoreMeter({ score }: { score: number }) {
  const scoreText = score.toFixed(2);
  return (
    <View
      role="img"
      accessible
      aria-label={`Manipulation score ${scoreText} out of 1`}
      style={styles.meter}
    >
      <View style={styles.scale}>
        {SEGMENTS.map((segment) => (
          <View key={segment.backgroundColor} style={[styles.segment, segment]} />
        ))}
        <View style={[styles.marker, { start: `${score * 100}%` }]} />
      </View>
      <AppText variant="bodyBold">{scoreText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  scale: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2 },
  segment: { height: 8, borderRadius: radii.full, opacity: 0.55 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
