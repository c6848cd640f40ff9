import { doc, onSnapshot } from "firebase/firestore";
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
