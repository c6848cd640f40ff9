import { useEffect, useRef } from "react";
import type { VideoViewProps } from "../../../types/callTransport";

export default function VideoView({ stream, isSelfView, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      playsInline
      disablePictureInPicture
      muted={isSelfView}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
        transform: isMirrored ? "scaleX(-1)" : undefined,
      }}
    />
  );
}
