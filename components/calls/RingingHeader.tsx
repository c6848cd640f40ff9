import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import AppText from "../kit/AppText";
import Avatar from "../kit/Avatar";

interface RingingHeaderProps extends PropsWithChildren {
  name: string;
  avatarUrl: string | undefined;
}

const AVATAR_HEIGHT_RATIO = 0.16;

export default function RingingHeader({ name, avatarUrl, children }: RingingHeaderProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <View style={styles.topSpacer} />
      <View style={styles.ring}>
        <Avatar url={avatarUrl} size={Math.round(height * AVATAR_HEIGHT_RATIO)} />
      </View>
      <AppText
        role="heading"
        variant="display"
        color="page"
        isCentered
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </AppText>
      {children}
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: "center" },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 4 },
  ring: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.callControl },
  name: { alignSelf: "stretch", marginTop: spacing.lg, marginBottom: spacing.xs },
});
