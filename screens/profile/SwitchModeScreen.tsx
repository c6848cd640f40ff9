import { useState } from "react";
import AppText from "../../components/kit/AppText";
import Button from "../../components/kit/Button";
import InfoRow from "../../components/kit/InfoRow";
import Notice from "../../components/kit/Notice";
import Screen from "../../components/kit/Screen";
import TextField from "../../components/kit/TextField";
import { MODE_LABELS } from "../../constants/labels";
import { useAccount, useActiveProfile } from "../../context/SessionContext";
import { switchConfirmationSchema } from "../../domain/contract/modes";
import { MODE_SWITCH_COOLDOWN_DAYS } from "../../domain/limits";
import { getCooldownEndMs, getOtherMode, SWITCH_CONFIRMATION } from "../../domain/modes";
import { DAY_MS, MINUTE_MS } from "../../domain/time";
import { useCallableMutation } from "../../hooks/useCallable";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDate, formatDateTime } from "../../util/formatting";
import { showToast } from "../../util/toasts";

export default function SwitchModeScreen() {
  const { lastModeSwitchAt } = useAccount().user;
  const { mode: currentMode } = useActiveProfile();
  const mode = getOtherMode(currentMode);
  const currentName = MODE_LABELS[currentMode].name;
  const nextName = MODE_LABELS[mode].name;

  const nowMs = useCurrentTime(MINUTE_MS);
  const cooldownEndMs = lastModeSwitchAt ? getCooldownEndMs(lastModeSwitchAt) : 0;
  const isCoolingDown = cooldownEndMs > nowMs;

  const [confirmation, setConfirmation] = useState("");
  const switchMode = useCallableMutation("switchMode", {
    onSuccess: (_result, input) => showToast(`You're now in ${MODE_LABELS[input.mode].name} mode.`),
  });

  return (
    <Screen
      title="Switch mode"
      footer={
        <Button
          label={`Switch to ${nextName}`}
          isDisabled={isCoolingDown || !switchConfirmationSchema.safeParse(confirmation).success}
          isLoading={switchMode.isPending}
          onPress={() => switchMode.mutate({ mode, confirmation })}
        />
      }
    >
      <AppText role="heading" variant="headline" color="accent">
        From {currentName} to {nextName}
      </AppText>
      {isCoolingDown && (
        <Notice tone="waiting" title="You switched recently.">
          You can switch again on {formatDateTime(cooldownEndMs)}.
        </Notice>
      )}
      <InfoRow
        icon="eye-off-outline"
        title={`Your ${currentName} profile will be hidden`}
        description={`People in ${nextName} never see it. We keep it for when you come back.`}
      />
      <InfoRow
        icon="pause-outline"
        title={`Your ${currentName} matches will pause`}
        description="They return when you're both in this mode again. We don't say why you've gone, but a match may still guess."
      />
      <InfoRow
        icon="calendar-outline"
        title={`You can't switch again for ${MODE_SWITCH_COOLDOWN_DAYS} days`}
        description={
          isCoolingDown
            ? "Each switch starts the wait again."
            : `If you switch now, your next switch can be on ${formatDate(nowMs + MODE_SWITCH_COOLDOWN_DAYS * DAY_MS)}.`
        }
      />
      {/* Below the explanations, so that a short phone has to scroll past all three. */}
      {!isCoolingDown && (
        <TextField
          label={`Type ${SWITCH_CONFIRMATION} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          value={confirmation}
          onChangeText={setConfirmation}
        />
      )}
    </Screen>
  );
}
