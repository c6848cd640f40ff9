import { useState } from "react";
import type { PasskeyPlatform, PasskeySummary } from "../../domain/contract/passkeys";
import { formatDate } from "../../util/formatting";
import type { IconName } from "../kit/Icon";
import IconButton from "../kit/IconButton";
import ListRow from "../kit/ListRow";
import RemovePasskeySheet from "./RemovePasskeySheet";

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
        <RemovePasskeySheet passkeyId={passkey.id} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
