import type { Timestamp } from "firebase-admin/firestore";
import type { PhotoFinding } from "../../../domain/photoFindings";
import type { PhotoSummary } from "../../../domain/photos";

/** `photos/{id}`, which no client can read. The owner reads its summary on the profile. */
export interface PhotoDocument extends PhotoSummary {
  userId: string;
  profileId: string;
  storagePath: string;
  position: number;
  checkScore: number | null;
  findings: PhotoFinding[];
  createdAt: Timestamp;
}
