import { DaylitError } from "../../domain/errors";
import { isPending, Outbox } from "../../util/chat/Outbox";

/** Repeats for the whole run, so that each message has at least one failed attempt. */
const FAULTS = ["offline", "none", "lostReply", "offline", "none", "lateRequest", "none"];

/** Sends `messages` through a real `Outbox`, and returns the number of attempts that it made. */
export async function sendOverFlappingConnection(sendMessage, messages) {
  let attemptCount = 0;
  const lateRequests = [];

  async function sendWithFault(message) {
    const fault = FAULTS[attemptCount++ % FAULTS.length];
    if (fault === "none") return sendMessage(message);
    if (fault === "lostReply") await sendMessage(message);
    // This request races the retry.
    if (fault === "lateRequest") lateRequests.push(sendMessage(message));
    throw new DaylitError("unreachable");
  }

  const outbox = new Outbox({
    sendMessage: sendWithFault,
    readEntries: async () => null,
    writeEntries: async () => undefined,
  });
  outbox.start();
  messages.forEach((message) => outbox.enqueueMessage(message));
  await new Promise((resolve) =>
    outbox.subscribe(() => {
      const head = outbox.getEntries().find(isPending);
      if (!head) resolve();
      else if (head.status === "failed") setImmediate(() => outbox.retryMessage(head.clientId));
    }),
  );
  outbox.stop();
  await Promise.all(lateRequests);
  return attemptCount;
}
