import type { Timestamp } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import { getCollection } from "../collections";
import type { Dependencies } from "../dependencies";

/**
 * `blocks/{blockerUserId}_{blockedProfileId}`: one row of the Blocked list. It is keyed by profile,
 * so that blocking both profiles of one person looks like blocking two people.
 */
export interface BlockDocument {
  blockerUserId: string;
  blockedUserId: string;
  blockedProfileId: string;
  displayName: string;
  createdAt: Timestamp;
}

/**
 * `separations/{userId}_{userId}`: hides two users from each other in both modes. It exists while
 * either blocks the other, and permanently if they had matched before the block.
 */
export interface SeparationDocument {
  userIds: string[];
}

export function getBlockId(blockerUserId: string, blockedProfileId: string): string {
  return `${blockerUserId}_${blockedProfileId}`;
}

export function listPossibleBlockIds(blocker: UserDocument, blocked: UserDocument): string[] {
  return Object.values(blocked.profileIds).map((profileId) => getBlockId(blocker.id, profileId));
}

export function getSeparationId(userId: string, otherUserId: string): string {
  return [userId, otherUserId].sort().join("_");
}

export function getBlocks({ firestore }: Dependencies) {
  return getCollection<BlockDocument>(firestore, "blocks");
}

export function getSeparations({ firestore }: Dependencies) {
  return getCollection<SeparationDocument>(firestore, "separations");
}
