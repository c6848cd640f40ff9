import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../constants/theme";
import AppText from "./AppText";
import type { IconName } from "./Icon";
import IconCircle from "./IconCircle";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  description: string;
}

/** On a shorter phone the icon would push the buttons off the screen. */
const MIN_HEIGHT_FOR_ICON = 640;

/** Says why there is nothing to show. `children` are the buttons for the next step. */
export default function EmptyState({ icon, title, description, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_ICON && (
        <IconCircle icon={icon} size={72} color="waiting" background="nudgeTint" />
      )}
      <AppText role="heading" variant="headline" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {description}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.gutter,
  },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.sm },
});
