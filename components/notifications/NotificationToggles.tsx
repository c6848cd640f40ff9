import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { useNotificationChoices } from "../../hooks/notifications/useNotificationChoices";
import AppText from "../kit/AppText";
import Button from "../kit/Button";
import Notice from "../kit/Notice";
import SwitchRow from "../kit/SwitchRow";
import PushPermissionNotice from "./PushPermissionNotice";

const TOGGLES = [
  { kind: "matches", label: "New matches", icon: "heart-outline" },
  { kind: "messages", label: "Messages", icon: "chatbubble-outline" },
  { kind: "calls", label: "Calls", icon: "videocam-outline" },
] as const;

export default function NotificationToggles() {
  const { choices, error, refetch, saveChoices } = useNotificationChoices();
  if (!choices && error) {
    return (
      <View style={styles.list}>
        <Notice tone="danger">{getErrorMessage(error)}</Notice>
        <Button label="Try again" variant="secondary" onPress={refetch} />
      </View>
    );
  }
  return (
    <View style={styles.list}>
      {TOGGLES.map(({ kind, label, icon }) => (
        <SwitchRow
          key={kind}
          label={label}
          icon={icon}
          value={choices?.[kind]}
          onChange={(isEnabled) => choices && saveChoices({ ...choices, [kind]: isEnabled })}
        />
      ))}
      <AppText variant="help" color="muted">
        They never show a name, a photo or your mode.
      </AppText>
      <PushPermissionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
