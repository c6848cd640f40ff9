import { useQueryClient } from "@tanstack/react-query";
import type { BlockedProfile } from "../../domain/contract/blocks";
import { useCallableMutation } from "../../hooks/useCallable";
import { showToast } from "../../util/toasts";
import ConfirmSheet from "../kit/ConfirmSheet";

interface UnblockSheetProps {
  profile: BlockedProfile;
  onClose: () => void;
}

export default function UnblockSheet({ profile, onClose }: UnblockSheetProps) {
  const { profileId, displayName } = profile;
  const queryClient = useQueryClient();
  const unblockMutation = useCallableMutation("unblock", {
    meta: { isErrorShownInline: true },
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ["listBlocks"] });
      onClose();
      showToast(`${displayName} is unblocked.`);
    },
  });

  return (
    <ConfirmSheet
      title={`Unblock ${displayName}?`}
      description="They won't be told, and no match or Nudge comes back. If you never matched, you may see each other in Discover."
      confirmLabel="Unblock"
      isLoading={unblockMutation.isPending}
      error={unblockMutation.error}
      onConfirm={() => unblockMutation.mutate({ profileId })}
      onClose={onClose}
    />
  );
}
