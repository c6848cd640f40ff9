import { useUnmatch } from "../../hooks/safety/useUnmatch";
import ConfirmSheet from "../kit/ConfirmSheet";

interface UnmatchSheetProps {
  matchId: string;
  displayName: string;
  onUnmatched: () => void;
  onClose: () => void;
}

export default function UnmatchSheet({
  matchId,
  displayName,
  onUnmatched,
  onClose,
}: UnmatchSheetProps) {
  const unmatch = useUnmatch(displayName, onUnmatched);
  return (
    <ConfirmSheet
      title={`Unmatch ${displayName}?`}
      description="Your conversation goes away for both of you. This can't be undone."
      confirmLabel="Unmatch"
      isDestructive
      isLoading={unmatch.isPending}
      error={unmatch.error}
      onConfirm={() => unmatch.mutate({ matchId })}
      onClose={onClose}
    />
  );
}
