import type { Dependencies } from "../dependencies";

/** Creates the Auth record of `userId`, the verified owner of `email`, if it does not exist. */
export async function ensureAuthUser({ auth }: Dependencies, userId: string, email: string) {
  const { users } = await auth.getUsers([{ uid: userId }, { email }]);
  if (users.some(({ uid }) => uid === userId)) return;

  // Auth requires unique addresses. Another record with `email` belongs to an unfinished
  // deletion, or to a client that claimed the address without verification.
  await Promise.all(users.map(({ uid }) => auth.deleteUser(uid)));
  await auth.createUser({ uid: userId, email, emailVerified: true });
}
