import fc from "fast-check";
import { expect, test } from "vitest";
import { appendOlderPage, mergeLatestPage } from "./thread";

const PAGE_SIZE = 5;

/** The page that a server with the messages 1, 2, … returns from `newestId` downwards. */
function buildPage(newestId) {
  const length = Math.min(PAGE_SIZE, newestId);
  const messages = Array.from({ length }, (_, index) => ({ clientId: newestId - index }));
  return { messages, hasOlder: length === PAGE_SIZE };
}

const getIds = ({ messages }) => messages.map(({ clientId }) => clientId);

test("keeps messages that have left the latest page", () => {
  expect(getIds(mergeLatestPage(buildPage(6), buildPage(8)))).toEqual([8, 7, 6, 5, 4, 3, 2]);
});

test("takes a changed message from the latest page", () => {
  const page = buildPage(6);
  page.messages[1].readAt = 1;
  expect(mergeLatestPage(buildPage(6), page).messages[1].readAt).toBe(1);
});

test("restarts from the latest page when more than a page was missed", () => {
  expect(mergeLatestPage(buildPage(3), buildPage(20))).toEqual(buildPage(20));
});

test("has no gap or duplicate however live and older pages interleave", () => {
  const eventArbitrary = fc.oneof(fc.nat(2 * PAGE_SIZE), fc.constantFrom("request", "response"));
  const property = fc.property(fc.array(eventArbitrary, { size: "medium" }), (events) => {
    let messageCount = 0;
    let thread = buildPage(0);
    const cursors = [];
    for (const event of events) {
      if (typeof event === "number") {
        messageCount += event;
        thread = mergeLatestPage(thread, buildPage(messageCount));
      } else if (event === "request" && thread.hasOlder) {
        cursors.push(thread.messages.at(-1));
      } else if (event === "response" && cursors.length > 0) {
        const cursor = cursors.shift();
        thread = appendOlderPage(thread, cursor, buildPage(cursor.clientId - 1));
      }
      const length = thread.hasOlder ? thread.messages.length : messageCount;
      expect(getIds(thread)).toEqual(Array.from({ length }, (_, index) => messageCount - index));
    }
  });
  fc.assert(property, { seed: 5 });
});
