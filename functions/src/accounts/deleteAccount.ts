import { prepareAddressRelease } from "../auth/prepareAddressRelease";
import { lockUser } from "../authorization";
import { prepareDeletionStart } from "../matches/prepareDeletionStart";
import type { Handler } from "../serverModule";
import { finishDeletion } from "./finishDeletion";

/** The transaction hides the member and ends all access. `finishDeletion` then erases the data. */
export const deleteAccount: Handler<"deleteAccount"> = async (dependencies, caller) => {
  const deletedUser = await dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id, "account");
    const startDeletion = await prepareDeletionStart(dependencies, transaction, user);
    const releaseAddress = await prepareAddressRelease(dependencies, transaction, user.id);
    startDeletion();
    releaseAddress();
    return { ...user, status: "deleted" as const };
  });
  await finishDeletion(dependencies, deletedUser);
};
