import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { formatCount } from "../../util/formatting";
import AppText from "../kit/AppText";
import Button from "../kit/Button";
import IconCircle from "../kit/IconCircle";

interface NudgeCountCardProps {
  count: number;
}

export default function NudgeCountCard({ count }: NudgeCountCardProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <IconCircle icon="sunny" color="text" background="nudge" />
      <AppText role="heading" variant="headline" isCentered>
        {count > 0 ? `${formatCount(count, "person", "people")} nudged you` : "No new Nudges"}
      </AppText>
      <AppText isCentered>
        {count > 0
          ? "They come first in Discover. You'll see them here once you Nudge them back or pass."
          : "When someone Nudges you, they come first in Discover. You can always go first."}
      </AppText>
      <Button
        label="Go to Discover"
        onPress={() => navigation.navigate("Tabs", { screen: "Discover" })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.nudgeTint,
  },
  button: { alignSelf: "stretch" },
});
