import { StyleSheet } from "react-native";
import { RTCView } from "react-native-webrtc";
import type { VideoViewProps } from "../../../types/callTransport";
import { toNativeStream } from "./nativeStream";

export default function VideoView({ stream, isSelfView, isMirrored }: VideoViewProps) {
  return (
    <RTCView
      streamURL={toNativeStream(stream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isSelfView ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
