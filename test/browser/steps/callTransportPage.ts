import { webRtcTransport } from "../../../adapters/device/webRtc";
import { loopbackTransport } from "../../../dev/device/loopbackTransport";

// The browser-side script of callTransport.spec.ts, which bundles this file.

const TRANSPORTS = { loopback: loopbackTransport, webRtc: webRtcTransport };

async function openSide(transport, isCaller) {
  const media = await transport.openMedia();
  const video = Object.assign(document.createElement("video"), { autoplay: true, muted: true });
  const side = { media, video: document.body.appendChild(video), eventTypes: [], signals: [] };

  side.connectPeer = (deliverSignal = () => {}, iceTransportPolicy = "all") => {
    side.connection = media.connectPeer({
      isCaller,
      iceConfiguration: { iceServers: [], iceTransportPolicy },
      onSignal(payload) {
        side.signals.push(payload);
        queueMicrotask(() => deliverSignal(side.signals));
      },
      onEvent({ type, remoteStream }) {
        side.eventTypes.push(type);
        if (remoteStream) video.srcObject = remoteStream;
      },
    });
  };
  return side;
}

window.openSides = async (transportName) => {
  window.caller = await openSide(TRANSPORTS[transportName], true);
  window.callee = await openSide(TRANSPORTS[transportName], false);
};

/** On each signal, delivers those of the sender's payloads that `selectPayloads` returns. */
window.connectSides = (selectPayloads = (payloads) => payloads.slice(-1)) => {
  const deliverTo = (side) => (payloads) =>
    selectPayloads(payloads).forEach((payload) => side.connection.receiveSignal(payload));
  window.caller.connectPeer(deliverTo(window.callee));
  window.callee.connectPeer(deliverTo(window.caller));
};
