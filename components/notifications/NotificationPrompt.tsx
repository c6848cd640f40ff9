import { useEffect } from "react";
import { usePushPermission } from "../../hooks/notifications/usePushPermission";
import ConfirmSheet from "../kit/ConfirmSheet";
import Notice from "../kit/Notice";

/** Gives the reason before the system's permission dialog, which iOS shows only once. */
export default function NotificationPrompt({ onDone }: { onDone: () => void }) {
  const { permission, isLoading, request } = usePushPermission();
  const canAsk = permission === "undetermined" && (request.isIdle || request.isPending);

  useEffect(() => {
    if (!isLoading && !canAsk) onDone();
  }, [isLoading, canAsk, onDone]);

  if (!canAsk) return null;
  return (
    <ConfirmSheet
      title="Know when someone says hello"
      description="We'll tell you about a new match, a message or a call, and nothing else."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      isLoading={request.isPending}
      onConfirm={request.mutate}
      onClose={onDone}
    >
      <Notice icon="lock-closed-outline">They never show a name, a photo or your mode.</Notice>
    </ConfirmSheet>
  );
}
