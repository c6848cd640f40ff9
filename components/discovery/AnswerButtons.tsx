import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import type { ProfileCard } from "../../domain/cards";
import type { NudgeAllowance } from "../../domain/contract/nudges";
import { MINUTE_MS } from "../../domain/time";
import { useCardAnswer } from "../../hooks/discovery/useCardAnswer";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatNudgeReset } from "../../util/formatNudgeReset";
import AppText from "../kit/AppText";
import Button from "../kit/Button";

interface AnswerButtonsProps {
  card: ProfileCard;
  allowance: NudgeAllowance;
  onCardRemoved: () => void;
}

export default function AnswerButtons({ card, allowance, onCardRemoved }: AnswerButtonsProps) {
  const { sendNudge, sendPass, isNudging, isPassing } = useCardAnswer(card, onCardRemoved);
  const nowMs = useCurrentTime(MINUTE_MS);
  const hasNudges = allowance.remainingCount > 0;

  return (
    <>
      {!hasNudges && (
        <AppText variant="help" color="muted" isCentered>
          No Nudges left. {formatNudgeReset(allowance.resetsAtMs, nowMs)}.
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          label="Pass"
          variant="secondary"
          isLoading={isPassing}
          isDisabled={isNudging}
          onPress={sendPass}
          style={styles.pass}
        />
        <Button
          label={`Nudge · ${allowance.remainingCount} left`}
          variant="nudge"
          icon="sunny"
          isLoading={isNudging}
          isDisabled={!hasNudges || isPassing}
          onPress={sendNudge}
          style={styles.nudge}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  pass: { minWidth: "29%" },
  nudge: { flex: 1, paddingHorizontal: spacing.md },
});
