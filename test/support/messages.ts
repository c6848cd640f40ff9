import { randomUUID } from "node:crypto";
import { getTimestamp } from "../../functions/src/dependencies";

export async function createMatchedPair({ createMember, createMatch }, options = {}) {
  const [maya, theo] = await Promise.all(
    ["Maya", "Theo"].map((displayName) => createMember({ displayName, ...options })),
  );
  return { maya, theo, matchId: await createMatch(maya, theo) };
}

export function buildOutgoingMessage(matchId, sender, body = "Hello") {
  return { clientId: randomUUID(), matchId, senderProfileId: sender.profileId, body };
}

/** Stores a message from `sender` that is `ageMs` old, and returns its document. */
export async function insertMessage(
  { collections, clock },
  matchId,
  sender,
  { ageMs = 0, isRead = false, ...fields } = {},
) {
  const sentAt = getTimestamp(clock, -ageMs);
  const readAt = isRead ? sentAt : null;
  const message = { ...buildOutgoingMessage(matchId, sender), sentAt, readAt, ...fields };
  await collections.getMessages(matchId).doc(message.clientId).set(message);
  return message;
}

/** Returns the stored messages of a match, oldest first. */
export async function readMessages({ collections }, matchId) {
  const snapshot = await collections.getMessages(matchId).orderBy("sentAt").get();
  return snapshot.docs.map((message) => message.data());
}

export async function readBodies(backend, matchId) {
  return (await readMessages(backend, matchId)).map(({ body }) => body);
}
