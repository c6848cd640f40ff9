import type { CallSummary, MessageDocument } from "../../domain/documents/message";
import { MINUTE_MS } from "../../domain/time";
import { countDaysBetween, formatDay } from "./labels";
import type { OutboxEntry, OutboxStatus } from "./Outbox";

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

interface ThreadItem {
  clientId: string;
  body: string;
  call?: CallSummary;
  isOwn: boolean;
  /** Null until the thread has the server's copy. */
  sentAtMs: number | null;
  status: OutboxStatus | "read";
}

export interface ThreadRow extends ThreadItem {
  /** The divider above the first row of a day. */
  dayLabel: string | null;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  /** True for the member's newest delivered message, which shows the read state. */
  hasReceipt: boolean;
}

function toThreadItem(message: MessageDocument, profileId: string): ThreadItem {
  return {
    clientId: message.clientId,
    body: message.body,
    call: message.call,
    isOwn: message.senderProfileId === profileId,
    sentAtMs: message.sentAt.toMillis(),
    status: message.readAt ? "read" : "sent",
  };
}

/** Lays out `messages` (newest first) and the outbox's `entries` (oldest first), newest first. */
export function buildThreadRows(
  messages: MessageDocument[],
  entries: OutboxEntry[],
  profileId: string,
  nowMs: number,
): ThreadRow[] {
  const deliveredIds = new Set(messages.map(({ clientId }) => clientId));
  const items: ThreadItem[] = [
    ...entries
      .filter(({ clientId }) => !deliveredIds.has(clientId))
      .map(({ clientId, body, status }) => ({
        clientId,
        body,
        status,
        isOwn: true,
        sentAtMs: null,
      }))
      .reverse(),
    ...messages.map((message) => toThreadItem(message, profileId)),
  ];
  const receiptItem = items.find(
    ({ isOwn, call, status }) => isOwn && !call && (status === "sent" || status === "read"),
  );

  const getTimeMs = (item: ThreadItem) => item.sentAtMs ?? nowMs;

  function isSameDay(older: ThreadItem, newer: ThreadItem): boolean {
    return countDaysBetween(getTimeMs(older), getTimeMs(newer)) <= 0;
  }

  function isSameGroup(older: ThreadItem | undefined, newer: ThreadItem | undefined): boolean {
    if (!older || !newer || older.call || newer.call || older.isOwn !== newer.isOwn) return false;
    return isSameDay(older, newer) && getTimeMs(newer) - getTimeMs(older) <= MAX_GROUP_INTERVAL_MS;
  }

  return items.map((item, index) => {
    const older = items[index + 1];
    return {
      ...item,
      dayLabel: older && isSameDay(older, item) ? null : formatDay(getTimeMs(item), nowMs),
      isGroupStart: !isSameGroup(older, item),
      isGroupEnd: !isSameGroup(item, items[index - 1]),
      hasReceipt: item === receiptItem,
    };
  });
}
