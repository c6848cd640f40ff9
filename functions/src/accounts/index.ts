import type { accountsContract } from "../../../domain/contract/accounts";
import type { ServerModule } from "../serverModule";
import { createAccount } from "./createAccount";

export const accountsModule: ServerModule<typeof accountsContract> = {
  handlers: { createAccount },
};
