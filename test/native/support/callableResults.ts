import { DAY_MS } from "../../../domain/time";
import { MATCH, MESSAGE, OUTGOING_CALL } from "./documents";

const YESTERDAY_MS = Date.now() - DAY_MS;
const TOMORROW_MS = Date.now() + DAY_MS;

const PHOTO_URL = "https://media.example/photo.webp";
const PHOTO = { id: "photo-1", cardUrl: PHOTO_URL, avatarUrl: PHOTO_URL };
const ALLOWANCE = { remainingCount: 5, resetsAtMs: TOMORROW_MS };

function buildCard(displayName, bio) {
  const profileId = displayName.toLowerCase();
  return { profileId, displayName, age: 30, bio, band: "5 km", photos: [PHOTO] };
}

const ATTACHED_MESSAGES = [
  {
    id: "message-1",
    isFromReporter: false,
    body: MESSAGE.body,
    call: null,
    sentAtMs: YESTERDAY_MS,
  },
];
const REPORT = {
  id: "report-1",
  reason: "scam",
  notes: "He asked me for money",
  submissionCount: 1,
  createdAtMs: YESTERDAY_MS,
};
const MEMBER_RECORD = {
  status: "active",
  isUnderReview: false,
  received: { totalCount: 0, latest: [] },
  filed: { totalCount: 0, latest: [] },
};
const REPORT_CASE = {
  ...REPORT,
  action: null,
  isLifted: false,
  requiredSubmissionCount: 1,
  submission: {
    ...REPORT,
    index: 0,
    profile: { displayName: "Rui", age: 41, bio: "", mode: "relationship", photoIds: [PHOTO.id] },
    photos: [{ id: PHOTO.id, url: PHOTO_URL, isApproved: true }],
    messages: ATTACHED_MESSAGES,
  },
  liftableAction: null,
  reportedRecord: MEMBER_RECORD,
  reporterRecord: MEMBER_RECORD,
  decisions: [],
};
const DECISION = {
  id: "decision-1",
  details: { action: "approve_photo", photoId: PHOTO.id },
  moderatorEmail: "moderator@example.com",
  subjectName: "Rui",
  decidedAtMs: YESTERDAY_MS,
};
const QUEUED_PHOTO = {
  ...PHOTO,
  fullUrl: PHOTO_URL,
  status: "needs_review",
  createdAtMs: YESTERDAY_MS,
  score: 0.5,
  findings: [],
  displayName: "Rui",
  age: 41,
  otherPhotos: [],
};

/** The result of each callable that the tests reach. */
export const CALLABLE_RESULTS = {
  buildBatch: {
    cards: [buildCard("Sam", "Weekend baker")],
    drawnCount: 1,
    isSearching: false,
    nextBatchAtMs: TOMORROW_MS,
    allowance: ALLOWANCE,
  },
  nudge: { matchId: null, allowance: ALLOWANCE },
  listNudgesReceived: {
    unansweredCount: 2,
    isCounting: false,
    answered: [{ card: buildCard("Jonas", "Cyclist"), matchId: null }],
  },
  saveTimeZone: null,

  listMatchCards: { [MATCH.id]: buildCard("Theo", "Record collector") },
  acknowledgeMatch: null,
  block: null,
  startCall: { callId: OUTGOING_CALL.id, iceConfiguration: { iceServers: [] } },
  declineCall: null,
  endCall: null,

  previewCard: buildCard("Maya", "Sea swimmer"),
  getOwnPhotos: [PHOTO],
  listBlocks: [{ profileId: "rui", displayName: "Rui", blockedAtMs: YESTERDAY_MS }],
  listPasskeys: [{ id: "key-1", platform: "ios", createdAtMs: YESTERDAY_MS, lastUsedAtMs: null }],
  listPastMatches: [{ profileId: "nuno", displayName: "Nuno", matchedAtMs: YESTERDAY_MS }],
  previewReport: ATTACHED_MESSAGES,

  countReports: { openCount: 1, underageCount: 0 },
  listReports: {
    items: [{ ...REPORT, displayName: "Rui", avatarUrl: PHOTO_URL, messageCount: 1 }],
    nextCursor: null,
  },
  getReportCase: REPORT_CASE,
  listDecisions: { items: [DECISION], nextCursor: null },
  findSanctions: [{ ...REPORT, action: "ban", isLifted: false }],
  countPhotoQueue: 1,
  getPhotoQueue: [QUEUED_PHOTO],
};
