import { openLocalMedia } from "../../adapters/device/webRtc/localMedia";
import VideoView from "../../adapters/device/webRtc/VideoView";
import type { CallMedia, CallTransport } from "../../types/callTransport";

const READY_SIGNAL = "loopback-ready";

async function openMedia(): Promise<CallMedia> {
  const localMedia = await openLocalMedia();
  // Video only: playing the microphone back would cause feedback.
  const remoteStream = new MediaStream(localMedia.localStream.getVideoTracks());
  let isAwaitingSignal = true;

  return {
    ...localMedia,
    connectPeer({ onSignal, onEvent }) {
      onSignal(READY_SIGNAL);
      return {
        receiveSignal(payload) {
          if (!isAwaitingSignal) return;
          isAwaitingSignal = false;
          if (payload === READY_SIGNAL) onEvent({ type: "connected", remoteStream });
          else onEvent({ type: "failed" });
        },
      };
    },
    async setCameraFacing(facing) {
      await localMedia.setCameraFacing(facing);
      for (const track of remoteStream.getTracks()) remoteStream.removeTrack(track);
      for (const track of localMedia.localStream.getVideoTracks()) remoteStream.addTrack(track);
    },
    releaseMedia() {
      isAwaitingSignal = false;
      localMedia.releaseMedia();
    },
  };
}

/** Signals like a real transport, then shows each side its own camera as the remote video. */
export const loopbackTransport: CallTransport = { openMedia, VideoView };
