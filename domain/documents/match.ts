import type { DistanceBand } from "../bands";
import type { Mode } from "../modes";
import type { StoredTimestamp } from "../time";
import type { MessagePreview } from "./message";

/** `matches/{id}`. Both people can read it, so it holds profile ids and never user ids. */
export interface MatchDocument {
  id: string;
  profileAId: string;
  profileBId: string;
  /** Both profile ids, for the server's `array-contains` queries. */
  profileIds: string[];
  /**
   * The profiles that may read the match: both while it is active, the remaining one after an
   * account deletion, and otherwise none, so that every way of losing a match looks the same.
   */
  viewerProfileIds: string[];
  /** Each profile's name when the match was made, keyed by profile id. Deletion removes one. */
  displayNames: Record<string, string>;
  mode: Mode;
  state: "active" | "paused" | "ended";
  band: DistanceBand;
  /** The profiles that have not yet been shown the match moment. */
  unseenProfileIds: string[];
  lastMessage: MessagePreview | null;
  /** Keyed by the profile id of the reader. */
  unreadCounts: Record<string, number>;
  createdAt: StoredTimestamp;
}

export function getMatchId(profileId: string, otherProfileId: string): string {
  return [profileId, otherProfileId].sort().join("_");
}

export function getOtherProfileId(match: MatchDocument, profileId: string): string {
  return match.profileAId === profileId ? match.profileBId : match.profileAId;
}
