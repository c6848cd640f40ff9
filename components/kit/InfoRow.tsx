import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";
import type { IconName } from "./Icon";
import IconCircle from "./IconCircle";

interface InfoRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** One point of an explanation. */
export default function InfoRow({ icon, title, description }: InfoRowProps) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} size={44} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="help" color="muted">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
