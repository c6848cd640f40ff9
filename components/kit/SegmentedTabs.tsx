import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface SegmentedTabsProps<Key extends string> {
  tabs: { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export default function SegmentedTabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: SegmentedTabsProps<Key>) {
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map(({ key, label }) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === selectedKey}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === selectedKey && styles.selected]}
        >
          <AppText variant="button" color={key === selectedKey ? "accent" : "muted"} isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radii.field - spacing.xs,
  },
  selected: { backgroundColor: colors.page },
});
