import { useBlock } from "../../hooks/safety/useBlock";
import type { ProfileTarget } from "../../types/navigation";
import ConfirmSheet from "../kit/ConfirmSheet";

interface BlockSheetProps {
  target: ProfileTarget;
  onBlocked: () => void;
  onClose: () => void;
}

export default function BlockSheet({ target, onBlocked, onClose }: BlockSheetProps) {
  const block = useBlock(target.displayName, onBlocked);
  return (
    <ConfirmSheet
      title={`Block ${target.displayName}?`}
      description="You won't see each other anywhere on Daylit, and any match ends for good. We won't tell them."
      confirmLabel="Block"
      isDestructive
      isLoading={block.isPending}
      error={block.error}
      onConfirm={() => block.mutate({ profileId: target.profileId })}
      onClose={onClose}
    />
  );
}
