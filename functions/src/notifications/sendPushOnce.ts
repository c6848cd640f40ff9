import { GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import {
  DEFAULT_NOTIFICATION_CHOICES,
  PUSH_TEXTS,
  type NotificationKind,
} from "../../../domain/notifications";
import { DAY_MS, type StoredTimestamp } from "../../../domain/time";
import { getCollection } from "../collections";
import { getTimestamp, type Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";

/** Exceeds the 24 hours for which Cloud Functions redelivers an event. */
const RECEIPT_TTL_MS = 2 * DAY_MS;

interface PushEvent {
  userId: string;
  kind: NotificationKind;
  /** Identifies the cause within `kind`, and is the same on every redelivery. */
  eventId: string;
}

/** Returns false if `event` already has a receipt. */
async function createReceipt(
  { firestore, settings, clock }: Dependencies,
  { userId, kind, eventId }: PushEvent,
): Promise<boolean> {
  const receipts = getCollection<{ expiresAt: StoredTimestamp }>(firestore, "pushReceipts");
  const receiptId = computeKeyedHash(settings, "pushReceipt", `${userId}/${kind}/${eventId}`);
  try {
    await receipts.doc(receiptId).create({ expiresAt: getTimestamp(clock, RECEIPT_TTL_MS) });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/**
 * Sends the push for `event` at most once, if the user has its kind enabled. A gateway failure is
 * logged and not retried, because the push may have been delivered.
 */
export async function sendPushOnce(dependencies: Dependencies, event: PushEvent): Promise<void> {
  const { collections, pushService } = dependencies;
  const snapshot = await collections.notificationChoices.doc(event.userId).get();
  const choices = snapshot.data() ?? DEFAULT_NOTIFICATION_CHOICES;
  if (!choices[event.kind] || !(await createReceipt(dependencies, event))) return;

  try {
    await pushService.send(event.userId, PUSH_TEXTS[event.kind]);
  } catch (error) {
    logger.error(`PushService.send failed for kind "${event.kind}"`, error);
  }
}
