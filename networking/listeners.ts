import { doc, onSnapshot, type Query } from "firebase/firestore";
import { DaylitError } from "../domain/errors";
import type { Subscribe } from "../types/subscription";
import type { Backend } from "./backend";
import { toDaylitError } from "./errors";

/** Listens to the document at `path`. Emits null only if the server says that it does not exist. */
export function watchDocument<Document>(
  { firestore }: Backend,
  path: string,
): Subscribe<Document | null> {
  return ({ onValue, onError }) =>
    onSnapshot(
      doc(firestore, path),
      // Without metadata changes, the server's confirmation of a missing document has no event.
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.exists()) onValue(snapshot.data() as Document);
        else if (snapshot.metadata.fromCache) onError(new DaylitError("unreachable"));
        else onValue(null);
      },
      (error) => onError(toDaylitError(error)),
    );
}

/** Listens to `query`. Emits an empty result only if the server has confirmed it. */
export function watchQuery<Document>(query: Query): Subscribe<Document[]> {
  return ({ onValue, onError }) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.empty && snapshot.metadata.fromCache) onError(new DaylitError("unreachable"));
        else onValue(snapshot.docs.map((result) => result.data() as Document));
      },
      (error) => onError(toDaylitError(error)),
    );
}
