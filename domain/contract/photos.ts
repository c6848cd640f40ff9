import * as z from "zod";
import type { CardPhoto } from "../cards";
import { MAX_PHOTOS_PER_PROFILE } from "../limits";
import type { PhotoFinding } from "../photoFindings";
import { MODERATOR_REJECT_REASONS, type PhotoStatus } from "../photos";
import { defineCallable, noInputSchema } from "./defineCallable";
import { idSchema, timeMsSchema } from "./fields";

/** The HTTP function that takes a photo's raw bytes. A callable would need base64. */
export const UPLOAD_FUNCTION_NAME = "uploadPhoto";

/** The query string of an upload. */
export const uploadParametersSchema = z.object({ profileId: idSchema, uploadId: idSchema });
export type UploadParameters = z.output<typeof uploadParametersSchema>;

const queueCursorSchema = z.object({
  id: idSchema,
  createdAtMs: timeMsSchema,
});
export type PhotoQueueCursor = z.output<typeof queueCursorSchema>;

export interface ReviewPhoto extends CardPhoto {
  fullUrl: string;
  status: PhotoStatus;
}

export interface QueuedPhoto extends ReviewPhoto {
  createdAtMs: number;
  score: number | null;
  findings: PhotoFinding[];
  /** Empty until the member saves Profile Setup. */
  displayName: string;
  age: number;
  /** The checked photos of the same profile. */
  otherPhotos: ReviewPhoto[];
}

const photoIdSchema = z.object({ photoId: idSchema });
const rejectionSchema = photoIdSchema.extend({ reason: z.enum(MODERATOR_REJECT_REASONS) });
const positionSchema = z.int().min(0).lt(MAX_PHOTOS_PER_PROFILE);

export const photosContract = {
  getOwnPhotos: defineCallable(
    "member",
    z.object({ photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_PROFILE) }),
  ).withResult<CardPhoto[]>(),
  movePhoto: defineCallable(
    "member",
    photoIdSchema.extend({ position: positionSchema }),
  ).withResult<void>(),
  removePhoto: defineCallable("member", photoIdSchema).withResult<void>(),

  getPhotoQueue: defineCallable(
    "moderator",
    z.object({ after: queueCursorSchema.nullish() }),
  ).withResult<QueuedPhoto[]>(),
  countPhotoQueue: defineCallable("moderator", noInputSchema).withResult<number>(),
  approvePhoto: defineCallable("moderator", photoIdSchema).withResult<void>(),
  rejectPhoto: defineCallable("moderator", rejectionSchema).withResult<void>(),
  takeDownPhoto: defineCallable("moderator", rejectionSchema).withResult<void>(),
};
