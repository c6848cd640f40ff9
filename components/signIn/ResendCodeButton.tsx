import { useState } from "react";
import { SECOND_MS } from "../../domain/time";
import { useCallableMutation } from "../../hooks/useCallable";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { showToast } from "../../util/toasts";
import Button from "../kit/Button";

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

const COOLDOWN_SECONDS = 30;

export default function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const nowMs = useCurrentTime(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const sendCodeMutation = useCallableMutation("sendSignInCode", {
    onSuccess: () => {
      setSentAtMs(nowMs);
      showToast("We've sent a new code.");
      onSent();
    },
  });
  const remainingSeconds = COOLDOWN_SECONDS - Math.round((nowMs - sentAtMs) / SECOND_MS);
  const isCoolingDown = remainingSeconds > 0;

  return (
    <Button
      variant="text"
      label={isCoolingDown ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
      isDisabled={isCoolingDown}
      isLoading={sendCodeMutation.isPending}
      onPress={() => sendCodeMutation.mutate({ email })}
    />
  );
}
