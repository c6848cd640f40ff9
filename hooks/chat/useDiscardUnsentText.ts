import { useOutbox } from "../../context/OutboxContext";
import { writeStoredValue } from "../../util/deviceStorage";
import { showErrorToast } from "../../util/toasts";
import { getDraftKey } from "./useDraft";

/** Returns the function that deletes the draft and queued messages of a match from the device. */
export function useDiscardUnsentText(): (matchId: string) => void {
  const outbox = useOutbox();
  return (matchId) => {
    outbox.removeEntries((entry) => entry.matchId === matchId);
    writeStoredValue(getDraftKey(matchId), null).catch(showErrorToast);
  };
}
