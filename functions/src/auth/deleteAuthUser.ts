import { FirebaseAuthError } from "firebase-admin/auth";
import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";

/** Deletes the Auth record `authSubject`, which invalidates its refresh tokens. Idempotent. */
export async function deleteAuthUser(
  { auth }: Dependencies,
  { authSubject }: Pick<UserDocument, "authSubject">,
): Promise<void> {
  try {
    await auth.deleteUser(authSubject);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === "auth/user-not-found";
    if (!isAlreadyDeleted) throw error;
  }
}
