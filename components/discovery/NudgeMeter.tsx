import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { NudgeAllowance } from "../../domain/contract/nudges";
import { MINUTE_MS } from "../../domain/time";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatNudgeReset } from "../../util/formatNudgeReset";
import AppText from "../kit/AppText";
import { SkeletonBlock } from "../kit/Skeleton";
import SunMark from "../kit/SunMark";

interface NudgeMeterProps {
  /** Undefined while loading. */
  allowance: NudgeAllowance | undefined;
}

export default function NudgeMeter({ allowance }: NudgeMeterProps) {
  const nowMs = useCurrentTime(MINUTE_MS);
  return (
    <View style={styles.meter}>
      <SunMark width={56} litRayCount={allowance?.remainingCount ?? 0} />
      {allowance ? (
        <View style={styles.text}>
          <AppText variant="bodyBold">Nudges left this week: {allowance.remainingCount}</AppText>
          <AppText variant="help" color="muted">
            {formatNudgeReset(allowance.resetsAtMs, nowMs)}
          </AppText>
        </View>
      ) : (
        <View style={[styles.text, styles.skeleton]}>
          <SkeletonBlock width="70%" height={14} />
          <SkeletonBlock width="80%" height={12} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  text: { flex: 1 },
  skeleton: { gap: spacing.sm },
});
