import { useState } from "react";
import { useMatch } from "../../context/MatchesContext";
import type { ProfileTarget } from "../../types/navigation";

export interface CallPartner {
  /** Null until the match has loaded. Its `matchId` is set only while the match is active. */
  target: ProfileTarget | null;
  avatarUrl: string | undefined;
}

/** Returns the other person. Their name outlasts the match, so that they can still be reported. */
export function useCallPartner(matchId: string): CallPartner {
  const card = useMatch(matchId).data?.card;
  const [firstCard, setFirstCard] = useState(card);
  if (card && !firstCard) setFirstCard(card);

  if (!firstCard) return { target: null, avatarUrl: undefined };
  const { profileId, displayName } = firstCard;
  return {
    target: { profileId, displayName, matchId: card ? matchId : undefined },
    avatarUrl: card?.photos[0]?.avatarUrl,
  };
}
