import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../constants/theme";
import { useScreenExit } from "../../hooks/useScreenExit";
import type { ProfileTarget } from "../../types/navigation";
import AppText from "../kit/AppText";
import Icon, { type IconName } from "../kit/Icon";
import Touchable from "../kit/Touchable";
import BlockSheet from "../safety/BlockSheet";
import UnmatchSheet from "../safety/UnmatchSheet";

interface SafetyActionsProps {
  target: ProfileTarget;
}

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Action({ icon, label, onPress }: ActionProps) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon name={icon} color="muted" />
      <AppText variant="help" color="muted">
        {label}
      </AppText>
    </Touchable>
  );
}

export default function SafetyActions({ target }: SafetyActionsProps) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<"block" | "unmatch" | null>(null);
  const { matchId, displayName } = target;
  const closeSheet = () => setSheet(null);
  const { returnToTabs } = useScreenExit();

  return (
    <View style={styles.row}>
      {matchId && (
        <Action icon="heart-dislike-outline" label="Unmatch" onPress={() => setSheet("unmatch")} />
      )}
      <Action icon="ban-outline" label="Block" onPress={() => setSheet("block")} />
      <Action
        icon="flag-outline"
        label="Report"
        onPress={() => navigation.navigate("Report", target)}
      />
      {sheet === "block" && (
        <BlockSheet target={target} onBlocked={returnToTabs} onClose={closeSheet} />
      )}
      {sheet === "unmatch" && matchId && (
        <UnmatchSheet
          matchId={matchId}
          displayName={displayName}
          onUnmatched={returnToTabs}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
