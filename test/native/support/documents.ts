const TIMESTAMP = { toMillis: () => Date.UTC(2026, 4, 14) };

const USER = {
  id: "user-1",
  role: "member",
  status: "active",
  suspendedUntil: null,
  isUnderReview: false,
  notice: null,
  activeMode: "relationship",
  activeProfileId: "maya",
  profileIds: { relationship: "maya" },
  lastModeSwitchAt: null,
  hasLocation: true,
  liveCall: null,
};

const PROFILE = {
  id: "maya",
  mode: "relationship",
  isComplete: true,
  displayName: "Maya",
  bio: "Sea swimmer",
  gender: "woman",
  interestedIn: ["man"],
  ageMin: 25,
  ageMax: 35,
  maxDistanceKm: 25,
  photos: [
    { id: "photo-1", uploadId: "upload-1", status: "approved", rejectReason: null },
    { id: "photo-2", uploadId: "upload-2", status: "approved", rejectReason: null },
  ],
  visible: true,
};

export const MATCH = {
  id: "maya_theo",
  profileAId: "maya",
  profileBId: "theo",
  state: "active",
  unseenProfileIds: [],
  lastMessage: { senderProfileId: "theo", body: "Coffee on Friday?", sentAt: TIMESTAMP },
  unreadCounts: {},
  createdAt: TIMESTAMP,
};

export const MESSAGE = {
  ...MATCH.lastMessage,
  clientId: "message-1",
  matchId: MATCH.id,
  readAt: TIMESTAMP,
};

export const INCOMING_CALL = {
  id: "call-1",
  matchId: MATCH.id,
  callerProfileId: "theo",
  calleeProfileId: "maya",
  state: "ringing",
  endedAt: null,
};

/** The call that `startCall` creates. Theo has already accepted it. */
export const OUTGOING_CALL = {
  id: "call-2",
  matchId: MATCH.id,
  callerProfileId: "maya",
  calleeProfileId: "theo",
  state: "active",
  endedAt: null,
};

function buildAccount(userChanges, profile = PROFILE) {
  return { user: { ...USER, ...userChanges }, profile };
}

export const ACCOUNTS = {
  signedOut: null,
  withoutMode: buildAccount({ activeMode: null, activeProfileId: null, hasLocation: false }, null),
  withoutProfile: buildAccount({ hasLocation: false }, { ...PROFILE, isComplete: false }),
  member: buildAccount({}),
  callee: buildAccount({ liveCall: { matchId: MATCH.id, callId: INCOMING_CALL.id } }),
  moderator: buildAccount({ role: "moderator" }),
  banned: buildAccount({ status: "banned" }),
};
