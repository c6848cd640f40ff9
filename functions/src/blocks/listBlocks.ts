import type { Handler } from "../serverModule";
import { getBlocks } from "./blockDocuments";

export const listBlocks: Handler<"listBlocks"> = async (dependencies, user) => {
  const result = await getBlocks(dependencies)
    .where("blockerUserId", "==", user.id)
    .orderBy("createdAt", "desc")
    .get();
  return result.docs.map((snapshot) => {
    const { blockedProfileId, displayName, createdAt } = snapshot.data();
    return { profileId: blockedProfileId, displayName, blockedAtMs: createdAt.toMillis() };
  });
};
