import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { resolveFromRoot } from "../../scripts/paths";

/** Loads firestore.rules into the emulator project `projectId`. */
export async function createRulesEnvironment(projectId) {
  // The SDK logs every denied request.
  setLogLevel("silent");
  const rules = await readFile(resolveFromRoot("firestore.rules"), "utf8");
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  return {
    /** Returns a client that is subject to the rules, signed out if `member` is null. */
    connectAs(member) {
      if (member === null) return environment.unauthenticatedContext().firestore();
      const claims = { moderator: member.role === "moderator" };
      return environment.authenticatedContext(member.userId, claims).firestore();
    },
    close: () => environment.cleanup(),
  };
}
