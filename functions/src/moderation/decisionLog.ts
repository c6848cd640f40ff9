import { Timestamp } from "firebase-admin/firestore";
import type { LoggedDecision } from "../../../domain/moderation";
import type { Dependencies } from "../dependencies";
import type { Handler } from "../serverModule";
import { readDocuments } from "../transactions";
import { readFilteredPage } from "./readFilteredPage";
import { getDecisions, type DecisionDocument } from "./recordDecision";

export const DECISION_PAGE_SIZE = 20;

async function buildLoggedDecisions(
  { auth, firestore, collections }: Dependencies,
  decisions: DecisionDocument[],
): Promise<LoggedDecision[]> {
  const moderatorIds = [...new Set(decisions.map((decision) => decision.moderatorId))];
  const profileIds = [...new Set(decisions.map((decision) => decision.subjectProfileId))];
  const profileReferences = profileIds.map((id) => collections.profiles.doc(id));
  const [{ users: moderators }, profiles] = await Promise.all([
    auth.getUsers(moderatorIds.map((uid) => ({ uid }))),
    readDocuments(firestore, profileReferences),
  ]);
  return decisions.map(({ id, details, moderatorId, subjectProfileId, decidedAt }) => ({
    id,
    details,
    moderatorEmail: moderators.find(({ uid }) => uid === moderatorId)?.email ?? null,
    subjectName: profiles.find((profile) => profile.id === subjectProfileId)?.displayName ?? null,
    decidedAtMs: decidedAt.toMillis(),
  }));
}

/** Reads the decision on `reportId` and the lifting of its sanction, oldest first. */
export async function readCaseDecisions(dependencies: Dependencies, reportId: string) {
  const result = await getDecisions(dependencies).where("details.reportId", "==", reportId).get();
  const decisions = result.docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.decidedAt.toMillis() - second.decidedAt.toMillis());
  return buildLoggedDecisions(dependencies, decisions);
}

export const listDecisions: Handler<"listDecisions"> = async (dependencies, caller, { cursor }) => {
  const firstPage = getDecisions(dependencies).orderBy("decidedAt", "desc").orderBy("id", "desc");
  const query = cursor
    ? firstPage.startAt(Timestamp.fromMillis(cursor.timeMs), cursor.id)
    : firstPage;

  // The note of a decision about the caller could identify who reported them.
  const { documents, next } = await readFilteredPage(
    query,
    DECISION_PAGE_SIZE,
    (decision) => decision.subjectUserId !== caller.id,
  );
  return {
    items: await buildLoggedDecisions(dependencies, documents),
    nextCursor: next ? { timeMs: next.decidedAt.toMillis(), id: next.id } : null,
  };
};
