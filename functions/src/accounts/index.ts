import type { accountsContract } from "../../../domain/contract/accounts";
import type { ServerModule } from "../serverModule";
import { createAccount } from "./createAccount";
import { deleteAccount } from "./deleteAccount";
import { sweepDeletions } from "./finishDeletion";

export const accountsModule: ServerModule<typeof accountsContract> = {
  handlers: { createAccount, deleteAccount },
  jobs: {
    sweepDeletions: {
      options: { schedule: "every 15 minutes", timeoutSeconds: 540 },
      run: sweepDeletions,
    },
  },
};
