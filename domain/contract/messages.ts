import * as z from "zod";
import { defineCallable } from "./defineCallable";
import { idSchema, matchIdSchema } from "./fields";

export const messagesContract = {
  /** `lastClientId` is the newest message that the caller has been shown. */
  markMessagesRead: defineCallable(
    "member",
    z.object({ matchId: matchIdSchema, lastClientId: idSchema }),
  ).withResult<void>(),
};
