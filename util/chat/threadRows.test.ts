import { expect, test } from "vitest";
import { buildThreadRows } from "./threadRows";

const NOW_MS = new Date("2027-01-08T12:00").getTime();

function buildMessage(clientId, senderProfileId, localTime, fields = {}) {
  const sentAt = { toMillis: () => new Date(`2027-01-${localTime}`).getTime() };
  return { clientId, senderProfileId, sentAt, readAt: null, ...fields };
}

/** Takes and returns chronological order. */
function buildRows(messages, entries = []) {
  return buildThreadRows(messages.toReversed(), entries, "own", NOW_MS).toReversed();
}

test("groups one sender's messages that are at most five minutes apart", () => {
  const rows = buildRows([
    buildMessage("a", "own", "08T10:00"),
    buildMessage("b", "own", "08T10:05"),
    buildMessage("c", "own", "08T10:11"),
    buildMessage("d", "other", "08T10:11"),
  ]);
  expect(rows.map(({ isGroupStart }) => isGroupStart)).toEqual([true, false, true, true]);
  expect(rows.map(({ isGroupEnd }) => isGroupEnd)).toEqual([false, true, true, true]);
});

test("labels the first message of each local day", () => {
  const times = ["01T09:00", "05T09:00", "07T23:59", "08T00:00", "08T11:00"];
  const rows = buildRows(times.map((time) => buildMessage(time, "own", time)));
  expect(rows.map(({ dayLabel }) => dayLabel)).toEqual([
    "1 January 2027",
    "Tuesday",
    "Yesterday",
    "Today",
    null,
  ]);
});

test("shows a message once while it is in both the thread and the outbox", () => {
  const entries = ["a", "b"].map((clientId) => ({ clientId, status: "failed" }));
  expect(buildRows([buildMessage("a", "own", "08T11:59")], entries)).toMatchObject([
    { clientId: "a", status: "sent" },
    { clientId: "b", status: "failed" },
  ]);
});

test("puts the receipt on the newest own text that was delivered", () => {
  const messages = [
    buildMessage("a", "own", "08T10:00"),
    buildMessage("b", "own", "08T10:01", { readAt: {} }),
    buildMessage("c", "own", "08T10:02", { call: { outcome: "missed" } }),
    buildMessage("d", "other", "08T10:03"),
  ];
  const rows = buildRows(messages, [{ clientId: "e", status: "failed" }]);
  expect(rows.filter(({ hasReceipt }) => hasReceipt)).toMatchObject([
    { clientId: "b", status: "read" },
  ]);
});
