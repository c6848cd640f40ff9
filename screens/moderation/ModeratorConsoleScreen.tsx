import { StyleSheet, View } from "react-native";
import QueryView from "../../components/kit/QueryView";
import Screen from "../../components/kit/Screen";
import { SkeletonRows } from "../../components/kit/Skeleton";
import ConsoleMenu from "../../components/moderation/ConsoleMenu";
import ConsoleQueues from "../../components/moderation/ConsoleQueues";
import { spacing } from "../../constants/theme";
import { useModeratorClaim } from "../../hooks/moderation/useModerationQueries";

export default function ModeratorConsoleScreen() {
  const claim = useModeratorClaim();
  const skeleton = (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );

  return (
    <Screen title="Moderation" headerActions={<ConsoleMenu />} layout="fixed" isWide>
      <QueryView query={claim} skeleton={skeleton}>
        {() => <ConsoleQueues />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
});
