import { getErrorCode } from "../../domain/errors";
import { readStoredData } from "../support/storedData";

function ignoreDenial(error) {
  if (error.code !== "permission-denied") throw error;
}

/** Records each response and document that `member` receives. `client` is subject to the rules. */
export function createObserver(backend, client, member) {
  const observations = [];
  return {
    observations,

    /** Calls `name` and returns its result or its error code. */
    async callFunction(name, input) {
      const response = await backend.callAs(member, name, input).catch(getErrorCode);
      observations.push({ name, response });
      return response;
    },

    /** Requests every document in the database, and returns those that the rules allow, by path. */
    async readAllowedDocuments() {
      const paths = Object.keys(await readStoredData(backend)).filter(
        (path) => !/^(auth|media)\//.test(path),
      );
      const snapshots = await Promise.all(
        paths.map((path) => client.doc(path).get({ source: "server" }).catch(ignoreDenial)),
      );
      const documents = Object.fromEntries(
        snapshots.filter(Boolean).map((snapshot) => [snapshot.ref.path, snapshot.data()]),
      );
      observations.push(documents);
      return documents;
    },
  };
}
