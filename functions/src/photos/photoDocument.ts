import { randomUUID } from "node:crypto";
import type { Timestamp } from "firebase-admin/firestore";
import type { PhotoFinding } from "../../../domain/photoFindings";
import type { PhotoSummary } from "../../../domain/photos";
import { getPhotoDirectory } from "./photoPaths";

/** `photos/{id}`, which no client can read. The owner reads its summary on the profile. */
export interface PhotoDocument extends PhotoSummary {
  userId: string;
  profileId: string;
  storagePath: string;
  position: number;
  checkScore: number | null;
  findings: PhotoFinding[];
  perceptualHash: string | null;
  /** The earliest start of the next check attempt. Null unless `status` is "pending". */
  nextCheckAt: Timestamp | null;
  attemptCount: number;
  /** Consecutive attempts that were started but recorded neither a result nor a failure. */
  unfinishedAttemptCount: number;
  createdAt: Timestamp;
}

type UploadFields = Pick<PhotoDocument, "userId" | "profileId" | "uploadId" | "createdAt">;

/** The id is random, so one picture gets unrelated ids and URLs in a member's two profiles. */
export function buildPendingPhoto(fields: UploadFields): PhotoDocument {
  const id = randomUUID();
  return {
    ...fields,
    id,
    status: "pending",
    rejectReason: null,
    storagePath: getPhotoDirectory(id),
    position: 0,
    checkScore: null,
    findings: [],
    perceptualHash: null,
    nextCheckAt: fields.createdAt,
    attemptCount: 0,
    unfinishedAttemptCount: 0,
  };
}

export function toPhotoSummary({
  id,
  uploadId,
  status,
  rejectReason,
}: PhotoDocument): PhotoSummary {
  return { id, uploadId, status, rejectReason };
}
