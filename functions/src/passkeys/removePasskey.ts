import type { Handler } from "../serverModule";
import { getPasskeys } from "./passkeyDocument";

/** Succeeds without effect if `passkeyId` is unknown or belongs to another member. */
export const removePasskey: Handler<"removePasskey"> = async (
  dependencies,
  caller,
  { passkeyId },
) => {
  const snapshot = await getPasskeys(dependencies).doc(passkeyId).get();
  if (snapshot.data()?.userId === caller.id) await snapshot.ref.delete();
};
