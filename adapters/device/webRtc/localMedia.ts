import InCallManager from "react-native-incall-manager";
import { registerGlobals } from "react-native-webrtc";
import type { LocalMedia } from "../../../types/callTransport";
import { getVideoConstraints, openStream, setStreamMuted } from "./mediaStream";
import { toNativeStream } from "./nativeStream";

// Provides the standard WebRTC globals, so that phones and browsers share the rest of the adapter.
registerGlobals();

export async function openLocalMedia(): Promise<LocalMedia> {
  const localStream = await openStream();
  // Routes audio to a headset or the loudspeaker. WebRTC's default is the earpiece.
  InCallManager.start({ media: "video" });

  return {
    localStream,
    setMuted: (isMuted) => setStreamMuted(localStream, isMuted),
    async setCameraFacing(facing) {
      await localStream.getVideoTracks()[0]?.applyConstraints(getVideoConstraints(facing));
    },
    releaseMedia() {
      // On a phone, `track.stop()` only disables a track. `release()` frees the device.
      toNativeStream(localStream).release();
      InCallManager.stop();
    },
  };
}
