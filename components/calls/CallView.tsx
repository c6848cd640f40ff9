import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useCallController } from "../../context/CallContext";
import { useCallPartner } from "../../hooks/calls/useCallPartner";
import { isLiveCall, type EndedCallState, type LiveCallState } from "../../util/calls/callState";
import ConfirmSheet from "../kit/ConfirmSheet";
import CallSafetyMenu from "./CallSafetyMenu";
import EndedCall from "./EndedCall";
import LiveCall from "./LiveCall";

interface CallViewProps {
  call: LiveCallState | EndedCallState;
}

export default function CallView({ call }: CallViewProps) {
  const navigation = useNavigation();
  const controller = useCallController();
  const partner = useCallPartner(call.matchId);
  const [sheet, setSheet] = useState<"safety" | "leave" | null>(null);
  const isLive = isLiveCall(call);
  const openSafetyMenu = () => setSheet("safety");
  const closeSheet = () => setSheet(null);

  usePreventRemove(isLive, ({ data }) => {
    // A block closes the call and navigates in one tick, before `isLive` has been rendered again.
    if (isLiveCall(controller.getState())) setSheet("leave");
    else navigation.dispatch(data.action);
  });

  return (
    <>
      {isLive ? (
        <LiveCall call={call} partner={partner} onSafetyPress={openSafetyMenu} />
      ) : (
        <EndedCall call={call} target={partner.target} onSafetyPress={openSafetyMenu} />
      )}
      {sheet === "safety" && partner.target && (
        <CallSafetyMenu target={partner.target} isLive={isLive} onClose={closeSheet} />
      )}
      {sheet === "leave" && isLive && (
        <ConfirmSheet
          title="End this call?"
          description="Leaving this screen ends the call."
          confirmLabel="End call"
          cancelLabel="Stay"
          isDestructive
          onConfirm={controller.closeCall}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
