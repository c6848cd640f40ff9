import { useEffect } from "react";
import CallBackdrop from "../../components/calls/CallBackdrop";
import CallView from "../../components/calls/CallView";
import { useCallController, useCallState } from "../../context/CallContext";
import { useScreenExit } from "../../hooks/useScreenExit";

export default function VideoCallScreen() {
  const { closeCall } = useCallController();
  const { closeScreen } = useScreenExit();
  const call = useCallState();
  const isIdle = call.status === "idle";

  useEffect(() => {
    if (isIdle) closeScreen();
  }, [isIdle, closeScreen]);

  useEffect(() => {
    // A sign-out or a sanction removes the navigator, and the camera must not outlive its screen.
    return () => closeCall();
  }, [closeCall]);

  return isIdle ? <CallBackdrop /> : <CallView key={call.matchId} call={call} />;
}
