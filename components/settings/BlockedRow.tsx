import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import type { BlockedProfile } from "../../domain/contract/blocks";
import { useCallableMutation } from "../../hooks/useCallable";
import { formatDate } from "../../util/formatting";
import { showToast } from "../../util/toasts";
import AppText from "../kit/AppText";
import ConfirmSheet from "../kit/ConfirmSheet";
import ListRow from "../kit/ListRow";
import Touchable from "../kit/Touchable";

interface BlockedRowProps {
  profile: BlockedProfile;
}

export default function BlockedRow({ profile }: BlockedRowProps) {
  const { profileId, displayName, blockedAtMs } = profile;
  const [isConfirming, setIsConfirming] = useState(false);
  const queryClient = useQueryClient();
  const unblocking = useCallableMutation("unblock", {
    meta: { isErrorShownInline: true },
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ["listBlocks"] });
      setIsConfirming(false);
      showToast(`${displayName} is unblocked.`);
    },
  });

  return (
    <>
      <ListRow
        label={displayName}
        description={`Blocked ${formatDate(blockedAtMs)}`}
        accessory={
          <Touchable
            aria-label={`Unblock ${displayName}`}
            onPress={() => setIsConfirming(true)}
            style={styles.action}
          >
            <AppText variant="bodyBold" color="accent">
              Unblock
            </AppText>
          </Touchable>
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Unblock ${displayName}?`}
          description="They won't be told, and no match or Nudge comes back. If you never matched, you may see each other in Discover."
          confirmLabel="Unblock"
          isLoading={unblocking.isPending}
          error={unblocking.error}
          onConfirm={() => unblocking.mutate({ profileId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
