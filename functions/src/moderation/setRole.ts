import { FieldValue } from "firebase-admin/firestore";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";

type RoleDependencies = Pick<Dependencies, "auth" | "collections">;

async function findUserId({ auth, collections }: RoleDependencies, email: string) {
  // A client can edit or delete its Auth record, which must not make its role irrevocable.
  const [moderator] = (await collections.users.where("moderatorEmail", "==", email).get()).docs;
  if (moderator) return moderator.id;

  const [account] = (await auth.getUsers([{ email }])).users;
  if (!account?.emailVerified) throw new Error(`No account has the verified address "${email}"`);
  return account.uid;
}

/**
 * Sets the live role and the custom claim of the account with the address `email`. Moderation
 * needs both, so a run that stops between the two writes grants nothing. Idempotent.
 */
export async function setRole(
  dependencies: RoleDependencies,
  email: string,
  role: UserDocument["role"],
): Promise<void> {
  const { auth, collections } = dependencies;
  const uid = await findUserId(dependencies, email);
  const isModerator = role === "moderator";

  // The claim is first because an open app refreshes its ID token when it sees the new role.
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (account) {
    await auth.setCustomUserClaims(uid, { ...account.customClaims, moderator: isModerator });
  }
  const moderatorEmail = isModerator ? email : FieldValue.delete();
  await collections.users.doc(uid).update({ role, moderatorEmail });
}
