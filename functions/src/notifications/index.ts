import { onDocumentCreated } from "firebase-functions/firestore";
import type { notificationsContract } from "../../../domain/contract/notifications";
import type { ServerModule } from "../serverModule";
import { handleMatchCreated } from "./handleMatchCreated";
import { registerPushToken, removePushToken } from "./pushTokens";

export const notificationsModule: ServerModule<typeof notificationsContract> = {
  handlers: { registerPushToken, removePushToken },
  createTriggers: (getDependencies) => ({
    onMatchCreated: onDocumentCreated({ document: "matches/{matchId}", retry: true }, (event) =>
      handleMatchCreated(getDependencies(), event.params.matchId),
    ),
  }),
};
