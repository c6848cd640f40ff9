import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { resolveNudgeWeek } from "./nudgeWeek";

export const saveTimeZone: Handler<"saveTimeZone"> = (dependencies, caller, { timeZone }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id);
    if (user.nextTimeZone === timeZone) return;
    // An overdue reset is stored first, or it would apply the new zone to the current week.
    transaction.update(dependencies.collections.users.doc(user.id), {
      ...resolveNudgeWeek(user, dependencies.clock.now()),
      nextTimeZone: timeZone,
    });
  });
