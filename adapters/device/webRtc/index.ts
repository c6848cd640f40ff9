import type {
  CallMedia,
  CallTransport,
  Connection,
  ConnectionEvent,
  ConnectOptions,
} from "../../../types/callTransport";
import { openLocalMedia } from "./localMedia";
import { startNegotiation } from "./negotiation";
import VideoView from "./VideoView";

function watchConnection(peer: RTCPeerConnection, onEvent: ConnectOptions["onEvent"]): void {
  let remoteStream: MediaStream | undefined;
  peer.addEventListener("track", ({ streams }) => (remoteStream = streams[0]));
  peer.addEventListener("connectionstatechange", () => {
    const state = peer.connectionState;
    if (state === "connected" && remoteStream) onEvent({ type: "connected", remoteStream });
    if (state === "disconnected") onEvent({ type: "interrupted" });
    if (state === "failed") onEvent({ type: "failed" });
  });
}

async function openMedia(): Promise<CallMedia> {
  const localMedia = await openLocalMedia();
  const { localStream } = localMedia;
  let peer: RTCPeerConnection | null = null;

  function connectPeer({
    isCaller,
    iceConfiguration,
    onSignal,
    onEvent,
  }: ConnectOptions): Connection {
    // A negotiation step that is in flight can settle after `releaseMedia` has cleared `peer`.
    function emitEvent(event: ConnectionEvent) {
      if (peer) onEvent(event);
    }
    function emitSignal(payload: string) {
      if (peer) onSignal(payload);
    }

    peer = new RTCPeerConnection({ ...iceConfiguration, bundlePolicy: "max-bundle" });
    for (const track of localStream.getTracks()) peer.addTrack(track, localStream);
    watchConnection(peer, emitEvent);
    const emitFailure = () => emitEvent({ type: "failed" });
    return startNegotiation(peer, { isCaller, onSignal: emitSignal }, emitFailure);
  }

  return {
    ...localMedia,
    connectPeer,
    async setCameraFacing(facing) {
      await localMedia.setCameraFacing(facing);
      const sender = peer?.getSenders().find(({ track }) => track?.kind === "video");
      await sender?.replaceTrack(localStream.getVideoTracks()[0] ?? null);
    },
    releaseMedia() {
      peer?.close();
      peer = null;
      localMedia.releaseMedia();
    },
  };
}

export const webRtcTransport: CallTransport = { openMedia, VideoView };
