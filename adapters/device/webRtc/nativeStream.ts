import { MediaStream as NativeMediaStream } from "react-native-webrtc";

/** Narrows `stream` to the class that `registerGlobals` installs as `MediaStream`. */
export function toNativeStream(stream: unknown): NativeMediaStream {
  if (stream instanceof NativeMediaStream) return stream;
  throw new TypeError("stream was not created by react-native-webrtc");
}
