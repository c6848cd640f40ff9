import { insertMembers } from "./insertMembers";
import { callOnProfile, openDiscover } from "./matchingActions";

/** Stores `pairCount` pairs, far enough apart that each member's batch holds only their partner. */
export async function insertIsolatedPairs(backend, pairCount) {
  const pairs = [];
  for (let index = 0; index < pairCount; index++) {
    const overrides = { position: { lat: 0, lng: index / 2 }, maxDistanceKm: 5 };
    const pair = await insertMembers(backend, [overrides, overrides]);
    await Promise.all(pair.map((member) => openDiscover(backend, member)));
    pairs.push(pair);
  }
  return pairs;
}

/** Sends both Nudges of every pair at once. Returns the two results of each pair. */
export function nudgeSimultaneously(backend, pairs) {
  return Promise.all(
    pairs.map(([first, second]) =>
      Promise.all([
        callOnProfile(backend, first, "nudge", second),
        callOnProfile(backend, second, "nudge", first),
      ]),
    ),
  );
}
