import type { LocalMedia } from "../../../types/callTransport";
import { getVideoConstraints, openStream, setStreamMuted } from "./mediaStream";

export async function openLocalMedia(): Promise<LocalMedia> {
  const localStream = await openStream();
  let isClosed = false;

  function releaseMedia() {
    isClosed = true;
    for (const track of localStream.getTracks()) track.stop();
  }

  return {
    localStream,
    setMuted: (isMuted) => setStreamMuted(localStream, isMuted),
    // A browser's track cannot change its device, and phones open only one camera at a time.
    async setCameraFacing(facing) {
      const previousTracks = localStream.getVideoTracks();
      for (const track of previousTracks) track.stop();
      const video = getVideoConstraints(facing);
      const cameraStream = await navigator.mediaDevices.getUserMedia({ video });
      for (const track of previousTracks) localStream.removeTrack(track);
      for (const track of cameraStream.getTracks()) localStream.addTrack(track);
      if (isClosed) releaseMedia();
    },
    releaseMedia,
  };
}
