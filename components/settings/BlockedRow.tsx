import { useState } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import type { BlockedProfile } from "../../domain/contract/blocks";
import { formatDate } from "../../util/formatting";
import AppText from "../kit/AppText";
import ListRow from "../kit/ListRow";
import Touchable from "../kit/Touchable";
import UnblockSheet from "./UnblockSheet";

interface BlockedRowProps {
  profile: BlockedProfile;
}

export default function BlockedRow({ profile }: BlockedRowProps) {
  const { displayName, blockedAtMs } = profile;
  const [isConfirming, setIsConfirming] = useState(false);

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
      {isConfirming && <UnblockSheet profile={profile} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
