import { randomUUID } from "node:crypto";
import { insertAccount, insertMember } from "../../dev/samples/insertMember";
import { GENDERS } from "../../domain/genders";
import { getTimestamp } from "../../functions/src/dependencies";
import { buildMatch } from "../../functions/src/matches/buildMatch";

const DEFAULT_ACCOUNT = { birthDate: "1996-05-14", timeZone: "UTC", role: "member" };

const DEFAULT_DETAILS = {
  displayName: "Maya",
  bio: "Runs slowly, reads quickly.",
  gender: "woman",
  interestedIn: [...GENDERS],
  ageMin: 18,
  ageMax: 99,
  maxDistanceKm: 50,
};

export function createEmailAddress() {
  return `${randomUUID()}@daylit.test`;
}

/**
 * Creates fixtures in `dependencies`. With default options, any two members are eligible for each
 * other. `defaults` holds the `position` and `pictures` of a member whose options give none.
 */
export function createMemberFactory(dependencies, defaults) {
  async function createAccount(options = {}) {
    const account = { ...DEFAULT_ACCOUNT, email: createEmailAddress(), ...options };
    const user = await insertAccount(dependencies, account);
    return { ...account, userId: user.id };
  }

  async function createMember(options = {}) {
    const { email, birthDate, timeZone, role, mode, position, pictures, ...details } = {
      ...DEFAULT_ACCOUNT,
      ...DEFAULT_DETAILS,
      ...defaults,
      email: createEmailAddress(),
      mode: "relationship",
      ...options,
    };
    const member = { email, birthDate, timeZone, role, mode, position, details };
    const ids = await insertMember(dependencies, { ...member, pictures });
    return { ...member, ...ids };
  }

  /** Stores an active match whose match moment both have seen, and returns its id. */
  async function createMatch(member, otherMember) {
    const match = buildMatch({
      profileAId: member.profileId,
      profileBId: otherMember.profileId,
      mode: member.mode,
      band: "5 km",
      displayNames: {
        [member.profileId]: member.details.displayName,
        [otherMember.profileId]: otherMember.details.displayName,
      },
      createdAt: getTimestamp(dependencies.clock),
    });
    await dependencies.collections.matches.doc(match.id).set({ ...match, unseenProfileIds: [] });
    return match.id;
  }

  return {
    createAccount,
    createMember,
    createMatch,
    createModerator: () => createAccount({ role: "moderator" }),
  };
}
