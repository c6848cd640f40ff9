import { useOutbox } from "../../context/OutboxContext";
import { useDraft } from "./useDraft";

/** Returns the function that deletes the draft and queued messages of `matchId` from the device. */
export function useDiscardUnsentText(matchId: string): () => void {
  const outbox = useOutbox();
  const draft = useDraft(matchId);
  return () => {
    outbox.removeEntries((entry) => entry.matchId === matchId);
    draft.storeValue(null);
  };
}
