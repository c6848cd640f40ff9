import { lockUser } from "../authorization";
import type { Dependencies } from "../dependencies";
import { computeKeyedHash } from "../keyedHash";
import type { Handler } from "../serverModule";

/** Reinstalling the app leaves a stale token behind, so the oldest are dropped. */
const MAX_TOKENS_PER_USER = 10;

/** The id depends on `token` alone, so a token has one owner at a time. */
function getTokenReference({ collections, settings }: Dependencies, token: string) {
  return collections.pushTokens.doc(computeKeyedHash(settings, "pushToken", token));
}

export const registerPushToken: Handler<"registerPushToken"> = (dependencies, caller, input) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    await lockUser(dependencies, transaction, caller.id);
    const ownTokens = await transaction.get(
      dependencies.collections.pushTokens.where("userId", "==", caller.id),
    );
    const excessTokens = ownTokens.docs
      .filter((snapshot) => snapshot.data().token !== input.token)
      .sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis())
      .slice(MAX_TOKENS_PER_USER - 1);

    for (const snapshot of excessTokens) transaction.delete(snapshot.ref);
    transaction.set(getTokenReference(dependencies, input.token), { userId: caller.id, ...input });
  });

export const removePushToken: Handler<"removePushToken"> = (dependencies, caller, { token }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTokenReference(dependencies, token));
    if (snapshot.data()?.userId === caller.id) transaction.delete(snapshot.ref);
  });
