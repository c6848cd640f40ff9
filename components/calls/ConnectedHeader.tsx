import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import type { SelfView } from "../../util/calls/callState";
import AppText from "../kit/AppText";

interface ConnectedHeaderProps extends PropsWithChildren {
  name: string;
  selfView: SelfView | null;
}

export default function ConnectedHeader({ name, selfView, children }: ConnectedHeaderProps) {
  const { VideoView } = useServices().callTransport;
  return (
    <View style={styles.header}>
      <View style={styles.details}>
        <AppText role="heading" variant="headline" color="page" numberOfLines={1}>
          {name}
        </AppText>
        <View style={styles.status}>{children}</View>
      </View>
      {selfView && (
        <View accessible role="img" aria-label="Your camera" style={styles.selfView}>
          <VideoView stream={selfView.stream} isSelfView isMirrored={selfView.facing === "user"} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  details: { flex: 1 },
  status: { alignItems: "flex-start" },
  selfView: {
    width: "30%",
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.page,
  },
});
