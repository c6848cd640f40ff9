import { requireActiveProfileId } from "../authorization";
import { readViewableMatch } from "../matches/readViewableMatch";
import type { Handler } from "../serverModule";
import { readAttachedMessages } from "./readAttachedMessages";

export const previewReport: Handler<"previewReport"> = async (dependencies, caller, input) => {
  const profileId = requireActiveProfileId(caller);
  const match = await readViewableMatch(dependencies, input.matchId, profileId);
  return readAttachedMessages(dependencies, match.id, profileId);
};
