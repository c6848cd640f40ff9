import { StyleSheet, View } from "react-native";
import { useCallController } from "../../context/CallContext";
import type { LiveCallState } from "../../util/calls/callState";
import CallButton from "./CallButton";

export default function CallControls({ call }: { call: LiveCallState }) {
  const { acceptCall, closeCall, toggleMute, flipCamera } = useCallController();

  if (call.status === "incoming") {
    return (
      <View key="incoming" style={[styles.row, styles.incoming]}>
        <CallButton icon="close" label="Decline" tone="end" onPress={closeCall} />
        <CallButton icon="videocam" label="Accept" tone="accept" onPress={acceptCall} />
      </View>
    );
  }

  const isDisabled = call.selfView === null;
  return (
    <View style={styles.row}>
      {call.selfView?.isMuted ? (
        <CallButton icon="mic-off" label="Unmute" tone="selected" onPress={toggleMute} />
      ) : (
        <CallButton icon="mic" label="Mute" isDisabled={isDisabled} onPress={toggleMute} />
      )}
      <CallButton icon="camera-reverse" label="Flip" isDisabled={isDisabled} onPress={flipCamera} />
      <CallButton icon="call" label="End" tone="end" onPress={closeCall} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  // Raised, so that a second tap on Accept does not land on End.
  incoming: { gap: 72, marginBottom: 72 },
});
