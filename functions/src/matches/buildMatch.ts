import type { DistanceBand } from "../../../domain/bands";
import { getMatchId, type MatchDocument } from "../../../domain/documents/match";
import type { Mode } from "../../../domain/modes";
import type { StoredTimestamp } from "../../../domain/time";

interface NewMatch {
  profileAId: string;
  profileBId: string;
  displayNames: MatchDocument["displayNames"];
  mode: Mode;
  band: DistanceBand;
  createdAt: StoredTimestamp;
}

export function buildMatch(match: NewMatch): MatchDocument {
  const profileIds = [match.profileAId, match.profileBId];
  return {
    ...match,
    id: getMatchId(match.profileAId, match.profileBId),
    profileIds,
    viewerProfileIds: profileIds,
    unseenProfileIds: profileIds,
    state: "active",
    lastMessage: null,
    unreadCounts: {},
  };
}
