import type { Dependencies } from "../../functions/src/dependencies";
import type { MatchableProfile } from "../../functions/src/discovery/eligibility";
import { saveLocation } from "../../functions/src/profiles/saveLocation";
import { listAccounts } from "./listAccounts";
import { getNearbyPosition } from "./nearbyPosition";

/** Moves every other sample member to within the distance limit of `target`. */
export async function moveSamplesNear(
  dependencies: Dependencies,
  target: MatchableProfile,
): Promise<void> {
  const samples = (await listAccounts(dependencies)).filter(
    ({ isSample, user, profile }) => isSample && profile && user.id !== target.userId,
  );
  await Promise.all(
    samples.map(async ({ user }, index) => {
      const position = getNearbyPosition(target.position, index, target.maxDistanceKm);
      // A first location does not count towards the daily limit on moves.
      await dependencies.collections.locations.doc(user.id).delete();
      await saveLocation(dependencies, user, { ...position, source: "gps" });
    }),
  );
}
