import { useUnsentMessageCount } from "../../context/OutboxContext";
import { useSignOut } from "../../hooks/settings/useSignOut";
import { formatCount } from "../../util/formatting";
import ConfirmSheet from "../kit/ConfirmSheet";
import Notice from "../kit/Notice";

interface SignOutSheetProps {
  onClose: () => void;
}

export default function SignOutSheet({ onClose }: SignOutSheetProps) {
  const { error, hasTokenRemovalFailed, isSigningOut, signOut } = useSignOut();
  const unsentCount = useUnsentMessageCount();
  const hasWarning = unsentCount > 0 || hasTokenRemovalFailed;

  return (
    <ConfirmSheet
      title="Sign out?"
      description="Nothing from your account stays on this device. Sign in again whenever you like."
      confirmLabel={hasWarning ? "Sign out anyway" : "Sign out"}
      isDestructive={hasWarning}
      isLoading={isSigningOut}
      error={error}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice tone="danger">
          Signing out deletes {formatCount(unsentCount, "unsent message")}.
        </Notice>
      )}
      {hasTokenRemovalFailed && (
        <Notice tone="danger" title="We can't reach Daylit.">
          If you sign out now, this device may keep getting your notifications until you turn them
          off in its settings.
        </Notice>
      )}
    </ConfirmSheet>
  );
}
