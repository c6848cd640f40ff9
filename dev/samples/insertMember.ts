import { randomUUID } from "node:crypto";
import type { ProfileDetails } from "../../domain/contract/profiles";
import type { Coordinates } from "../../domain/coordinates";
import type { UserDocument } from "../../domain/documents/user";
import type { Mode } from "../../domain/modes";
import { buildUser } from "../../functions/src/accounts/buildUser";
import { getAddressReference } from "../../functions/src/auth/addresses";
import type { Dependencies } from "../../functions/src/dependencies";
import { buildEmptyProfile } from "../../functions/src/profiles/buildEmptyProfile";
import { saveLocation } from "../../functions/src/profiles/saveLocation";
import { writeProfile } from "../../functions/src/profiles/writeProfile";
import { insertApprovedPhotos } from "./insertApprovedPhotos";

export interface SampleAccount {
  email: string;
  birthDate: string;
  timeZone: string;
  role: UserDocument["role"];
}

export interface SampleMember extends SampleAccount {
  mode: Mode;
  details: ProfileDetails;
  position: Coordinates;
  /** WebP files, stored as approved photos. */
  pictures: Uint8Array[];
}

/** Stores an account as sign-up leaves it: with no mode, profile or location. */
export async function insertAccount(
  dependencies: Dependencies,
  { email, birthDate, timeZone, role }: SampleAccount,
): Promise<UserDocument> {
  const { auth, collections, clock } = dependencies;
  const user = { ...buildUser({ id: randomUUID(), birthDate, timeZone }, clock.now()), role };
  await auth.createUser({ uid: user.id, email, emailVerified: true });
  if (role === "moderator") await auth.setCustomUserClaims(user.id, { moderator: true });
  await collections.users.doc(user.id).set(user);
  await getAddressReference(dependencies, email).set({ userId: user.id });
  return user;
}

/** Stores a member who has finished onboarding. */
export async function insertMember(dependencies: Dependencies, member: SampleMember) {
  const { mode, details, position, pictures } = member;
  const account = await insertAccount(dependencies, member);
  const profile = { ...buildEmptyProfile(account, mode, null), ...details, isComplete: true };
  const photos = await insertApprovedPhotos(dependencies, profile, pictures);
  const user = {
    ...account,
    activeMode: mode,
    activeProfileId: profile.id,
    profileIds: { [mode]: profile.id },
  };
  await dependencies.firestore.runTransaction((transaction) => {
    transaction.set(dependencies.collections.users.doc(user.id), user);
    writeProfile(dependencies, transaction, user, { ...profile, photos });
    return Promise.resolve();
  });
  await saveLocation(dependencies, user, { ...position, source: "gps" });
  return { userId: user.id, profileId: profile.id };
}
