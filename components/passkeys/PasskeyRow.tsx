import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { PasskeyPlatform, PasskeySummary } from "../../domain/contract/passkeys";
import { useCallableMutation } from "../../hooks/useCallable";
import { formatDate } from "../../util/formatting";
import { showToast } from "../../util/toasts";
import ConfirmSheet from "../kit/ConfirmSheet";
import type { IconName } from "../kit/Icon";
import IconButton from "../kit/IconButton";
import ListRow from "../kit/ListRow";

interface PasskeyRowProps {
  passkey: PasskeySummary;
}

const PLATFORM_LABELS: Record<PasskeyPlatform, { name: string; icon: IconName }> = {
  ios: { name: "iPhone or iPad", icon: "logo-apple" },
  android: { name: "Android", icon: "logo-android" },
  web: { name: "Web browser", icon: "globe-outline" },
};

function describeUsage({ createdAtMs, lastUsedAtMs }: PasskeySummary): string {
  const lastUse = lastUsedAtMs === null ? "Not used yet" : `Last used ${formatDate(lastUsedAtMs)}`;
  return `Added ${formatDate(createdAtMs)}\n${lastUse}`;
}

export default function PasskeyRow({ passkey }: PasskeyRowProps) {
  const { name, icon } = PLATFORM_LABELS[passkey.platform];
  const [isConfirming, setIsConfirming] = useState(false);
  const queryClient = useQueryClient();
  const removal = useCallableMutation("removePasskey", {
    meta: { isErrorShownInline: true },
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ["listPasskeys"] });
      setIsConfirming(false);
      showToast("Passkey removed.");
    },
  });

  return (
    <>
      <ListRow
        icon={icon}
        label={name}
        description={describeUsage(passkey)}
        accessory={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Remove the ${name} passkey`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this passkey?"
          description="It will no longer sign you in. You can delete it from your password manager too. E-mailed codes keep working."
          confirmLabel="Remove passkey"
          isDestructive
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate({ passkeyId: passkey.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
