import { Timestamp, type Query } from "firebase-admin/firestore";
import type { QueuedReport } from "../../../domain/moderation";
import { MAX_QUEUE_COUNT } from "../../../domain/reports";
import type { Dependencies } from "../dependencies";
import { getEvidencePath } from "../reports/evidencePhotos";
import { getReports, PRIORITIES, type ReportDocument } from "../reports/reportDocuments";
import type { Handler } from "../serverModule";
import { isCaseParty } from "./caseAccess";
import { countDocuments } from "./countDocuments";
import { readFilteredPage } from "./readFilteredPage";

export const QUEUE_PAGE_SIZE = 20;

function queryOpenReports(dependencies: Dependencies) {
  return getReports(dependencies).where("state", "==", "open");
}

/** Counts the results of `query` without the cases that `moderatorId` is a party to. */
async function countDecidableReports(query: Query, moderatorId: string): Promise<number> {
  const [totalCount, receivedCount, filedCount] = await Promise.all([
    countDocuments(query),
    countDocuments(query.where("reportedUserId", "==", moderatorId)),
    countDocuments(query.where("reporterUserId", "==", moderatorId)),
  ]);
  return totalCount === MAX_QUEUE_COUNT ? totalCount : totalCount - receivedCount - filedCount;
}

export const countReports: Handler<"countReports"> = async (dependencies, caller) => {
  const openReports = queryOpenReports(dependencies);
  const [openCount, underageCount] = await Promise.all([
    countDecidableReports(openReports, caller.id),
    countDecidableReports(openReports.where("priority", "==", PRIORITIES.underage), caller.id),
  ]);
  return { openCount, underageCount };
};

async function buildQueuedReport(
  { mediaStore }: Dependencies,
  report: ReportDocument,
): Promise<QueuedReport> {
  const { id, reason, displayName, notes, submissionCount, avatarPhotoId } = report;
  return {
    id,
    reason,
    displayName,
    notes,
    submissionCount,
    avatarUrl: avatarPhotoId && (await mediaStore.getUrl(getEvidencePath(avatarPhotoId, "avatar"))),
    messageCount: report.messageIds.length,
    createdAtMs: report.createdAt.toMillis(),
  };
}

export const listReports: Handler<"listReports"> = async (dependencies, caller, { cursor }) => {
  const firstPage = queryOpenReports(dependencies)
    .orderBy("priority")
    .orderBy("createdAt")
    .orderBy("id");
  const query = cursor
    ? firstPage.startAt(cursor.priority, Timestamp.fromMillis(cursor.timeMs), cursor.id)
    : firstPage;
  const { documents, next } = await readFilteredPage(
    query,
    QUEUE_PAGE_SIZE,
    (report) => !isCaseParty(report, caller.id),
  );

  const items = documents.map((report) => buildQueuedReport(dependencies, report));
  return {
    items: await Promise.all(items),
    nextCursor: next
      ? { priority: next.priority, timeMs: next.createdAt.toMillis(), id: next.id }
      : null,
  };
};
