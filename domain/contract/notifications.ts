import * as z from "zod";
import { defineCallable } from "./defineCallable";
import { platformSchema } from "./fields";

const MAX_TOKEN_LENGTH = 1024;

const tokenSchema = z.object({ token: z.string().min(1).max(MAX_TOKEN_LENGTH) });

export const notificationsContract = {
  registerPushToken: defineCallable(
    "member",
    tokenSchema.extend({ platform: platformSchema }),
  ).withResult<void>(),
  removePushToken: defineCallable("account", tokenSchema).withResult<void>(),
};
