/** Runs in the page. Records captured tracks. `color` or `imageUrl` replaces the camera's video. */
function instrumentMedia({ color, imageUrl }) {
  window.capturedTracks = [];

  function createPaintedTrack() {
    const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 600 });
    const context = canvas.getContext("2d");
    const image = imageUrl && Object.assign(new Image(), { src: imageUrl });
    context.fillStyle = color;
    setInterval(() => {
      if (image) context.drawImage(image, 0, 0, canvas.width, canvas.height);
      else context.fillRect(0, 0, canvas.width, canvas.height);
    }, 200);
    return canvas.captureStream().getVideoTracks()[0];
  }

  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = async function (constraints) {
    const stream = await getUserMedia.call(this, constraints);
    if (color || imageUrl) {
      for (const track of stream.getVideoTracks()) {
        track.stop();
        stream.removeTrack(track);
        stream.addTrack(createPaintedTrack());
      }
    }
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };

  // Keeps calls on loopback when the machine has other interfaces.
  const { addIceCandidate } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.addIceCandidate = async function (init) {
    if (init.candidate.includes(" 127.0.0.1 ")) await addIceCandidate.call(this, init);
  };
}

/** Returns `openAs` options for a phone whose camera and microphone are allowed and recorded. */
export function buildCameraOptions(scene = {}) {
  return {
    permissions: ["camera", "microphone"],
    beforeLoad: (page) => page.addInitScript(instrumentMedia, scene),
  };
}

/** Returns the sorted kinds of the tracks that still capture. A disabled one is "muted audio". */
export function getLiveTrackKinds(page) {
  return page.evaluate(() =>
    window.capturedTracks
      .filter(({ readyState }) => readyState === "live")
      .map(({ kind, enabled }) => (enabled ? kind : `muted ${kind}`))
      .sort(),
  );
}
