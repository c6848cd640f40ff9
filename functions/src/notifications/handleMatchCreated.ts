import type { Dependencies } from "../dependencies";
import { notifyProfile } from "./notifyProfile";

/** Reads the match again, because it may have ended before the event was delivered. */
export async function handleMatchCreated(
  dependencies: Dependencies,
  matchId: string,
): Promise<void> {
  const match = (await dependencies.collections.matches.doc(matchId).get()).data();
  if (match?.state !== "active") return;
  await Promise.all(
    match.unseenProfileIds.map((profileId) =>
      notifyProfile(dependencies, profileId, "matches", matchId),
    ),
  );
}
