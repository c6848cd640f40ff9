import { test as backendTest } from "../../support/backendTest";

export const test = backendTest.extend({
  reporter: async ({ backend }, use) => use(await backend.createMember({ displayName: "Maya" })),
  reported: async ({ backend }, use) => use(await backend.createMember({ displayName: "Theo" })),
  moderator: async ({ backend }, use) => use(await backend.createModerator()),
  matchId: async ({ backend, reporter, reported }, use) =>
    use(await backend.createMatch(reporter, reported)),
});

/** Switches `member` to Hookups and returns the member with that mode's profile id. */
export async function switchToHookups(backend, member) {
  await backend.callAs(member, "switchMode", { mode: "hookups", confirmation: "SWITCH" });
  const { activeProfileId } = await backend.readUser(member);
  return { ...member, mode: "hookups", profileId: activeProfileId };
}

export function renameProfile(backend, member, displayName) {
  const details = { ...member.details, displayName };
  return backend.callAs(member, "saveProfile", { profileId: member.profileId, details });
}
