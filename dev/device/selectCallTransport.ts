import { Platform } from "react-native";
import { webRtcTransport } from "../../adapters/device/webRtc";
import { loopbackTransport } from "./loopbackTransport";

/** Returns WebRTC under `npm run dev -- --real` or at `?transport=webrtc`, and loopback otherwise. */
export function selectCallTransport() {
  const isRequestedByUrl =
    Platform.OS === "web" && new URLSearchParams(location.search).get("transport") === "webrtc";
  const usesWebRtc = isRequestedByUrl || process.env.EXPO_PUBLIC_CALL_TRANSPORT === "webrtc";
  return usesWebRtc ? webRtcTransport : loopbackTransport;
}
