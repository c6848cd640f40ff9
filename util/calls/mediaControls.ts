import type { LocalMedia } from "../../types/callTransport";
import type { SelfView } from "./callState";

export interface MediaControls {
  getSelfView: () => SelfView;
  toggleMute: () => void;
  flipCamera: () => Promise<void>;
}

export function createMediaControls(media: LocalMedia, onChange: () => void): MediaControls {
  let selfView: SelfView = { stream: media.localStream, facing: "user", isMuted: false };
  let isFlipping = false;

  function updateSelfView(changes: Partial<SelfView>) {
    selfView = { ...selfView, ...changes };
    onChange();
  }

  return {
    getSelfView: () => selfView,
    toggleMute() {
      const isMuted = !selfView.isMuted;
      media.setMuted(isMuted);
      updateSelfView({ isMuted });
    },
    async flipCamera() {
      if (isFlipping) return;
      isFlipping = true;
      const facing = selfView.facing === "user" ? "environment" : "user";
      await media.setCameraFacing(facing).finally(() => (isFlipping = false));
      updateSelfView({ facing });
    },
  };
}
