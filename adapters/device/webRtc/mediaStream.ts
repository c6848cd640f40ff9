import type { CameraFacing } from "../../../types/callTransport";

export function getVideoConstraints(facingMode: CameraFacing): MediaTrackConstraints {
  return { facingMode, width: 960, height: 540, frameRate: 24 };
}

export function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true, video: getVideoConstraints("user") });
}

export function setStreamMuted(stream: MediaStream, isMuted: boolean): void {
  for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
}
