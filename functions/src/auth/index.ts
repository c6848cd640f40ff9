import type { authContract } from "../../../domain/contract/auth";
import type { ServerModule } from "../serverModule";
import { sendSignInCode } from "./sendSignInCode";
import { verifySignInCode } from "./verifySignInCode";

export const authModule: ServerModule<typeof authContract> = {
  handlers: { sendSignInCode, verifySignInCode },
};
