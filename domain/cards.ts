import type { DistanceBand } from "./bands";

export interface CardPhoto {
  id: string;
  cardUrl: string;
  avatarUrl: string;
}

/** Everything that one member may learn about another. */
export interface ProfileCard {
  profileId: string;
  displayName: string;
  age: number;
  bio: string;
  band: DistanceBand;
  /** Approved photos in display order. Empty for a match who has removed them all. */
  photos: CardPhoto[];
}
