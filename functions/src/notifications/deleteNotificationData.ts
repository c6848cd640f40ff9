import type { UserDocument } from "../../../domain/documents/user";
import type { Dependencies } from "../dependencies";

/** Push receipts are left to their TTL policy: they hold no user id. */
export async function deleteNotificationData(
  { firestore, collections }: Dependencies,
  user: UserDocument,
): Promise<void> {
  const tokens = await collections.pushTokens.where("userId", "==", user.id).get();
  const batch = firestore.batch().delete(collections.notificationChoices.doc(user.id));
  for (const snapshot of tokens.docs) batch.delete(snapshot.ref);
  await batch.commit();
}
