import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  type DocumentReference,
  type QuerySnapshot,
} from "firebase/firestore";
import type { MessageDocument, OutgoingMessage } from "../domain/documents/message";
import { DaylitError, getErrorCode } from "../domain/errors";
import type { Subscribe } from "../types/subscription";
import type { Thread } from "../util/chat/thread";
import type { Backend } from "./backend";
import { commitDocument } from "./commitDocument";
import { toDaylitError } from "./errors";

/** Enough one-line messages to fill a phone's screen. */
const LATEST_PAGE_SIZE = 18;
const OLDER_PAGE_SIZE = 40;

function getMessages({ firestore }: Backend, matchId: string) {
  return collection(firestore, "matches", matchId, "messages");
}

/** The id breaks ties, so that no message is skipped between two pages. */
function buildPageQuery(backend: Backend, matchId: string, pageSize: number) {
  const newestFirst = [orderBy("sentAt", "desc"), orderBy(documentId(), "desc")];
  return query(getMessages(backend, matchId), ...newestFirst, limit(pageSize));
}

function toPage(snapshot: QuerySnapshot, pageSize: number): Thread {
  const messages = snapshot.docs.map((message) => message.data() as MessageDocument);
  return { messages, hasOlder: snapshot.size === pageSize };
}

/** Listens to the newest page. It emits only server results, because cached ones can have gaps. */
export function watchLatestPage(backend: Backend, matchId: string): Subscribe<Thread> {
  return ({ onValue, onError }) =>
    onSnapshot(
      buildPageQuery(backend, matchId, LATEST_PAGE_SIZE),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) onError(new DaylitError("unreachable"));
        else onValue(toPage(snapshot, LATEST_PAGE_SIZE));
      },
      (error) => onError(toDaylitError(error)),
    );
}

export async function fetchPageBefore(backend: Backend, cursor: MessageDocument): Promise<Thread> {
  const pageQuery = query(
    buildPageQuery(backend, cursor.matchId, OLDER_PAGE_SIZE),
    startAfter(cursor.sentAt, cursor.clientId),
  );
  try {
    return toPage(await getDocsFromServer(pageQuery), OLDER_PAGE_SIZE);
  } catch (error) {
    throw toDaylitError(error);
  }
}

async function isSentBy(reference: DocumentReference, senderProfileId: string): Promise<boolean> {
  try {
    return (await getDocFromServer(reference)).get("senderProfileId") === senderProfileId;
  } catch (cause) {
    const error = toDaylitError(cause);
    if (error.code === "forbidden") return false;
    throw error;
  }
}

/** Idempotent. Rejects with `match_unavailable` if the server refuses the message. */
export async function sendMessage(
  backend: Backend,
  { clientId, matchId, senderProfileId, body }: OutgoingMessage,
): Promise<void> {
  const reference = doc(getMessages(backend, matchId), clientId);
  const fields = { clientId, matchId, senderProfileId, body };
  try {
    await commitDocument(reference, { ...fields, sentAt: serverTimestamp(), readAt: null });
  } catch (error) {
    if (getErrorCode(error) !== "forbidden") throw error;
    // The rules also deny an overwrite, which is what a retry after a lost acknowledgement is.
    if (await isSentBy(reference, senderProfileId)) return;
    throw new DaylitError("match_unavailable", { cause: error });
  }
}
