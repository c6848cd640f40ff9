import { applyTimeout } from "../../domain/applyTimeout";
import type { OutgoingMessage } from "../../domain/documents/message";
import { getErrorCode } from "../../domain/errors";
import { SECOND_MS } from "../../domain/time";

export const SEND_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * - `sending`: in flight, or queued behind the request in flight.
 * - `failed`: an attempt got no response. It is retried automatically.
 * - `refused`: the server denied it. Only `retryMessage` sends it again.
 * - `sent`: acknowledged. It stays in memory until the thread shows it.
 */
export type OutboxStatus = "sending" | "failed" | "refused" | "sent";

export interface OutboxEntry extends OutgoingMessage {
  status: OutboxStatus;
}

interface OutboxDependencies {
  /** Must be idempotent, and reject with `match_unavailable` on a refusal. */
  sendMessage: (message: OutgoingMessage) => Promise<void>;
  readEntries: () => Promise<OutboxEntry[] | null>;
  writeEntries: (entries: OutboxEntry[]) => Promise<void>;
  onStorageError: (error: unknown) => void;
}

export function isPending({ status }: OutboxEntry): boolean {
  return status === "sending" || status === "failed";
}

/**
 * One account's persistent queue of messages. It sends one at a time and never skips a message
 * whose outcome is unknown, so a delayed request cannot change the order.
 */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private readonly listeners = new Set<() => void>();
  /** Settles after every storage operation that has been started. */
  private storageQueue = Promise.resolve();
  private isRunning = false;
  private isFlushing = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: OutboxDependencies) {}

  readonly getEntries = (): OutboxEntry[] => this.entries;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored entries and sends them. */
  start(): void {
    this.isRunning = true;
    this.queueStorageOperation(async () => {
      const storedEntries = (await this.dependencies.readEntries()) ?? [];
      const knownIds = new Set(this.entries.map(({ clientId }) => clientId));
      const restored = storedEntries.filter(({ clientId }) => !knownIds.has(clientId));
      if (restored.length > 0) this.setEntries([...restored, ...this.entries]);
    });
    void this.flushQueue();
  }

  /** Ends all sending and storing, so that nothing is written after a sign-out. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  enqueueMessage(message: OutgoingMessage): void {
    this.setEntries([...this.entries, { ...message, status: "sending" }]);
    void this.flushQueue();
  }

  retryMessage(clientId: string): void {
    this.setStatus("sending", (entry) => entry.clientId === clientId && entry.status !== "sent");
    void this.flushQueue();
  }

  removeEntries(predicate: (entry: OutboxEntry) => boolean): void {
    if (this.entries.some(predicate)) {
      this.setEntries(this.entries.filter((entry) => !predicate(entry)));
    }
  }

  /** Sends the pending entries in order, until one gets no response. Never rejects. */
  async flushQueue(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    clearTimeout(this.retryTimer);

    let hasResponse = true;
    while (hasResponse) {
      await this.waitForStorage();
      const entry = this.entries.find(isPending);
      if (!entry || !this.isRunning) break;
      hasResponse = await this.sendEntry(entry);
    }

    this.isFlushing = false;
    if (!hasResponse && this.isRunning) this.scheduleRetry();
  }

  /** Returns true if the server accepted or refused `entry`. */
  private async sendEntry(entry: OutboxEntry): Promise<boolean> {
    try {
      await applyTimeout(this.dependencies.sendMessage(entry), SEND_TIMEOUT_MS);
      this.setStatus("sent", ({ clientId }) => clientId === entry.clientId);
    } catch (error) {
      if (getErrorCode(error) !== "match_unavailable") {
        this.setStatus("failed", isPending);
        return false;
      }
      this.setStatus("refused", (other) => other.matchId === entry.matchId && isPending(other));
    }
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    this.setStatus("sending", ({ status }) => status === "failed");
    return true;
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => void this.flushQueue(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  private setStatus(status: OutboxStatus, predicate: (entry: OutboxEntry) => boolean): void {
    const isChanged = (entry: OutboxEntry) => entry.status !== status && predicate(entry);
    if (this.entries.some(isChanged)) {
      this.setEntries(
        this.entries.map((entry) => (isChanged(entry) ? { ...entry, status } : entry)),
      );
    }
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
    this.queueStorageOperation(async () => {
      const unsentEntries = this.entries.filter(({ status }) => status !== "sent");
      if (this.isRunning) await this.dependencies.writeEntries(unsentEntries);
    });
  }

  private queueStorageOperation(operation: () => Promise<void>): void {
    this.storageQueue = this.storageQueue.then(operation).catch(this.dependencies.onStorageError);
  }

  /** Also waits for operations that are queued in the meantime. */
  private async waitForStorage(): Promise<void> {
    const awaitedQueue = this.storageQueue;
    await awaitedQueue;
    if (awaitedQueue !== this.storageQueue) await this.waitForStorage();
  }
}
