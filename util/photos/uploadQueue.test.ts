import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { DaylitError } from "../../domain/errors";
import { MAX_PHOTO_BYTES } from "../../domain/limits";
import { createUploadQueue, STALL_TIMEOUT_MS } from "./uploadQueue";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const flushPromises = () => vi.advanceTimersByTimeAsync(0);

/** Queues one file for each of `uris`. The test settles each entry of `requests` itself. */
function startUploads(...uris) {
  const requests = [];
  let idCount = 0;
  const onUnobservedError = vi.fn();
  const releasedUris = [];
  const queue = createUploadQueue({
    releaseFile: ({ uri }) => releasedUris.push(uri),
    onUnobservedError,
    createId: () => `id-${idCount++}`,
    createPreview: async ({ uri }) => `preview-${uri}`,
    sendUpload: (upload, options) =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener("abort", () => reject(new DaylitError("unreachable")));
        requests.push({ ...upload, ...options, resolve, reject });
      }),
  });
  queue.addUploads(
    "profile",
    uris.map((uri) => ({ uri })),
  );
  const getStates = () => queue.getUploads().map(({ state }) => state.type);
  return { queue, requests, getStates, onUnobservedError, releasedUris };
}

test("sends files one at a time in the order they were picked", async () => {
  const { requests, getStates } = startUploads("a", "b");
  expect(getStates()).toEqual(["sending", "queued"]);

  requests[0].resolve();
  await flushPromises();
  expect(getStates()).toEqual(["sent", "sending"]);
  expect(requests.map(({ file }) => file.uri)).toEqual(["a", "b"]);
});

test("retries a dropped connection with the same uploadId", async () => {
  const { queue, requests } = startUploads("a");
  requests[0].reject(new DaylitError("unreachable"));
  await flushPromises();
  queue.retryFailedUploads();

  expect(requests.map(({ uploadId }) => uploadId)).toEqual(["id-0", "id-0"]);
});

test("does not retry a refused file", async () => {
  const { queue, requests, getStates } = startUploads("a");
  requests[0].reject(new DaylitError("photo_animated"));
  await flushPromises();
  queue.retryFailedUploads();

  expect(getStates()).toEqual(["refused"]);
});

test("ignores a lost response once the photo is on the profile", async () => {
  const { queue, requests, getStates } = startUploads("a");
  queue.confirmUploads(["id-0"]);
  requests[0].reject(new DaylitError("unreachable"));
  await flushPromises();

  expect(getStates()).toEqual(["confirmed"]);
});

test("refuses an oversized file without sending it", () => {
  const { queue, requests } = startUploads();
  queue.addUploads("profile", [{ uri: "a", fileSize: MAX_PHOTO_BYTES + 1 }]);

  expect(queue.getUploads()[0].state).toEqual({ type: "refused", errorCode: "photo_too_large" });
  expect(requests).toEqual([]);
});

test("fails a transfer only after a full stall timeout without progress", async () => {
  const { requests, getStates } = startUploads("a");
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  requests[0].onProgress(0.5);
  await vi.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  expect(getStates()).toEqual(["sending"]);

  await vi.advanceTimersByTimeAsync(1);
  expect(getStates()).toEqual(["failed"]);
});

test("reports an error only while no screen is subscribed", async () => {
  const { queue, requests, onUnobservedError } = startUploads("a", "b");
  const unsubscribe = queue.subscribe(() => {});
  requests[0].reject(new DaylitError("unreachable"));
  await flushPromises();
  expect(onUnobservedError).not.toHaveBeenCalled();

  unsubscribe();
  requests[1].reject(new DaylitError("unreachable"));
  await flushPromises();
  expect(onUnobservedError).toHaveBeenCalledOnce();
});

test("releases every file except one that can be retried", async () => {
  const { queue, requests, releasedUris } = startUploads(
    "failed",
    "refused",
    "confirmed",
    "cancelled",
  );
  requests[0].reject(new DaylitError("unreachable"));
  await flushPromises();
  requests[1].reject(new DaylitError("photo_animated"));
  await flushPromises();
  queue.confirmUploads(["id-2"]);
  queue.cancelUpload("id-3");

  expect(releasedUris).toEqual(["refused", "confirmed", "cancelled"]);
});

test("cancelling the current upload starts the next one", async () => {
  const { queue } = startUploads("a", "b");
  queue.cancelUpload("id-0");
  await flushPromises();

  expect(queue.getUploads()).toMatchObject([{ uploadId: "id-1", state: { type: "sending" } }]);
});

test("sends nothing more after all uploads are cancelled", async () => {
  const { queue, requests } = startUploads("a", "b");
  queue.cancelAllUploads();
  await flushPromises();

  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true]);
});
