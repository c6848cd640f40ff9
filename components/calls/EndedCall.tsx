import { useCallController } from "../../context/CallContext";
import { useAccount } from "../../context/SessionContext";
import { useStartCall } from "../../hooks/calls/useStartCall";
import { useCallableMutation } from "../../hooks/useCallable";
import type { ProfileTarget } from "../../types/navigation";
import type { EndedCallState } from "../../util/calls/callState";
import { openSystemSettings } from "../../util/openSystemSettings";
import Button from "../kit/Button";
import EmptyState from "../kit/EmptyState";
import Screen from "../kit/Screen";
import { describeEnding } from "./describeEnding";

interface EndedCallProps {
  call: EndedCallState;
  target: ProfileTarget | null;
  onSafetyPress: () => void;
}

function NextStepButtons({ ending, matchId }: EndedCallState) {
  const { liveCall } = useAccount().user;
  const startCall = useStartCall();
  const callAgain = () => startCall(matchId);
  const endCall = useCallableMutation("endCall");

  // The other call is on another phone, or was left behind when the app was killed.
  if (liveCall && ending.reason === "requestFailed" && ending.errorCode === "call_in_progress") {
    return (
      <Button
        label="End it and call"
        isLoading={endCall.isPending}
        onPress={() => endCall.mutate(liveCall, { onSuccess: callAgain })}
      />
    );
  }
  if (ending.reason === "permissionDenied") {
    return (
      <>
        <Button label="Open Settings" onPress={openSystemSettings} />
        <Button label="Try again" variant="text" onPress={callAgain} />
      </>
    );
  }
  const isFailure = ending.reason !== "completed" && ending.reason !== "unanswered";
  return (
    <Button label={isFailure ? "Try again" : "Call again"} icon="videocam" onPress={callAgain} />
  );
}

export default function EndedCall({ call, target, onSafetyPress }: EndedCallProps) {
  const { closeCall } = useCallController();
  const wasConnected = ["completed", "connectionLost"].includes(call.ending.reason);
  const footer = (
    <>
      {target && wasConnected && (
        <Button label="Block or report" variant="text" onPress={onSafetyPress} />
      )}
      <Button label="Done" variant="secondary" onPress={closeCall} />
    </>
  );
  return (
    <Screen background="tint" footer={footer}>
      <EmptyState {...describeEnding(call.ending)}>
        {target?.matchId !== undefined && <NextStepButtons {...call} />}
      </EmptyState>
    </Screen>
  );
}
