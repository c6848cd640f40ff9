import { DaylitError } from "../../../domain/errors";
import { lockUser } from "../authorization";
import type { Handler } from "../serverModule";
import { requireData } from "../transactions";
import { prepareMatchesEnd } from "./prepareMatchesEnd";

/** Succeeds in every state of the match, so that the response cannot reveal a pause. */
export const unmatch: Handler<"unmatch"> = (dependencies, caller, { matchId }) =>
  dependencies.firestore.runTransaction(async (transaction) => {
    const user = await lockUser(dependencies, transaction, caller.id, "unbanned");
    const reference = dependencies.collections.matches.doc(matchId);
    const match = requireData(await transaction.get(reference), "match_unavailable");
    const isParticipant = Object.values(user.profileIds).some((id) =>
      match.profileIds.includes(id),
    );
    if (!isParticipant) throw new DaylitError("match_unavailable");

    const endMatch = await prepareMatchesEnd(dependencies, transaction, user, [match]);
    endMatch();
  });
