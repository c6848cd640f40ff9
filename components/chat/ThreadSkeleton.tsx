import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../constants/theme";
import { SkeletonBlock } from "../kit/Skeleton";

const BUBBLE_WIDTHS = ["70%", "55%", "40%", "65%"] as const;

export default function ThreadSkeleton() {
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.thread}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.outgoing}>
          <SkeletonBlock width={width} height={42} radius={radii.sheet} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.md, paddingVertical: spacing.sm },
  outgoing: { alignItems: "flex-end" },
});
