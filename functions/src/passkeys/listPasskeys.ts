import type { Handler } from "../serverModule";
import { queryUserPasskeys } from "./passkeyDocument";

export const listPasskeys: Handler<"listPasskeys"> = async (dependencies, caller) => {
  const passkeys = await queryUserPasskeys(dependencies, caller.id).get();
  const summaries = passkeys.docs.map((snapshot) => {
    const { platform, createdAt, lastUsedAt } = snapshot.data();
    return {
      id: snapshot.id,
      platform,
      createdAtMs: createdAt.toMillis(),
      lastUsedAtMs: lastUsedAt?.toMillis() ?? null,
    };
  });
  return summaries.sort((first, second) => second.createdAtMs - first.createdAtMs);
};
