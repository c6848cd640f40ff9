import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import { MAX_RETRY_DELAY_MS, Outbox, SEND_TIMEOUT_MS } from "./Outbox";

const failUnreachable = () => Promise.reject(new DaylitError("unreachable"));
const failRefused = () => Promise.reject(new DaylitError("match_unavailable"));
const neverSettle = () => new Promise(() => undefined);
const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** Starts an outbox on `storage`. `send(message, deliver)` is the network in front of the server. */
function startOutbox({
  send = (_, deliver) => deliver(),
  storage = {},
  deliveredIds = new Set(),
  ...overrides
} = {}) {
  const dependencies = {
    sendMessage: vi.fn(async (message) => send(message, () => deliveredIds.add(message.clientId))),
    readEntries: async () => storage.entries ?? null,
    writeEntries: async (entries) => void (storage.entries = entries),
    onStorageError: vi.fn(),
    ...overrides,
  };
  const outbox = new Outbox(dependencies);
  outbox.start();
  return {
    ...dependencies,
    outbox,
    storage,
    deliveredIds,
    enqueue: (clientId, matchId = "match") => outbox.enqueue({ clientId, matchId, body: "Hello" }),
    getStatuses: () => outbox.getEntries().map(({ status }) => status),
    getDeliveredIds: () => [...deliveredIds],
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("sending", () => {
  test("lists a message before storage or the network answers", () => {
    const { enqueue, getStatuses } = startOutbox({ readEntries: neverSettle });
    enqueue("a");
    expect(getStatuses()).toEqual(["sending"]);
  });

  test("does not send a message until it is stored", async () => {
    const { enqueue, sendMessage } = startOutbox({ writeEntries: neverSettle });
    enqueue("a");
    await advanceTime();
    expect(sendMessage).not.toHaveBeenCalled();
  });

  test("reports a storage failure and still sends", async () => {
    const writeEntries = () => Promise.reject(new Error("Disk full"));
    const { enqueue, getDeliveredIds, onStorageError } = startOutbox({ writeEntries });
    enqueue("a");
    await advanceTime();
    expect(onStorageError).toHaveBeenCalled();
    expect(getDeliveredIds()).toEqual(["a"]);
  });

  test("keeps a sent message in memory only", async () => {
    const { enqueue, getStatuses, storage } = startOutbox();
    enqueue("a");
    await advanceTime();
    expect(getStatuses()).toEqual(["sent"]);
    expect(storage.entries).toEqual([]);
  });
});

describe("without an answer", () => {
  test("fails every waiting message at the timeout", async () => {
    const { enqueue, getStatuses, sendMessage } = startOutbox({ send: neverSettle });
    enqueue("a");
    enqueue("b");
    await advanceTime(SEND_TIMEOUT_MS);
    expect(getStatuses()).toEqual(["failed", "failed"]);
    expect(sendMessage).toHaveBeenCalledOnce();
  });

  test("retries with a capped exponential backoff", async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    function send() {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return failUnreachable();
    }
    startOutbox({ send }).enqueue("a");
    await advanceTime(100_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test("makes one attempt for a double tap on retry", async () => {
    const { outbox, enqueue, sendMessage } = startOutbox({ send: failUnreachable });
    enqueue("a");
    await advanceTime();
    sendMessage.mockClear();
    outbox.retry("a");
    outbox.retry("a");
    await advanceTime();
    expect(sendMessage).toHaveBeenCalledOnce();
  });

  test("sends earlier messages first when a later one is retried", async () => {
    const { outbox, enqueue, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(failUnreachable);
    enqueue("a");
    enqueue("b");
    await advanceTime();
    outbox.retry("b");
    await advanceTime();
    expect(getDeliveredIds()).toEqual(["a", "b"]);
  });

  test("does not send a removed message", async () => {
    const { outbox, enqueue, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(failUnreachable);
    enqueue("a");
    enqueue("b");
    await advanceTime();
    outbox.remove(({ clientId }) => clientId === "a");
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(getDeliveredIds()).toEqual(["b"]);
  });
});

describe("after a refusal", () => {
  test("stops that match's messages and sends the others", async () => {
    const send = ({ matchId }, deliver) => (matchId === "blocked" ? failRefused() : deliver());
    const { enqueue, getStatuses, sendMessage } = startOutbox({ send });
    enqueue("a", "blocked");
    enqueue("b");
    enqueue("c", "blocked");
    await advanceTime(10 * MAX_RETRY_DELAY_MS);
    expect(getStatuses()).toEqual(["refused", "sent", "refused"]);
    expect(sendMessage).toHaveBeenCalledTimes(2);
  });

  test("sends the message again on request", async () => {
    const { outbox, enqueue, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(failRefused);
    enqueue("a");
    await advanceTime();
    outbox.retry("a");
    await advanceTime();
    expect(getDeliveredIds()).toEqual(["a"]);
  });
});

describe("stopping and starting", () => {
  test("sends restored messages before one enqueued during the restore", async () => {
    const first = startOutbox({ send: failUnreachable });
    first.enqueue("a");
    first.enqueue("b");
    await advanceTime();
    first.outbox.stop();

    const second = startOutbox({ storage: first.storage });
    second.enqueue("c");
    await advanceTime();
    expect(second.getDeliveredIds()).toEqual(["a", "b", "c"]);
  });

  test("neither stores nor sends once stopped", async () => {
    const { outbox, enqueue, storage, sendMessage } = startOutbox({ send: neverSettle });
    enqueue("a");
    await advanceTime();
    outbox.stop();
    storage.entries = null;
    await advanceTime(10 * MAX_RETRY_DELAY_MS);
    expect(storage.entries).toBeNull();
    expect(sendMessage).toHaveBeenCalledOnce();
  });
});

test("delivers 20 messages in order under any faults and restarts", async () => {
  const networks = {
    online: (deliver) => deliver(),
    offline: failUnreachable,
    lostRequest: neverSettle,
    lostReply: (deliver) => new Promise(() => deliver()),
    lateRequest: (deliver) => new Promise(() => setTimeout(deliver, 3 * SEND_TIMEOUT_MS)),
  };
  const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(networks)), { minLength: 40 });
  const stepArbitrary = fc.record({ delayMs: fc.nat(2 * SEND_TIMEOUT_MS), restarts: fc.boolean() });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 20 });

  const property = fc.asyncProperty(faultsArbitrary, stepsArbitrary, async (faults, steps) => {
    let attemptCount = 0;
    const send = (_, deliver) => networks[faults[attemptCount++] ?? "online"](deliver);
    let device = startOutbox({ send });
    for (const [index, { delayMs, restarts }] of steps.entries()) {
      device.enqueue(index);
      await advanceTime(delayMs);
      if (!restarts) continue;
      device.outbox.stop();
      device = startOutbox({ send, storage: device.storage, deliveredIds: device.deliveredIds });
    }
    await vi.runAllTimersAsync();

    expect(device.getDeliveredIds()).toEqual([...steps.keys()]);
    expect(device.storage.entries).toEqual([]);
  });
  await fc.assert(property, { seed: 11, numRuns: 30 });
});
