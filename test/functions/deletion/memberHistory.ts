import { hashAddress } from "../../../functions/src/auth/addresses";
import { handleMessageCreated } from "../../../functions/src/messages/handleMessageCreated";
import { switchMode } from "../../support/matchingActions";
import { insertMessage } from "../../support/messages";
import { decideCase, fileReport } from "../../support/moderation";
import { registerPasskey } from "../../support/passkeys";
import { uploadCheckedPhoto, uploadPendingPhoto } from "../../support/photos";
import { requestCode, signUp } from "../../support/signIn";

/** Values that no other fixture uses, so that a search for them finds only this member's data. */
const PERSONAL_DATA = {
  email: "zenobia@daylit.test",
  birthDate: "1991-03-27",
  displayName: "Zenobia",
  bio: "Keeps bees on the roof.",
  pushToken: "push-token-of-the-deleted-member",
};
const POSITION = { lat: 38.77, lng: -9.19 };

export const MESSAGE_BODY = "A message from the deleted member";

async function completeActiveProfile(backend, member, details) {
  const { activeMode, activeProfileId: profileId } = await backend.readUser(member);
  Object.assign(member, { mode: activeMode, profileId });
  const { displayName, bio } = PERSONAL_DATA;
  await backend.callAs(member, "saveProfile", {
    profileId,
    details: { ...details, displayName, bio },
  });
  await uploadCheckedPhoto(backend, member, { score: 0.1 });
}

async function answerCard(backend, viewer, answer, { profileId }) {
  await backend.callAs(viewer, "buildBatch");
  return backend.callAs(viewer, answer, { profileId });
}

async function matchAndMessage(backend, member, other) {
  await answerCard(backend, other, "nudge", member);
  const { matchId } = await answerCard(backend, member, "nudge", other);
  await handleMessageCreated(backend, await insertMessage(backend, matchId, other, { ageMs: 1 }));
  await handleMessageCreated(
    backend,
    await insertMessage(backend, matchId, member, { body: MESSAGE_BODY }),
  );
  return matchId;
}

async function connectCall(backend, member, other, matchId) {
  const { callId } = await backend.callAs(member, "startCall", { matchId });
  await backend.callAs(other, "acceptCall", { matchId, callId });
  await backend.collections
    .getSignals(matchId, callId)
    .doc(member.profileId)
    .set({ payload: "offer" });
}

async function configureDevice(backend, member) {
  await registerPasskey(backend, member);
  await backend.callAs(member, "beginPasskeyRegistration");
  await requestCode(backend, member.email);
  await backend.callAs(member, "registerPushToken", {
    token: PERSONAL_DATA.pushToken,
    platform: "ios",
  });
  const choices = { matches: false, messages: true, calls: true };
  await backend.collections.notificationChoices.doc(member.userId).set(choices);
}

/**
 * Creates a member who has used every feature in both modes, with an active, a paused, an
 * unmatched and a blocked match, a live call, a dismissed report and a photo in every status.
 */
export async function createMemberHistory(backend) {
  const [moderator, pausedMatch, remainingMember, unmatched, blocked, blocker] = await Promise.all([
    backend.createModerator(),
    backend.createMember({ mode: "hookups" }),
    ...Array.from({ length: 4 }, () => backend.createMember()),
  ]);
  const { email, birthDate } = PERSONAL_DATA;
  const member = await signUp(backend, email, { birthDate });
  await configureDevice(backend, member);

  await backend.callAs(member, "chooseMode", { mode: "hookups" });
  await completeActiveProfile(backend, member, remainingMember.details);
  await backend.callAs(member, "saveLocation", { ...remainingMember.position, source: "city" });
  await backend.callAs(member, "saveLocation", { ...POSITION, source: "gps" });
  await matchAndMessage(backend, member, pausedMatch);

  await switchMode(backend, member, "relationship");
  await completeActiveProfile(backend, member, remainingMember.details);
  const photoId = await uploadCheckedPhoto(backend, member, { score: 0.5 });
  await backend.callAs(moderator, "rejectPhoto", { photoId, reason: "retouched" });
  await uploadCheckedPhoto(backend, member, { score: 0.5 });
  await uploadPendingPhoto(backend, member);

  await answerCard(backend, member, "pass", blocker);
  await answerCard(backend, blocker, "pass", member);
  await backend.callAs(blocker, "block", { profileId: member.profileId });
  await backend.callAs(member, "unmatch", {
    matchId: await matchAndMessage(backend, member, unmatched),
  });
  await decideCase(backend, moderator, await fileReport(backend, unmatched, member), {
    action: "dismiss",
  });
  await matchAndMessage(backend, member, blocked);
  await fileReport(backend, member, blocked);
  await backend.callAs(member, "block", { profileId: blocked.profileId });
  const activeMatchId = await matchAndMessage(backend, member, remainingMember);
  await connectCall(backend, member, remainingMember, activeMatchId);

  const photos = await backend.collections.photos.where("userId", "==", member.userId).get();
  return {
    member,
    remainingMember,
    activeMatchId,
    profileIds: Object.values((await backend.readUser(member)).profileIds),
    /** What a report copies or refers to. */
    reportableValues: [
      member.userId,
      PERSONAL_DATA.displayName,
      PERSONAL_DATA.bio,
      ...photos.docs.map(({ id }) => id),
    ],
    privateValues: [
      email,
      hashAddress(backend.settings, email),
      birthDate,
      PERSONAL_DATA.pushToken,
      `"lat":${POSITION.lat}`,
    ],
  };
}
