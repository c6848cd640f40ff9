import type { ProfileDocument } from "../../domain/documents/profile";
import type { UserDocument } from "../../domain/documents/user";
import type { Dependencies } from "../../functions/src/dependencies";
import { MODERATOR_EMAIL, SAMPLES } from "./samples";

const SAMPLE_EMAILS = new Set([MODERATOR_EMAIL, ...SAMPLES.map(({ email }) => email)]);

export interface Account {
  email: string;
  isSample: boolean;
  user: UserDocument;
  /** The profile of the active mode. */
  profile: ProfileDocument | undefined;
}

/** Lists every account in the emulator, sorted by address. */
export async function listAccounts({ auth, collections }: Dependencies): Promise<Account[]> {
  const [authPage, users, profiles] = await Promise.all([
    auth.listUsers(),
    collections.users.get(),
    collections.profiles.get(),
  ]);
  return authPage.users
    .flatMap(({ uid, email }) => {
      const user = users.docs.find(({ id }) => id === uid)?.data();
      if (!user || !email) return [];
      const profile = profiles.docs.find(({ id }) => id === user.activeProfileId)?.data();
      return [{ email, isSample: SAMPLE_EMAILS.has(email), user, profile }];
    })
    .sort((first, second) => first.email.localeCompare(second.email));
}
