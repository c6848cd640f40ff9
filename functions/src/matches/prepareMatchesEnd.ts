import type { Transaction } from "firebase-admin/firestore";
import type { MatchDocument } from "../../../domain/documents/match";
import type { UserDocument } from "../../../domain/documents/user";
import { prepareLiveCallEnd } from "../calls/prepareLiveCallEnd";
import type { Dependencies } from "../dependencies";
import type { ApplyWrites } from "../transactions";

/** Ends and hides `matches` of `user`, with any live call in them. Messages stay, for reports. */
export async function prepareMatchesEnd(
  dependencies: Dependencies,
  transaction: Transaction,
  user: UserDocument,
  matches: MatchDocument[],
): Promise<ApplyWrites> {
  const hasLiveCall = matches.some((match) => match.id === user.liveCall?.matchId);
  const endCall = hasLiveCall ? await prepareLiveCallEnd(dependencies, transaction, user) : null;
  return () => {
    for (const match of matches) {
      const reference = dependencies.collections.matches.doc(match.id);
      transaction.update(reference, { state: "ended", viewerProfileIds: [] });
    }
    endCall?.();
  };
}
