import InCallManager from "react-native-incall-manager";
import { expect, test, vi } from "vitest";
import { openLocalMedia } from "./localMedia";

// Native modules cannot load in Node. The browser's half runs in test/browser/callTransport.spec.ts.
vi.mock("react-native-incall-manager", () => ({ default: { start: vi.fn(), stop: vi.fn() } }));
vi.mock("react-native-webrtc", () => {
  class MediaStream {
    videoTrack = { applyConstraints: vi.fn() };
    release = vi.fn();
    getVideoTracks = () => [this.videoTrack];
  }
  const mediaDevices = { getUserMedia: async () => new MediaStream() };
  return { MediaStream, registerGlobals: () => vi.stubGlobal("navigator", { mediaDevices }) };
});

test("opening the media selects the audio route of a video call", async () => {
  await openLocalMedia();
  expect(InCallManager.start).toHaveBeenCalledWith({ media: "video" });
});

test("a flip switches the camera of the existing track", async () => {
  const media = await openLocalMedia();
  await media.setCameraFacing("environment");
  expect(media.localStream.videoTrack.applyConstraints).toHaveBeenCalledWith(
    expect.objectContaining({ facingMode: "environment" }),
  );
});

test("closing releases the native stream and the audio session", async () => {
  const media = await openLocalMedia();
  media.releaseMedia();
  expect(media.localStream.release).toHaveBeenCalledOnce();
  expect(InCallManager.stop).toHaveBeenCalledOnce();
});
