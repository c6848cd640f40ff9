import { useQueryClient } from "@tanstack/react-query";
import { useCallableMutation } from "../../hooks/useCallable";
import { showToast } from "../../util/toasts";
import ConfirmSheet from "../kit/ConfirmSheet";

interface RemovePasskeySheetProps {
  passkeyId: string;
  onClose: () => void;
}

export default function RemovePasskeySheet({ passkeyId, onClose }: RemovePasskeySheetProps) {
  const queryClient = useQueryClient();
  const removePasskeyMutation = useCallableMutation("removePasskey", {
    meta: { isErrorShownInline: true },
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ["listPasskeys"] });
      onClose();
      showToast("Passkey removed.");
    },
  });

  return (
    <ConfirmSheet
      title="Remove this passkey?"
      description="It will no longer sign you in. You can delete it from your password manager too. E-mailed codes keep working."
      confirmLabel="Remove passkey"
      isDestructive
      isLoading={removePasskeyMutation.isPending}
      error={removePasskeyMutation.error}
      onConfirm={() => removePasskeyMutation.mutate({ passkeyId })}
      onClose={onClose}
    />
  );
}
