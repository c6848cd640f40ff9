import { useNetInfo } from "@react-native-community/netinfo";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function OfflineBanner() {
  const { isConnected } = useNetInfo();
  if (isConnected !== false) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="waiting" />
      <AppText variant="label" color="waiting">
        {"You're offline"}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: colors.nudgeTint,
  },
});
