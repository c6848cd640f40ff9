import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import type { LiveCallState } from "../../util/calls/callState";

/** Fills the screen with the other person, or with the member until the call connects. */
export default function CallVideo({ call }: { call: LiveCallState }) {
  const { VideoView } = useServices().callTransport;

  if ("remoteStream" in call) {
    return (
      <View key="remote" testID="remote-video" style={StyleSheet.absoluteFill}>
        <VideoView stream={call.remoteStream} />
        <LinearGradient
          colors={[colors.callShade, colors.callShade, "transparent"]}
          locations={[0, 0.3, 1]}
          style={[styles.edgeShade, { top: 0 }]}
        />
        <LinearGradient
          colors={["transparent", colors.callShade, colors.callShade]}
          locations={[0, 0.7, 1]}
          style={[styles.edgeShade, { bottom: 0 }]}
        />
        {call.status === "reconnecting" && <View style={styles.shade} />}
      </View>
    );
  }
  if (!call.selfView) return null;
  const { stream, facing } = call.selfView;
  return (
    <View style={StyleSheet.absoluteFill}>
      <VideoView stream={stream} isSelfView isMirrored={facing === "user"} />
      <View style={styles.shade} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: "absolute", inset: 0, backgroundColor: colors.callShade },
  edgeShade: { position: "absolute", width: "100%", height: "34%" },
});
