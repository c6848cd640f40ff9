import type { Dependencies } from "../dependencies";
import { deleteAuthUser } from "./deleteAuthUser";

/** Creates the Auth record of `userId`, the verified owner of `email`, if it does not exist. */
export async function ensureAuthUser(dependencies: Dependencies, userId: string, email: string) {
  const { auth } = dependencies;
  const { users } = await auth.getUsers([{ uid: userId }, { email }]);
  if (users.some(({ uid }) => uid === userId)) return;

  // Auth requires unique addresses. Another record with `email` belongs to an unfinished
  // deletion, or to a client that claimed the address without verification.
  for (const { uid } of users) await deleteAuthUser(dependencies, { authSubject: uid });
  await auth.createUser({ uid: userId, email, emailVerified: true });
}
