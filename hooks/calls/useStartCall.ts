import { useCallController } from "../../context/CallContext";
import { useActiveProfile } from "../../context/SessionContext";

/** Returns the function that calls a match. `useCallNavigation` then opens the call screen. */
export function useStartCall(): (matchId: string) => void {
  const controller = useCallController();
  const profile = useActiveProfile();
  return (matchId) => controller.startCall(matchId, profile.id);
}
