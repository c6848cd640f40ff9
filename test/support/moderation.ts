import { randomUUID } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { MINUTE_MS } from "../../domain/time";
import { buildReport } from "../../functions/src/reports/buildReport";
import { getReports } from "../../functions/src/reports/reportDocuments";
import { insertMessage } from "./messages";

export async function readReports(backend) {
  return (await getReports(backend).get()).docs.map((snapshot) => snapshot.data());
}

export async function readReport(backend, reportId) {
  return (await getReports(backend).doc(reportId).get()).data();
}

/** Reports `reported` as `reporter` and returns the id of the open case. */
export async function fileReport(backend, reporter, reported, input = {}) {
  const { profileId, userId } = reported;
  await backend.callAs(reporter, "report", { profileId, reason: "harassment", ...input });
  return (await readReports(backend)).find(
    (report) =>
      report.state === "open" &&
      report.reporterUserId === reporter.userId &&
      (report.reportedUserId === userId || report.reportedProfileId === profileId),
  ).id;
}

export async function decideCase(backend, moderator, reportId, decision) {
  const { reason, submissionCount } = await readReport(backend, reportId);
  const input = { reportId, reason, submissionCount, note: "Checked the evidence.", ...decision };
  await backend.callAs(moderator, "decideReport", input);
}

/** Has a new account report `member` and a new moderator decide. Returns the case id. */
export async function sanctionMember(backend, member, decision) {
  const reportId = await fileReport(backend, await backend.createAccount(), member);
  await decideCase(backend, await backend.createModerator(), reportId, decision);
  return reportId;
}

/** Stores `entries` of `[sender, body]` as messages one minute apart that end before now. */
export async function insertThread(backend, matchId, entries) {
  for (const [index, [sender, body]] of entries.entries()) {
    const ageMs = (entries.length - index) * MINUTE_MS;
    await insertMessage(backend, matchId, sender, { body, ageMs });
  }
}

/** Stores `reportCount` open cases with one timestamp and random parties. Returns their ids. */
export async function insertOpenReports(backend, reportCount) {
  const createdAt = Timestamp.fromMillis(backend.clock.now());
  const reports = Array.from({ length: reportCount }, () =>
    buildReport(
      { reporterUserId: randomUUID(), reportedUserId: randomUUID() },
      {
        profileId: randomUUID(),
        reason: "scam",
        notes: "",
        profile: null,
        messages: [],
        createdAt,
      },
      [],
    ),
  );
  const writes = backend.firestore.batch();
  for (const report of reports) writes.set(getReports(backend).doc(report.id), report);
  await writes.commit();
  return reports.map(({ id }) => id);
}

/** Makes the calls with which the console opens its report queue. */
export function openReportQueue(backend, moderator) {
  return Promise.all(
    ["countReports", "listReports"].map((name) => backend.callAs(moderator, name)),
  );
}
