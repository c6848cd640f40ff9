import { DaylitError } from "../../../domain/errors";
import { requireActiveProfileId } from "../authorization";
import type { Handler } from "../serverModule";
import { readAttachedMessages } from "./readAttachedMessages";

export const previewReport: Handler<"previewReport"> = async (dependencies, caller, input) => {
  const profileId = requireActiveProfileId(caller);
  const match = (await dependencies.collections.matches.doc(input.matchId).get()).data();
  if (!match?.viewerProfileIds.includes(profileId)) throw new DaylitError("match_unavailable");
  return readAttachedMessages(dependencies, match.id, profileId);
};
