import type { Transaction } from "firebase-admin/firestore";
import { getMatchId, getOtherProfileId } from "../../../domain/documents/match";
import type { ProfileDocument } from "../../../domain/documents/profile";
import type { UserDocument } from "../../../domain/documents/user";
import { DaylitError } from "../../../domain/errors";
import type { ProfileSnapshot } from "../../../domain/moderation";
import { getApprovedPhotoIds } from "../../../domain/photos";
import { DAY_MS } from "../../../domain/time";
import { lockUser } from "../authorization";
import { getTimestamp, type Dependencies } from "../dependencies";
import { prepareReportWrite } from "../moderation/prepareReportWrite";
import { getPublicAge } from "../profiles/buildCard";
import { prepareRateLimit, type RateLimit } from "../rateLimits";
import type { Handler } from "../serverModule";
import { readDocuments } from "../transactions";
import { buildReport } from "./buildReport";
import { copyEvidencePhoto, prepareEvidencePhotos } from "./evidencePhotos";
import { readAttachedMessages } from "./readAttachedMessages";
import { getReports, getSubmissionReference } from "./reportDocuments";

/**
 * A profile deleted while the form was open is indistinguishable from an invented id. Its report
 * is accepted, and this limit keeps invented ids from flooding the queue.
 */
const UNKNOWN_PROFILE_LIMIT: RateLimit = {
  name: "unknownProfileReports",
  maxCount: 5,
  windowMs: DAY_MS,
  errorCode: "too_many_requests",
};

/** Reads the messages between `reporter` and `profileId`. Returns null if they never matched. */
async function readThread(dependencies: Dependencies, reporter: UserDocument, profileId: string) {
  const { firestore, collections } = dependencies;
  const references = Object.values(reporter.profileIds).map((ownProfileId) =>
    collections.matches.doc(getMatchId(ownProfileId, profileId)),
  );
  const [match] = await readDocuments(firestore, references);
  if (!match) return null;
  return readAttachedMessages(dependencies, match.id, getOtherProfileId(match, profileId));
}

function buildProfileSnapshot(profile: ProfileDocument, nowMs: number): ProfileSnapshot {
  return {
    displayName: profile.displayName,
    age: getPublicAge(profile.birthDate, nowMs),
    bio: profile.bio,
    mode: profile.mode,
    photoIds: getApprovedPhotoIds(profile.photos),
  };
}

/** Only an earlier report can name the account behind the deleted profile `profileId`. */
async function findFormerOwnerId(
  dependencies: Dependencies,
  transaction: Transaction,
  profileId: string,
): Promise<string | null> {
  const query = getReports(dependencies).where("reportedProfileId", "==", profileId).limit(1);
  return (await transaction.get(query)).docs[0]?.data().reportedUserId ?? null;
}

export const report: Handler<"report"> = async (dependencies, caller, input) => {
  const { firestore, collections, clock } = dependencies;
  const { profileId } = input;
  // Read outside the transaction, so that incoming messages cannot delay the report.
  const messages = await readThread(dependencies, caller, profileId);

  const { pendingPhotoIds, canBlock } = await firestore.runTransaction(async (transaction) => {
    await lockUser(dependencies, transaction, caller.id, "unbanned");
    const profile = (await transaction.get(collections.profiles.doc(profileId))).data();
    const reportedUserId =
      profile?.userId ?? (await findFormerOwnerId(dependencies, transaction, profileId));
    if (reportedUserId === caller.id) throw new DaylitError("invalid_input");

    const ownReports = getReports(dependencies).where("reporterUserId", "==", caller.id);
    const earlier = await transaction.get(
      reportedUserId === null
        ? ownReports.where("reportedProfileId", "==", profileId)
        : ownReports.where("reportedUserId", "==", reportedUserId),
    );
    const submission = {
      ...input,
      profile: profile ? buildProfileSnapshot(profile, clock.now()) : null,
      messages: messages ?? [],
      createdAt: getTimestamp(clock),
    };
    const openReport = buildReport(
      { reporterUserId: caller.id, reportedUserId },
      submission,
      earlier.docs.map((snapshot) => snapshot.data()),
    );
    const photoIds = submission.profile?.photoIds ?? [];
    const evidencePhotos = await prepareEvidencePhotos(dependencies, transaction, photoIds);
    const writeReport = await prepareReportWrite(dependencies, transaction, openReport);

    const countUnknownProfile =
      profile || messages
        ? null
        : await prepareRateLimit(dependencies, transaction, UNKNOWN_PROFILE_LIMIT, caller.id);

    countUnknownProfile?.();
    writeReport();
    evidencePhotos.applyWrites();
    const index = openReport.submissionCount - 1;
    transaction.create(getSubmissionReference(dependencies, openReport.id, index), submission);
    return { pendingPhotoIds: evidencePhotos.pendingIds, canBlock: profile !== undefined };
  });
  await Promise.all(pendingPhotoIds.map((photoId) => copyEvidencePhoto(dependencies, photoId)));
  return { canBlock };
};
