import { invokeCallable } from "../../functions/src/invokeCallable";

/** Returns functions that invoke callables and read documents without HTTP. */
export function createServerActions(dependencies) {
  const { collections } = dependencies;
  return {
    /** Calls `name` through the real wrapper as `member`, or signed out if `member` is null. */
    callAs(member, name, data = {}, ipAddress = "127.0.0.1") {
      const claims = member
        ? { uid: member.userId, moderator: member.role === "moderator" }
        : undefined;
      return invokeCallable(dependencies, name, { claims, ipAddress, data });
    },
    readUser: async ({ userId }) => (await collections.users.doc(userId).get()).data(),
    readProfile: async ({ profileId }) => (await collections.profiles.doc(profileId).get()).data(),
    readMatch: async (matchId) => (await collections.matches.doc(matchId).get()).data(),
  };
}
