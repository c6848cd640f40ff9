import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Screen from "../../components/kit/Screen";
import SegmentedTabs from "../../components/kit/SegmentedTabs";
import { spacing } from "../../constants/theme";

export default function ModeratorConsoleScreen() {
  const [queueName, setQueueName] = useState<"reports" | "photos">("reports");
  return (
    <Screen title="Moderation" layout="fixed" isWide>
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={[
            { key: "reports", label: "Reports" },
            { key: "photos", label: "Photos" },
          ]}
          selectedKey={queueName}
          onSelect={setQueueName}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
