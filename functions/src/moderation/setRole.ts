import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";

/**
 * Sets the live role and the custom claim of the account with the address `email`. Moderation
 * needs both, so a run that stops between the two writes grants nothing. Idempotent.
 */
export async function setRole(
  { auth, collections }: Pick<Dependencies, "auth" | "collections">,
  email: string,
  role: UserDocument["role"],
): Promise<void> {
  const [account] = (await auth.getUsers([{ email }])).users;
  // A client can write any address into its own Auth record, but only as an unverified one.
  if (!account?.emailVerified) throw new Error(`No account has the verified address "${email}"`);

  const claims = { ...account.customClaims, moderator: role === "moderator" };
  // The claim is first because an open app refreshes its ID token when it sees the new role.
  await auth.setCustomUserClaims(account.uid, claims);
  await collections.users.doc(account.uid).update({ role });
}
