import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import CallBackdrop from "../../components/calls/CallBackdrop";
import CallView from "../../components/calls/CallView";
import { useCallController, useCallState } from "../../context/CallContext";
import type { ScreenProps } from "../../types/navigation";

export default function VideoCallScreen({ navigation, route }: ScreenProps<"VideoCall">) {
  const controller = useCallController();
  const call = useCallState();
  const isIdle = call.status === "idle";

  useEffect(() => {
    if (!isIdle) return;
    // `source` and `target` remove this route even when Report has opened above it.
    const target = navigation.getState().key;
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target });
  }, [isIdle, navigation, route.key]);

  // A sign-out or a sanction removes the navigator, and the camera must not outlive its screen.
  useEffect(() => controller.closeCall, [controller]);

  return isIdle ? <CallBackdrop /> : <CallView key={call.matchId} call={call} />;
}
