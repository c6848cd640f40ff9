import { useStoredValue } from "../useStoredValue";

export function getDraftKey(matchId: string): string {
  return `messageDraft:${matchId}`;
}

/** The unsent text of a chat's text box. */
export function useDraft(matchId: string) {
  return useStoredValue<string>(getDraftKey(matchId));
}
