import { useCallController } from "../../context/CallContext";
import { useScreenExit } from "../../hooks/useScreenExit";
import type { ProfileTarget } from "../../types/navigation";
import SafetyMenu from "../safety/SafetyMenu";

interface CallSafetyMenuProps {
  target: ProfileTarget;
  isLive: boolean;
  onClose: () => void;
}

export default function CallSafetyMenu({ target, isLive, onClose }: CallSafetyMenuProps) {
  const { closeCall } = useCallController();
  const { returnToTabs } = useScreenExit();

  function handleMatchEnded() {
    closeCall();
    returnToTabs();
  }

  return (
    <SafetyMenu
      target={target}
      description={isLive ? "Each of these ends the call. We won't tell them why." : undefined}
      onMatchEnded={handleMatchEnded}
      // Nobody should stay on camera while they write a report about the person watching.
      onReport={closeCall}
      onClose={onClose}
    />
  );
}
