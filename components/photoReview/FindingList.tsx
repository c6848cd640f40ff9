import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import type { PhotoFinding } from "../../domain/photoFindings";
import AppText from "../kit/AppText";
import Icon from "../kit/Icon";
import Notice from "../kit/Notice";

const SEVERITIES = {
  pass: { label: "Passed", icon: "checkmark-circle", color: "success" },
  review: { label: "Unsure", icon: "help-circle", color: "waiting" },
  fail: { label: "Failed", icon: "close-circle", color: "danger" },
} as const;

export default function FindingList({ findings }: { findings: PhotoFinding[] }) {
  if (findings.length === 0) return <Notice>The check gave a score and no details.</Notice>;
  return (
    <View style={styles.list}>
      {findings.map(({ severity, description }, index) => {
        const { label, icon, color } = SEVERITIES[severity];
        return (
          <View key={index} style={styles.finding}>
            <View role="img" accessible aria-label={label}>
              <Icon name={icon} size={18} color={color} />
            </View>
            <AppText variant="help" style={styles.description}>
              {description}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  finding: { flexDirection: "row", gap: spacing.sm },
  description: { flex: 1 },
});
