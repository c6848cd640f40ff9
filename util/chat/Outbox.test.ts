import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import { MAX_RETRY_DELAY_MS, Outbox, SEND_TIMEOUT_MS } from "./Outbox";

const rejectAsUnreachable = () => Promise.reject(new DaylitError("unreachable"));
const rejectAsRefused = () => Promise.reject(new DaylitError("match_unavailable"));
const createPendingPromise = () => new Promise(() => undefined);
const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** Starts an outbox on `storage`. `sendRequest(message, deliverMessage)` simulates the network. */
function startOutbox({
  sendRequest = (_, deliverMessage) => deliverMessage(),
  storage = {},
  deliveredIds = new Set(),
  ...overrides
} = {}) {
  const dependencies = {
    sendMessage: vi.fn(async (message) =>
      sendRequest(message, () => deliveredIds.add(message.clientId)),
    ),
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
    enqueueMessage: (clientId, matchId = "match") =>
      outbox.enqueueMessage({ clientId, matchId, body: "Hello" }),
    getStatuses: () => outbox.getEntries().map(({ status }) => status),
    getDeliveredIds: () => [...deliveredIds],
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("sending", () => {
  test("lists a message before storage or the network responds", () => {
    const { enqueueMessage, getStatuses } = startOutbox({ readEntries: createPendingPromise });
    enqueueMessage("a");
    expect(getStatuses()).toEqual(["sending"]);
  });

  test("does not send a message until it is stored", async () => {
    const { enqueueMessage, sendMessage } = startOutbox({ writeEntries: createPendingPromise });
    enqueueMessage("a");
    await advanceTime();
    expect(sendMessage).not.toHaveBeenCalled();
  });

  test("reports a storage failure and still sends", async () => {
    const writeEntries = () => Promise.reject(new Error("Disk full"));
    const { enqueueMessage, getDeliveredIds, onStorageError } = startOutbox({ writeEntries });
    enqueueMessage("a");
    await advanceTime();
    expect(onStorageError).toHaveBeenCalled();
    expect(getDeliveredIds()).toEqual(["a"]);
  });

  test("keeps a sent message in memory only", async () => {
    const { enqueueMessage, getStatuses, storage } = startOutbox();
    enqueueMessage("a");
    await advanceTime();
    expect(getStatuses()).toEqual(["sent"]);
    expect(storage.entries).toEqual([]);
  });
});

describe("without a response", () => {
  test("fails every waiting message at the timeout", async () => {
    const { enqueueMessage, getStatuses, sendMessage } = startOutbox({
      sendRequest: createPendingPromise,
    });
    enqueueMessage("a");
    enqueueMessage("b");
    await advanceTime(SEND_TIMEOUT_MS);
    expect(getStatuses()).toEqual(["failed", "failed"]);
    expect(sendMessage).toHaveBeenCalledOnce();
  });

  test("retries with a capped exponential backoff", async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    function sendRequest() {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return rejectAsUnreachable();
    }
    startOutbox({ sendRequest }).enqueueMessage("a");
    await advanceTime(100_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test("makes one attempt for a double tap on retry", async () => {
    const { outbox, enqueueMessage, sendMessage } = startOutbox({
      sendRequest: rejectAsUnreachable,
    });
    enqueueMessage("a");
    await advanceTime();
    sendMessage.mockClear();
    outbox.retryMessage("a");
    outbox.retryMessage("a");
    await advanceTime();
    expect(sendMessage).toHaveBeenCalledOnce();
  });

  test("sends earlier messages first when a later one is retried", async () => {
    const { outbox, enqueueMessage, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(rejectAsUnreachable);
    enqueueMessage("a");
    enqueueMessage("b");
    await advanceTime();
    outbox.retryMessage("b");
    await advanceTime();
    expect(getDeliveredIds()).toEqual(["a", "b"]);
  });

  test("does not send a removed message", async () => {
    const { outbox, enqueueMessage, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(rejectAsUnreachable);
    enqueueMessage("a");
    enqueueMessage("b");
    await advanceTime();
    outbox.removeEntries(({ clientId }) => clientId === "a");
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(getDeliveredIds()).toEqual(["b"]);
  });
});

describe("after a refusal", () => {
  test("stops that match's messages and sends the others", async () => {
    const sendRequest = ({ matchId }, deliverMessage) =>
      matchId === "blocked" ? rejectAsRefused() : deliverMessage();
    const { enqueueMessage, getStatuses, sendMessage } = startOutbox({ sendRequest });
    enqueueMessage("a", "blocked");
    enqueueMessage("b");
    enqueueMessage("c", "blocked");
    await advanceTime(10 * MAX_RETRY_DELAY_MS);
    expect(getStatuses()).toEqual(["refused", "sent", "refused"]);
    expect(sendMessage).toHaveBeenCalledTimes(2);
  });

  test("sends the message again on request", async () => {
    const { outbox, enqueueMessage, sendMessage, getDeliveredIds } = startOutbox();
    sendMessage.mockImplementationOnce(rejectAsRefused);
    enqueueMessage("a");
    await advanceTime();
    outbox.retryMessage("a");
    await advanceTime();
    expect(getDeliveredIds()).toEqual(["a"]);
  });
});

describe("stopping and starting", () => {
  test("sends restored messages before one enqueued during the restore", async () => {
    const first = startOutbox({ sendRequest: rejectAsUnreachable });
    first.enqueueMessage("a");
    first.enqueueMessage("b");
    await advanceTime();
    first.outbox.stop();

    const second = startOutbox({ storage: first.storage });
    second.enqueueMessage("c");
    await advanceTime();
    expect(second.getDeliveredIds()).toEqual(["a", "b", "c"]);
  });

  test("neither stores nor sends once stopped", async () => {
    const { outbox, enqueueMessage, storage, sendMessage } = startOutbox({
      sendRequest: createPendingPromise,
    });
    enqueueMessage("a");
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
    online: (deliverMessage) => deliverMessage(),
    offline: rejectAsUnreachable,
    lostRequest: createPendingPromise,
    lostReply: (deliverMessage) => new Promise(() => deliverMessage()),
    lateRequest: (deliverMessage) =>
      new Promise(() => setTimeout(deliverMessage, 3 * SEND_TIMEOUT_MS)),
  };
  const faultsArbitrary = fc.array(fc.constantFrom(...Object.keys(networks)), { minLength: 40 });
  const stepArbitrary = fc.record({ delayMs: fc.nat(2 * SEND_TIMEOUT_MS), restarts: fc.boolean() });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 20 });

  const property = fc.asyncProperty(faultsArbitrary, stepsArbitrary, async (faults, steps) => {
    let attemptCount = 0;
    const sendRequest = (_, deliverMessage) =>
      networks[faults[attemptCount++] ?? "online"](deliverMessage);
    let device = startOutbox({ sendRequest });
    for (const [index, { delayMs, restarts }] of steps.entries()) {
      device.enqueueMessage(index);
      await advanceTime(delayMs);
      if (!restarts) continue;
      device.outbox.stop();
      device = startOutbox({
        sendRequest,
        storage: device.storage,
        deliveredIds: device.deliveredIds,
      });
    }
    await vi.runAllTimersAsync();

    expect(device.getDeliveredIds()).toEqual([...steps.keys()]);
    expect(device.storage.entries).toEqual([]);
  });
  await fc.assert(property, { seed: 11, numRuns: 30 });
});
