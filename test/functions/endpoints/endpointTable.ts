import { randomUUID } from "node:crypto";
import { createAuthenticator } from "../../support/passkeys";

/** The call succeeds and may write. */
export const ACCEPTED = "accepted";
/** The call succeeds, writes nothing and returns nothing about the owner. */
export const NO_EFFECT = "no effect";

const UNKNOWN_CHALLENGE = { challenge: "dW5rbm93bg" };
const NOTE = "Checked the evidence.";

/**
 * Returns one row for each endpoint. An input refers to the resources of `owner`, and
 * `strangerOutcome` is what it gives a caller who has the row's access level but owns none of them.
 * The levels are stated here, not read from the contract, so that a change there fails a test.
 */
export function buildEndpointTable({
  owner,
  matchId,
  callId,
  clientId,
  photoId,
  passkeyId,
  pushToken,
  reportId,
}) {
  const { profileId, email, details } = owner;
  const call = { matchId, callId };
  const rejection = { photoId, reason: "retouched" };
  const signUp = { ticket: `0:${email}`, birthDate: "1996-05-14", hasAcceptedTerms: true };
  const attestation = createAuthenticator().createAttestation(UNKNOWN_CHALLENGE);
  const assertion = createAuthenticator().createAssertion(UNKNOWN_CHALLENGE);

  const rows = [
    ["sendSignInCode", "public", { email: `${randomUUID()}@daylit.test` }, ACCEPTED],
    ["verifySignInCode", "public", { email, code: "123456" }, "code_expired"],
    ["createAccount", "public", { ...signUp, timeZone: "UTC" }, "ticket_expired"],
    ["beginPasskeySignIn", "public", {}, ACCEPTED],
    ["finishPasskeySignIn", "public", assertion, "passkey_refused"],

    ["beginPasskeyRegistration", "member", {}, ACCEPTED],
    ["finishPasskeyRegistration", "member", attestation, "passkey_refused"],
    ["listPasskeys", "account", {}, NO_EFFECT],
    ["removePasskey", "account", { passkeyId }, NO_EFFECT],

    ["chooseMode", "member", { mode: "hookups" }, "mode_already_chosen"],
    ["saveProfile", "member", { profileId, details }, "profile_missing"],
    ["previewCard", "member", {}, NO_EFFECT],
    ["saveLocation", "member", { lat: 38.7, lng: -9.1, source: "city" }, ACCEPTED],
    ["saveTimeZone", "member", { timeZone: "Europe/Lisbon" }, ACCEPTED],

    ["uploadPhoto", "member", { profileId, uploadId: randomUUID() }, "profile_missing"],
    ["getOwnPhotos", "member", { photoIds: [photoId] }, NO_EFFECT],
    ["movePhoto", "member", { photoId, position: 0 }, "not_found"],
    ["removePhoto", "member", { photoId }, NO_EFFECT],

    ["buildBatch", "member", {}, ACCEPTED],
    ["nudge", "member", { profileId }, "profile_unavailable"],
    ["pass", "member", { profileId }, "profile_unavailable"],
    ["listNudgesReceived", "member", {}, ACCEPTED],

    ["listMatchCards", "member", {}, NO_EFFECT],
    ["acknowledgeMatch", "member", { matchId }, "match_unavailable"],
    ["unmatch", "unbanned", { matchId }, "match_unavailable"],
    ["markMessagesRead", "member", { matchId, lastClientId: clientId }, "match_unavailable"],

    ["startCall", "member", { matchId }, "match_unavailable"],
    ["acceptCall", "member", call, "call_ended"],
    ["renewCall", "member", call, "call_ended"],
    ["declineCall", "account", call, NO_EFFECT],
    ["endCall", "account", call, NO_EFFECT],

    ["registerPushToken", "member", { token: randomUUID(), platform: "ios" }, ACCEPTED],
    ["removePushToken", "account", { token: pushToken }, NO_EFFECT],

    ["block", "unbanned", { profileId }, ACCEPTED],
    ["unblock", "member", { profileId }, NO_EFFECT],
    ["listBlocks", "unbanned", {}, NO_EFFECT],
    ["report", "unbanned", { profileId, reason: "scam", notes: "" }, ACCEPTED],
    ["previewReport", "member", { matchId }, "match_unavailable"],
    ["listPastMatches", "unbanned", {}, NO_EFFECT],
    ["acknowledgeWarning", "member", {}, NO_EFFECT],

    ["getPhotoQueue", "moderator", { after: null }],
    ["countPhotoQueue", "moderator", {}],
    ["approvePhoto", "moderator", { photoId }],
    ["rejectPhoto", "moderator", rejection],
    ["takeDownPhoto", "moderator", rejection],
    ["countReports", "moderator", {}],
    ["listReports", "moderator", { cursor: null }],
    ["getReportCase", "moderator", { reportId, submissionIndex: 0 }],
    ["decideReport", "moderator", { reportId, submissionCount: 1, action: "dismiss", note: NOTE }],
    ["liftSanction", "moderator", { reportId, note: NOTE }],
    ["listDecisions", "moderator", { cursor: null }],
    ["findSanctions", "moderator", { email }],

    // Last, because they change what the same caller can do afterwards.
    ["switchMode", "member", { mode: "hookups", confirmation: "SWITCH" }, ACCEPTED],
    ["deleteAccount", "account", { isConfirmed: true }, ACCEPTED],
  ];
  return rows.map(([name, access, input, strangerOutcome]) => ({
    name,
    access,
    input,
    strangerOutcome,
  }));
}
