import { setRole } from "../../../functions/src/moderation/setRole";
import { deleteAccount, interruptDeletion } from "../../support/deletion";
import { fileReport, sanctionMember } from "../../support/moderation";

const ACCESS_LEVELS = ["public", "account", "unbanned", "member", "moderator"];

/** Returns a function that creates a member with `options` and then runs `changeMember` on them. */
function defineMember(changeMember, options) {
  return async (backend) => {
    const member = await backend.createMember({ displayName: "Caller", ...options });
    await changeMember(backend, member);
    return member;
  };
}

/** An endpoint above a caller's `maxAccess` must refuse them with `errorCode`. */
export const CALLERS = [
  {
    description: "a signed-out visitor",
    maxAccess: "public",
    errorCode: "signed_out",
    createCaller: async () => null,
  },
  {
    description: "a stranger",
    maxAccess: "member",
    errorCode: "forbidden",
    createCaller: defineMember(() => {}),
  },
  {
    description: "a moderator whose role was revoked",
    maxAccess: "member",
    errorCode: "forbidden",
    // The ID token keeps the moderator claim.
    createCaller: defineMember((backend, { email }) => setRole(backend, email, "member"), {
      role: "moderator",
    }),
  },
  {
    description: "a suspended member",
    maxAccess: "unbanned",
    errorCode: "account_suspended",
    createCaller: defineMember((backend, member) =>
      sanctionMember(backend, member, { action: "suspend", dayCount: 3 }),
    ),
  },
  {
    description: "a member under review",
    maxAccess: "unbanned",
    errorCode: "account_under_review",
    createCaller: defineMember(async (backend, member) =>
      fileReport(backend, await backend.createAccount(), member, { reason: "underage" }),
    ),
  },
  {
    description: "a banned member",
    maxAccess: "account",
    errorCode: "account_banned",
    createCaller: defineMember((backend, member) =>
      sanctionMember(backend, member, { action: "ban" }),
    ),
  },
  {
    description: "a member being deleted",
    maxAccess: "public",
    errorCode: "signed_out",
    createCaller: defineMember(interruptDeletion),
  },
  {
    description: "a deleted member",
    maxAccess: "public",
    errorCode: "signed_out",
    createCaller: defineMember(async (backend, member) => {
      await deleteAccount(backend, member);
      // In production an ID token outlives its Auth user. The emulator's needs one to verify.
      await backend.auth.createUser({ uid: member.userId });
    }),
  },
];

export function getExpectedOutcome({ maxAccess, errorCode }, { access, strangerOutcome }) {
  const hasAccess = ACCESS_LEVELS.indexOf(access) <= ACCESS_LEVELS.indexOf(maxAccess);
  return hasAccess ? strangerOutcome : errorCode;
}
