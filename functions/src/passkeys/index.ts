import type { passkeysContract } from "../../../domain/contract/passkeys";
import type { ServerModule } from "../serverModule";
import { listPasskeys } from "./listPasskeys";
import { beginPasskeyRegistration, finishPasskeyRegistration } from "./registration";
import { removePasskey } from "./removePasskey";
import { beginPasskeySignIn, finishPasskeySignIn } from "./signIn";

export const passkeysModule: ServerModule<typeof passkeysContract> = {
  handlers: {
    beginPasskeyRegistration,
    finishPasskeyRegistration,
    beginPasskeySignIn,
    finishPasskeySignIn,
    listPasskeys,
    removePasskey,
  },
};
