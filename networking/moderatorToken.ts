import type { Backend } from "./backend";
import { toDaylitError } from "./errors";

/** Refreshes an ID token that was issued before the moderator claim was granted. */
export async function ensureModeratorClaim({ auth }: Backend): Promise<void> {
  try {
    const token = await auth.currentUser?.getIdTokenResult();
    if (token?.claims.moderator !== true) await auth.currentUser?.getIdToken(true);
  } catch (error) {
    throw toDaylitError(error);
  }
}
