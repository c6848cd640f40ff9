import { randomUUID } from "node:crypto";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { createDependencies } from "../../functions/src/dependencies";
import { createMemberFactory } from "./members";
import { createMemoryMediaStore } from "./memoryMediaStore";
import { LISBON } from "./positions";
import { retryClosedTransactions } from "./retryClosedTransactions";
import { createServerActions } from "./serverActions";

/** A Wednesday, so that a few days can pass within one Nudge week. */
const START_TIME_MS = Date.parse("2027-01-06T12:00:00Z");

function createManualClock() {
  let nowMs = START_TIME_MS;
  return {
    now: () => nowMs,
    advanceTime: (durationMs) => (nowMs += durationMs),
    setTime: (timeMs) => (nowMs = timeMs),
  };
}

/**
 * Creates the server's dependencies on an empty emulator project, where no trigger fires.
 * `adapters` overrides the in-memory adapters.
 */
export function createBackend(adapters = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({ projectId }, projectId);
  const sentMail = [];
  const sentPushes = [];
  const dependencies = createDependencies(app, {
    photoChecker: { check: async () => ({ score: 0.1 }) },
    mediaStore: createMemoryMediaStore(),
    pushService: { send: async (userId, text) => void sentPushes.push({ userId, text }) },
    mailer: { send: async (mail) => void sentMail.push(mail) },
    clock: createManualClock(),
    settings: {
      hashKey: randomUUID(),
      passkeys: { relyingPartyId: "localhost", origins: ["http://localhost:8081"] },
      relay: null,
    },
    ...adapters,
  });
  retryClosedTransactions(dependencies.firestore);

  return {
    ...dependencies,
    ...createServerActions(dependencies),
    ...createMemberFactory(dependencies, { position: LISBON, pictures: [Buffer.from("picture")] }),
    dependencies,
    projectId,
    sentMail,
    sentPushes,
    async close() {
      await dependencies.firestore.terminate();
      await deleteApp(app);
    },
  };
}
