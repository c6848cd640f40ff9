import { collection, onSnapshot, query, where } from "firebase/firestore";
import type { MatchDocument } from "../domain/documents/match";
import { DaylitError } from "../domain/errors";
import type { Subscribe } from "../types/subscription";
import type { Backend } from "./backend";
import { toDaylitError } from "./errors";

/** Listens to the matches that `profileId` may see. */
export function watchMatches(
  { firestore }: Backend,
  profileId: string,
): Subscribe<MatchDocument[]> {
  const isViewer = where("viewerProfileIds", "array-contains", profileId);
  return ({ onValue, onError }) =>
    onSnapshot(
      query(collection(firestore, "matches"), isViewer),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.empty && snapshot.metadata.fromCache) onError(new DaylitError("unreachable"));
        else onValue(snapshot.docs.map((match) => match.data() as MatchDocument));
      },
      (error) => onError(toDaylitError(error)),
    );
}
