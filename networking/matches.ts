import { collection, query, where } from "firebase/firestore";
import type { MatchDocument } from "../domain/documents/match";
import type { Subscribe } from "../types/subscription";
import type { Backend } from "./backend";
import { watchQuery } from "./listeners";

/** Listens to the matches that `profileId` may see. */
export function watchMatches(
  { firestore }: Backend,
  profileId: string,
): Subscribe<MatchDocument[]> {
  const isViewer = where("viewerProfileIds", "array-contains", profileId);
  return watchQuery(query(collection(firestore, "matches"), isViewer));
}
