import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useMatch, useMatches } from "../../context/MatchesContext";
import { useActiveProfile } from "../../context/SessionContext";
import { playMatchHaptic } from "../../util/haptics";
import { useCallableMutation } from "../useCallable";

/** Returns the match, and records that its match moment has been shown. */
export function useMatchMoment(matchId: string) {
  const { mutate } = useCallableMutation("acknowledgeMatch");

  useEffect(() => {
    mutate({ matchId });
    playMatchHaptic();
  }, [matchId, mutate]);

  return useMatch(matchId);
}

/** Opens the match moment of each unseen match, but never over a chat, a call or a form. */
export function useMatchMomentNavigation(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useActiveProfile();
  // The member can close the screen before the server has recorded that it was shown.
  const shownIds = useRef(new Set<string>());
  const matches = useMatches().data;

  useEffect(() => {
    const match = matches?.find(
      ({ id, card, unseenProfileIds }) =>
        card !== null && unseenProfileIds.includes(profile.id) && !shownIds.current.has(id),
    );
    if (!isFocused || !match) return;
    shownIds.current.add(match.id);
    navigation.navigate("MatchMoment", { matchId: match.id });
  }, [isFocused, matches, profile.id, navigation]);
}
