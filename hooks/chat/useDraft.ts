import { useStoredValue } from "../useStoredValue";

/** The unsent text of a chat's text box. */
export function useDraft(matchId: string) {
  return useStoredValue<string>(`messageDraft:${matchId}`);
}
