import type { MessageDocument } from "../../domain/documents/message";

/** A contiguous range of a conversation. */
export interface Thread {
  /** Newest first. */
  messages: MessageDocument[];
  hasOlder: boolean;
}

function findOverlapIndex(thread: Thread, latestPage: Thread): number {
  const oldestId = latestPage.messages.at(-1)?.clientId;
  return thread.messages.findIndex(({ clientId }) => clientId === oldestId);
}

/** True if messages may exist that are newer than `thread` and older than `latestPage`. */
export function hasGap(thread: Thread | undefined, latestPage: Thread): boolean {
  return latestPage.hasOlder && (!thread || findOverlapIndex(thread, latestPage) === -1);
}

/** Keeps the part of `thread` that directly precedes `latestPage`. After a gap it keeps nothing. */
export function mergeLatestPage(thread: Thread | undefined, latestPage: Thread): Thread {
  if (!thread || !latestPage.hasOlder || hasGap(thread, latestPage)) return latestPage;
  const olderMessages = thread.messages.slice(findOverlapIndex(thread, latestPage) + 1);
  return { messages: [...latestPage.messages, ...olderMessages], hasOlder: thread.hasOlder };
}

/** Ignores `olderPage` if `thread` no longer ends at the `cursor` that it was fetched with. */
export function appendOlderPage(
  thread: Thread,
  cursor: MessageDocument,
  olderPage: Thread,
): Thread {
  if (thread.messages.at(-1)?.clientId !== cursor.clientId) return thread;
  return { messages: [...thread.messages, ...olderPage.messages], hasOlder: olderPage.hasOlder };
}
