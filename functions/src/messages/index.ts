import { onDocumentCreated } from "firebase-functions/firestore";
import type { messagesContract } from "../../../domain/contract/messages";
import type { MessageDocument } from "../../../domain/documents/message";
import type { ServerModule } from "../serverModule";
import { handleMessageCreated } from "./handleMessageCreated";
import { markMessagesRead } from "./markMessagesRead";

export const messagesModule: ServerModule<typeof messagesContract> = {
  handlers: { markMessagesRead },
  createTriggers: (getDependencies) => ({
    onMessageCreated: onDocumentCreated(
      { document: "matches/{matchId}/messages/{clientId}", retry: true },
      ({ data }) => data && handleMessageCreated(getDependencies(), data.data() as MessageDocument),
    ),
  }),
};
